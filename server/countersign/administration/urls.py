from django.urls import include, path

from countersign.administration.closure.views import CloseAccountView

urlpatterns = [
    path("me/close", CloseAccountView.as_view()),
    path("", include("countersign.administration.college.urls")),
    path("", include("countersign.administration.people.urls")),
    path("", include("countersign.administration.modules.urls")),
    path("", include("countersign.administration.roster.urls")),
]
