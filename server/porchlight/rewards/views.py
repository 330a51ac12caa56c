from typing import Any

from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from porchlight.rewards import collections, serializers, services
from porchlight.sync.viewsets import (
    CollectionViewSet,
    CreateMixin,
    DeleteMixin,
    WritableCollectionViewSet,
    without_body,
)


class RewardViewSet(WritableCollectionViewSet):
    """The family's reward catalog."""

    collection = collections.REWARDS
    create_service = services.create_reward
    update_service = services.update_reward
    delete_service = services.delete_reward


class RedemptionViewSet(CreateMixin, DeleteMixin, CollectionViewSet):
    """Requests for rewards. DELETE withdraws a pending one."""

    collection = collections.REDEMPTIONS
    create_service = services.redeem_reward
    delete_service = services.cancel_redemption

    def get_serializer_class(self) -> Any:
        if self.action == "create":
            return serializers.RedeemSerializer
        return super().get_serializer_class()

    @without_body
    @action(detail=True, methods=["post"])
    def approve(self, request: Request, **kwargs: Any) -> Response:
        return self.run_action(services.approve_redemption)

    @without_body
    @action(detail=True, methods=["post"])
    def reject(self, request: Request, **kwargs: Any) -> Response:
        return self.run_action(services.reject_redemption)


class PointTransactionViewSet(CreateMixin, CollectionViewSet):
    """The history of each balance. POST is a parent's adjustment."""

    collection = collections.POINT_TRANSACTIONS
    create_service = services.adjust_balance
    filter_serializer_class = serializers.TransactionFilterSerializer
