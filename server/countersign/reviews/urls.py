from django.urls import path

from countersign.reviews.views import decisions, feedback, months, queue, thesis

urlpatterns = [
    path("entries/bulk-verify", decisions.BulkVerifyView.as_view()),
    path("entries/<uuid:entry_id>/verify", decisions.VerifyEntryView.as_view()),
    path("entries/<uuid:entry_id>/return", decisions.ReturnEntryView.as_view()),
    path("entries/<uuid:entry_id>/reopen", decisions.ReopenEntryView.as_view()),
    path("entries/<uuid:entry_id>/thread", feedback.EntryThreadView.as_view()),
    path("feedback", feedback.FeedbackListView.as_view()),
    path("feedback/phrases", feedback.FeedbackPhrasesView.as_view()),
    path("monthly-verifications", months.MonthListView.as_view()),
    path("monthly-verifications/sign-off", months.MonthSignOffView.as_view()),
    path("monthly-verifications/summary", months.MonthSummaryView.as_view()),
    path("reviews", queue.ReviewQueueView.as_view()),
    path("reviews/summary", queue.QueueSummaryView.as_view()),
    path("reviews/<uuid:entry_id>", queue.ReviewItemView.as_view()),
    path("thesis-items/<uuid:item_id>/accept", thesis.AcceptThesisItemView.as_view()),
    path("thesis-items/<uuid:item_id>/revise", thesis.RequestThesisRevisionView.as_view()),
]
