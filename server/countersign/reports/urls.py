from django.urls import include, path

from countersign.reports.readiness.views import ExamReadinessView
from countersign.reports.views.dashboard import DashboardView, UnreadyResidentsView
from countersign.reports.views.month_detail import MonthDetailView
from countersign.reports.views.residents import QuarterDetailView, ResidentOverviewView

urlpatterns = [
    path("", include("countersign.reports.exports.urls")),
    path("dashboard", DashboardView.as_view()),
    path("dashboard/unready-residents", UnreadyResidentsView.as_view()),
    path("residents/<uuid:resident_id>", ResidentOverviewView.as_view()),
    path(
        "residents/<uuid:resident_id>/quarters/<int:year>/<int:quarter>",
        QuarterDetailView.as_view(),
    ),
    path("monthly-verifications/<uuid:month_id>", MonthDetailView.as_view()),
    path("exam-readiness", ExamReadinessView.as_view()),
]
