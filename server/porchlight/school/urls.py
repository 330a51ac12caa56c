from porchlight.school import views
from porchlight.sync.viewsets import build_collection_urls

urlpatterns = build_collection_urls(
    views.SchoolPeriodViewSet,
    views.GradeViewSet,
    views.SchoolContactViewSet,
    views.SchoolNoteViewSet,
)
