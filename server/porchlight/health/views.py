from porchlight.health import collections, serializers, services
from porchlight.sync.viewsets import (
    CollectionViewSet,
    CreateMixin,
    DeleteMixin,
    WritableCollectionViewSet,
)


class HealthItemViewSet(WritableCollectionViewSet):
    """Medications, allergies, vaccinations and appointments."""

    collection = collections.HEALTH_ITEMS
    create_service = services.create_health_item
    update_service = services.update_health_item
    delete_service = services.delete_health_item


class DoseLogViewSet(CreateMixin, DeleteMixin, CollectionViewSet):
    """Reports that a dose was taken. A member's second report of a dose returns their first."""

    collection = collections.DOSE_LOGS
    history_ordering = "-scheduled_at"
    filter_serializer_class = serializers.DoseLogFilterSerializer
    create_service = services.mark_dose
    delete_service = services.unmark_dose
