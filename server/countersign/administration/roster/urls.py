from django.urls import path

from countersign.administration.roster import views

urlpatterns = [
    path("roster/template", views.RosterTemplateView.as_view()),
    path("roster/import", views.RosterImportView.as_view()),
]
