from django.urls import include, path

urlpatterns = [
    path("", include("countersign.administration.college.urls")),
    path("", include("countersign.administration.people.urls")),
]
