from django.urls import path

from countersign.colleges import views

urlpatterns = [
    path("colleges", views.CollegeListView.as_view()),
    path("colleges/<uuid:college_id>/departments", views.DepartmentListView.as_view()),
]
