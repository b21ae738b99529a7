from django.urls import path

from countersign.reports.views.dashboard import DashboardView

urlpatterns = [
    path("dashboard", DashboardView.as_view()),
]
