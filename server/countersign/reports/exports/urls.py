from django.urls import path

from countersign.reports.exports import views
from countersign.reports.exports.authenticity import show_authenticity_page

urlpatterns = [
    path("export", views.ExportView.as_view()),
    path("exports", views.ExportListView.as_view()),
    path("exports/preview", views.ExportPreviewView.as_view()),
    path("exports/records", views.RecordsWorkbookView.as_view()),
    path("exports/compliance-report", views.ComplianceReportView.as_view()),
    path("exports/<uuid:export_id>/revoke", views.RevokeExportView.as_view()),
    # Printed QR codes contain this path, so it can never change.
    path("check/<slug:token>", show_authenticity_page, name="export-authenticity"),
]
