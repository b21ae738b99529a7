from django.urls import path

from countersign.core.views import HealthView

urlpatterns = [path("health", HealthView.as_view())]
