from django.urls import include, path

# Django tries the patterns in order, so the most requested apps come first.
urlpatterns = [
    path("api/", include("countersign.logbook.urls")),
    path("api/", include("countersign.reviews.urls")),
    path("api/", include("countersign.reports.urls")),
    path("api/", include("countersign.notifications.urls")),
    path("api/", include("countersign.accounts.urls")),
    path("api/", include("countersign.thesis.urls")),
    path("api/", include("countersign.postings.urls")),
    path("api/", include("countersign.appraisals.urls")),
    path("api/", include("countersign.colleges.urls")),
    path("api/", include("countersign.curriculum.urls")),
    path("api/", include("countersign.core.urls")),
    path("api/", include("countersign.administration.urls")),
]

handler400 = "countersign.core.error_handlers.handle_bad_request"
handler404 = "countersign.core.error_handlers.handle_unknown_route"
handler500 = "countersign.core.error_handlers.handle_server_error"
