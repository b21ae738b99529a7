from django.urls import path

from countersign.administration.people import link_views, views

urlpatterns = [
    path("people", views.PersonListView.as_view()),
    path("people/counts", views.PeopleCountsView.as_view()),
    path("people/invite-admin", views.InviteAdminView.as_view()),
    path("people/link-guide", link_views.LinkGuideView.as_view()),
    path("people/link-co-guide", link_views.LinkCoGuideView.as_view()),
    path("people/unlink-co-guide", link_views.UnlinkCoGuideView.as_view()),
    path("people/<uuid:person_id>", views.PersonView.as_view()),
    path("people/<uuid:person_id>/approve", views.ApprovePersonView.as_view()),
    path("people/<uuid:person_id>/decline", views.DeclinePersonView.as_view()),
    path("people/<uuid:person_id>/disable", views.DisablePersonView.as_view()),
    path("people/<uuid:person_id>/enable", views.EnablePersonView.as_view()),
    path("people/<uuid:person_id>/move-residents", link_views.MoveResidentsView.as_view()),
    path("people/<uuid:person_id>/resend-invitation", views.ResendInvitationView.as_view()),
]
