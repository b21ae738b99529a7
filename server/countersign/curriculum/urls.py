from django.urls import path

from countersign.curriculum import views

urlpatterns = [
    path("departments/<uuid:department_id>/specialties", views.OfferedSpecialtyListView.as_view()),
]
