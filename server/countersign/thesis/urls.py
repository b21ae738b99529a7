from django.urls import path

from countersign.thesis import views

urlpatterns = [
    path("thesis-items", views.ThesisItemListView.as_view()),
    path("thesis-items/<uuid:item_id>", views.ThesisItemView.as_view()),
    path("thesis-items/<uuid:item_id>/archive", views.ArchiveThesisItemView.as_view()),
    path("thesis-items/<uuid:item_id>/versions", views.ThesisVersionListView.as_view()),
    path("thesis-items/<uuid:item_id>/versions/<int:number>/file", views.ThesisFileView.as_view()),
]
