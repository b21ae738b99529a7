import re
from io import StringIO

import pytest
from django.core.management import CommandError, call_command

from countersign.accounts.models import User
from countersign.administration.tests.helpers import get_log, remove_password
from countersign.colleges.models import College
from countersign.curriculum.models import Specialty

OPTIONS = {
    "name": "Godavari Medical College",
    "state": "Telangana",
    "admin_name": "Sunita Pawar",
    "admin_email": "PG.Office+1@Example.edu",
}


@pytest.fixture
def create_college(db, django_capture_on_commit_callbacks):
    def run_command(**overrides):
        with django_capture_on_commit_callbacks(execute=True):
            call_command("create_college", stdout=StringIO(), **OPTIONS | overrides)

    return run_command


def invite_admin(client, email):
    return client.post("/api/people/invite-admin", {"full_name": "Sunita Pawar", "email": email})


def test_command_emails_a_link_to_set_the_password(create_college, mailoutbox, settings):
    create_college()

    [email] = mailoutbox
    assert email.to == ["pg.office+1@example.edu"]
    assert f"{settings.APP_URL}/set-password?email=pg.office%2B1%40example.edu" in email.body


def test_command_loads_the_specialties(create_college):
    Specialty.objects.all().delete()

    create_college()

    assert Specialty.objects.count() == 116


def test_first_admin_signs_in_with_a_one_time_code(create_college, create_client, mailoutbox):
    create_college()
    client = create_client()
    credentials = {"email": OPTIONS["admin_email"], "password": "ward-round-at-seven"}
    client.post("/api/auth/request-password-reset", credentials)
    code = re.search(r"\d{6}", mailoutbox[-1].body).group()
    client.post("/api/auth/reset-password", {**credentials, "code": code})

    access_token = client.post("/api/auth/login", credentials).data["access"]

    account = client.get("/api/me", headers={"Authorization": f"Bearer {access_token}"}).data
    assert (account["role"], account["college"]["name"]) == ("admin", OPTIONS["name"])


def test_command_rejects_an_existing_college(create_college):
    create_college()

    with pytest.raises(CommandError, match="already exists in Telangana"):
        create_college(name="godavari  medical college", admin_email="other@example.edu")


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [({"admin_email": "office"}, "--admin-email: Enter a valid"), ({"name": " "}, "--name: ")],
)
def test_command_names_the_invalid_option(create_college, overrides, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        create_college(**overrides)


def test_command_creates_nothing_if_the_email_has_an_account(college, create_college):
    with pytest.raises(CommandError, match="already has an account"):
        create_college(admin_email=college.guide.email)

    assert not College.objects.filter(name=OPTIONS["name"]).exists()


def test_admin_invites_an_admin(college, admin_api, mailoutbox):
    person = invite_admin(admin_api, "sunita@example.edu").data

    assert (person["role"], person["has_password"]) == ("admin", False)
    assert mailoutbox[0].to == ["sunita@example.edu"]
    assert get_log() == ["Invited Sunita Pawar (sunita@example.edu) as an admin"]


def test_invitation_does_not_take_over_an_account(admin_api, other_college):
    response = invite_admin(admin_api, other_college.guide.email.upper())

    assert response.data["fields"] == {"email": "This email already has an account."}
    assert User.objects.get(id=other_college.guide.id).role == "guide"


def test_invitation_is_resent(college, admin_api, mailoutbox):
    admin_api.post(f"/api/people/{remove_password(college.guide).id}/resend-invitation")

    assert mailoutbox[0].to == [college.guide.email]


def test_invitation_is_not_resent_after_a_password_is_set(college, admin_api):
    assert admin_api.post(f"/api/people/{college.guide.id}/resend-invitation").status_code == 409
