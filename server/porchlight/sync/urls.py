from django.urls import path

from porchlight.sync.views import SyncView
from porchlight.sync.viewsets import FAMILY_PREFIX

urlpatterns = [path(f"{FAMILY_PREFIX}/sync", SyncView.as_view())]
