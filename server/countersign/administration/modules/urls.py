from django.urls import path

from countersign.administration.modules import views

urlpatterns = [
    path("modules", views.ModuleListView.as_view()),
    path("modules/<uuid:specialty_id>", views.ModuleView.as_view()),
    path("modules/<uuid:specialty_id>/items", views.ModuleItemListView.as_view()),
    path("modules/<uuid:specialty_id>/items/<uuid:item_id>", views.ModuleItemView.as_view()),
    path("modules/<uuid:specialty_id>/export", views.ModuleExportView.as_view()),
    path("modules/<uuid:specialty_id>/dataset-import", views.ModuleDatasetImportView.as_view()),
    path("modules/<uuid:specialty_id>/file-import", views.ModuleFileImportView.as_view()),
]
