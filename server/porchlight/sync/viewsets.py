"""Base classes for the routes under /api/v1/families/{family_id}."""

from typing import Any
from uuid import UUID

from django.db.models import Model, QuerySet
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import mixins, serializers
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.routers import SimpleRouter
from rest_framework.viewsets import ViewSetMixin

from porchlight.accounts.authentication import get_request_user
from porchlight.core.openapi import PorchlightSchema
from porchlight.core.pagination import HistoryPagination
from porchlight.families.models import Member
from porchlight.families.selectors import get_acting_member
from porchlight.sync.idempotency import WriteOperation, run_member_write
from porchlight.sync.registry import Collection
from porchlight.sync.serializers import WriteResultSerializer
from porchlight.sync.writes import FamilyWrite

FAMILY_PREFIX = "api/v1/families/<uuid:family_id>"


class FamilySchema(PorchlightSchema):
    """Documents what every family write shares: the key header and the {id} response."""

    def get_override_parameters(self) -> list[Any]:
        if self.method != "GET":
            return [OpenApiParameter("Idempotency-Key", UUID, OpenApiParameter.HEADER)]
        filter_class = getattr(self.view, "filter_serializer_class", None)
        return [filter_class] if filter_class and self._is_list_view() else []

    def get_response_serializers(self) -> Any:
        if self.method == "GET":
            return super().get_response_serializers()
        is_create = getattr(self.view, "action", None) == "create"
        return {201 if is_create else 200: WriteResultSerializer}


class FamilyView(GenericAPIView):
    """Resolves self.member from the token and the URL's family_id."""

    schema = FamilySchema()
    member: Member

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        user = get_request_user(request)
        self.member = get_acting_member(user_id=user.id, family_id=kwargs["family_id"])

    def get_serializer_context(self) -> dict[str, Any]:
        # Schema generation builds serializers without a request.
        return {"member": getattr(self, "member", None)}

    def get_validated_data(self, record: Model | None = None) -> dict[str, Any]:
        """Validate the body with serializer_class, as a partial update when record is given."""
        serializer = self.get_serializer(record, data=self.request.data, partial=bool(record))
        serializer.is_valid(raise_exception=True)
        return dict(serializer.validated_data)

    def run_write(self, operation: WriteOperation, status_code: int = 200) -> Response:
        """Run operation under the family lock. Look up records and validate inside it."""

        def run_as_member(write: FamilyWrite, actor: Member) -> Model:
            self.member = actor
            return operation(write, actor)

        header = self.request.headers.get("Idempotency-Key")
        result = run_member_write(
            member=self.member,
            key=serializers.UUIDField().run_validation(header) if header else None,
            operation=run_as_member,
            status_code=status_code,
        )
        return Response({"id": result.object_id}, status=result.status_code)


class CollectionViewSet(ViewSetMixin, mixins.ListModelMixin, mixins.RetrieveModelMixin, FamilyView):
    """Read access to a collection. A hidden record answers 404, exactly as a missing one does."""

    collection: Collection
    lookup_field = "id"
    lookup_value_converter = "uuid"
    pagination_class = HistoryPagination
    history_ordering = "-created_at"
    # Query parameters of the list route. Each field's source is a queryset lookup.
    filter_serializer_class: type[serializers.Serializer] | None = None

    def get_serializer_class(self) -> Any:
        return self.serializer_class or self.collection.serializer_class

    def get_queryset(self) -> QuerySet[Any]:
        if getattr(self, "swagger_fake_view", False):
            return self.collection.model._default_manager.none()
        return self.collection.get_visible(self.member)

    def filter_queryset(self, queryset: QuerySet[Any]) -> QuerySet[Any]:
        if self.action != "list" or self.filter_serializer_class is None:
            return queryset
        filters = self.filter_serializer_class(data=self.request.query_params.dict())
        filters.is_valid(raise_exception=True)
        return queryset.filter(**filters.validated_data)

    def run_action(self, service: Any) -> Response:
        """Call service(record, write=, actor=, **body) on the URL's record.

        The body is validated with the @action's serializer_class, and ignored without one.
        """

        def call_service(write: FamilyWrite, actor: Member) -> Model:
            record = self.get_object()
            fields = self.get_validated_data() if self.serializer_class else {}
            service(record, write=write, actor=actor, **fields)
            return record

        return self.run_write(call_service)


class CreateMixin(FamilyView):
    """POST calls create_service(write=, actor=, **fields), which returns the record."""

    create_service: Any

    def create(self, request: Request, family_id: UUID) -> Response:
        service = type(self).create_service
        return self.run_write(
            lambda write, actor: service(write=write, actor=actor, **self.get_validated_data()), 201
        )


class UpdateMixin(FamilyView):
    """PATCH calls update_service(record, write=, actor=, **changed_fields)."""

    update_service: Any

    def partial_update(self, request: Request, family_id: UUID, id: UUID) -> Response:
        def call_service(write: FamilyWrite, actor: Member) -> Model:
            record = self.get_object()
            fields = self.get_validated_data(record)
            type(self).update_service(record, write=write, actor=actor, **fields)
            return record

        return self.run_write(call_service)


class DeleteMixin(FamilyView):
    """DELETE calls delete_service(record, write=, actor=)."""

    delete_service: Any

    def destroy(self, request: Request, family_id: UUID, id: UUID) -> Response:
        def call_service(write: FamilyWrite, actor: Member) -> Model:
            record = self.get_object()
            type(self).delete_service(record, write=write, actor=actor)
            return record

        return self.run_write(call_service)


class WritableCollectionViewSet(CreateMixin, UpdateMixin, DeleteMixin, CollectionViewSet):
    pass


# Documents an @action that takes no request body.
without_body = extend_schema(request=None)


def build_collection_urls(*viewsets: type[CollectionViewSet]) -> list[Any]:
    router = SimpleRouter(trailing_slash=False, use_regex_path=False)
    for viewset in viewsets:
        name = viewset.collection.name
        router.register(f"{FAMILY_PREFIX}/{name}", viewset, basename=name)
    return router.urls
