from django.urls import path

from countersign.administration.college import department_views, views

urlpatterns = [
    path("admin-log", views.AdminLogView.as_view()),
    path("college/overview", views.CollegeOverviewView.as_view()),
    path("college/privacy-contact", views.PrivacyContactView.as_view()),
    path("departments", department_views.DepartmentListView.as_view()),
    path("departments/<uuid:department_id>", department_views.DepartmentView.as_view()),
    path("departments/<uuid:department_id>/hod", department_views.HodView.as_view()),
    path(
        "departments/<uuid:department_id>/specialties/<uuid:specialty_id>",
        department_views.OfferingView.as_view(),
    ),
    path("specialties", views.SpecialtyListView.as_view()),
]
