from django.urls import path

from countersign.postings import views

urlpatterns = [
    path("drp-postings", views.DrpPostingListView.as_view()),
    path("drp-postings/<uuid:period_id>", views.DrpPostingView.as_view()),
    path("rotations", views.RotationListView.as_view()),
    path("rotations/<uuid:period_id>", views.RotationView.as_view()),
]
