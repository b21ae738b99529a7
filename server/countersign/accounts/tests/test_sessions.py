from datetime import timedelta

import pytest

from countersign.accounts.models import User


@pytest.fixture
def log_in(create_client, college, password):
    credentials = {"email": college.resident.email, "password": password}
    return lambda **changes: create_client().post("/api/auth/login", credentials | changes)


@pytest.fixture
def refresh_session(create_client):
    return lambda tokens: create_client().post("/api/auth/refresh", {"refresh": tokens["refresh"]})


def test_login_ignores_the_letter_case_of_the_email(log_in, college):
    assert log_in(email=college.resident.email.upper()).data["user_id"] == str(college.resident.id)


def test_wrong_password_and_unknown_email_get_the_same_response(log_in):
    assert log_in(password="wrong").data == log_in(email="nobody@example.edu").data


def test_disabled_account_cannot_log_in(log_in):
    User.objects.update(status="disabled")

    assert log_in().data["code"] == "account_disabled"


def test_login_attempts_are_throttled_per_account(log_in, college):
    for _ in range(30):
        log_in(password="wrong")

    assert (log_in().status_code, log_in(email=college.guide.email).status_code) == (429, 200)


def test_refresh_token_is_reusable(log_in, refresh_session):
    tokens = log_in().data
    refresh_session(tokens)

    assert refresh_session(tokens).status_code == 200


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(59, 200), (61, 401)])
def test_session_lasts_sixty_days(
    log_in, refresh_session, time_machine, elapsed_days, expected_status
):
    tokens = log_in().data
    time_machine.shift(timedelta(days=elapsed_days))

    assert refresh_session(tokens).status_code == expected_status


def test_logout_revokes_the_access_token(log_in, create_client):
    tokens = log_in().data
    create_client().post("/api/auth/logout", {"refresh": tokens["refresh"]})

    response = create_client().get("/api/me", HTTP_AUTHORIZATION=f"Bearer {tokens['access']}")

    assert response.status_code == 401


def test_logout_keeps_the_sessions_of_other_devices(log_in, refresh_session, create_client):
    other_device_tokens = log_in().data
    create_client().post("/api/auth/logout", {"refresh": log_in().data["refresh"]})

    assert refresh_session(other_device_tokens).status_code == 200


def test_disabled_account_cannot_refresh(log_in, refresh_session):
    tokens = log_in().data
    User.objects.update(status="disabled")

    assert refresh_session(tokens).status_code == 401


def test_deleted_account_cannot_refresh(log_in, refresh_session, college):
    tokens = log_in().data
    college.resident.delete()

    assert refresh_session(tokens).status_code == 401
