from django.urls import path

from countersign.appraisals import views

urlpatterns = [
    path("appraisals", views.AppraisalListView.as_view()),
    path("appraisals/by-quarter", views.QuarterAppraisalsView.as_view()),
    path("appraisals/by-resident", views.ResidentAppraisalsView.as_view()),
    path("appraisals/<uuid:appraisal_id>", views.AppraisalView.as_view()),
]
