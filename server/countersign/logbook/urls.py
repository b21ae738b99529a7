from django.urls import path

from countersign.logbook.views import attachments, competencies, entries

urlpatterns = [
    path("competencies", competencies.CompetencyListView.as_view()),
    path("entries", entries.EntryListView.as_view()),
    path("entries/<uuid:entry_id>", entries.EntryView.as_view()),
    path("entries/<uuid:entry_id>/attachment", attachments.AttachmentView.as_view()),
    path("entries/<uuid:entry_id>/submit", entries.SubmitEntryView.as_view()),
    path("entries/<uuid:entry_id>/withdraw", entries.WithdrawEntryView.as_view()),
]
