from datetime import timedelta

import pytest

from countersign.accounts.models import OneTimeCode, Registration, User

SIGN_UP = {
    "email": "new@example.edu",
    "mobile": "+919876543210",
    "password": "ward-round-at-six",
    "role": "resident",
}


@pytest.fixture
def register(create_client):
    return lambda **changes: create_client().post("/api/auth/register", SIGN_UP | changes)


@pytest.fixture
def verify_code(create_client):
    return lambda registration, code: create_client().post(
        "/api/auth/verify-code", {**registration.data, "code": code}
    )


def test_verified_code_signs_in_to_a_pending_account(
    register, verify_code, read_code, create_client
):
    tokens = verify_code(register(), read_code()).data

    response = create_client().get("/api/me", HTTP_AUTHORIZATION=f"Bearer {tokens['access']}")

    assert (response.data["email"], response.data["status"]) == ("new@example.edu", "pending_link")


@pytest.mark.parametrize(
    "mobile", ["98765 43210", "098765-43210", "+91 98765 43210", "919876543210"]
)
def test_mobile_is_normalised(register, mobile):
    register(mobile=mobile)

    assert Registration.objects.get().mobile == "+919876543210"


@pytest.mark.parametrize(
    "mobile", ["98765 4321", "+1 415 555 2671", "98765432101", "none", "98765 43ooo"]
)
def test_mobile_that_is_not_indian_is_rejected(register, mobile):
    response = register(mobile=mobile)

    assert response.status_code == 422
    assert response.data["fields"] == {
        "mobile": "Enter an Indian mobile number: +91 and 10 digits."
    }


@pytest.mark.parametrize("role", ["hod", "admin"])
def test_privileged_role_is_rejected(register, role):
    assert list(register(role=role).data["fields"]) == ["role"]


def test_faculty_register_as_guides(register, verify_code, read_code):
    verify_code(register(role="faculty"), read_code())

    assert User.objects.get().role == "guide"


def test_common_password_is_rejected(register):
    assert register(password="password").data["fields"] == {
        "password": "This password is too common."
    }


def test_email_of_an_account_is_rejected_in_any_letter_case(register, college):
    assert register(email=college.resident.email.upper()).data["code"] == "account_exists"


def test_invited_account_is_not_replaced(register, college):
    college.resident.set_unusable_password()
    college.resident.save()

    assert register(email=college.resident.email).data["code"] == "password_not_set"


def test_code_is_stored_hashed(register, read_code):
    register()

    assert OneTimeCode.objects.get().code_hash != read_code()


def test_code_works_once(register, verify_code, read_code):
    registration = register()
    verify_code(registration, read_code())

    assert verify_code(registration, read_code()).data["code"] == "registration_closed"


def test_code_expires_after_ten_minutes(register, verify_code, read_code, time_machine):
    registration = register()
    time_machine.shift(timedelta(minutes=10))

    response = verify_code(registration, read_code())

    assert response.data["message"] == "This code has expired. Ask for a new one."


@pytest.mark.parametrize(("failed_attempt_count", "expected_status"), [(4, 200), (5, 422)])
def test_code_is_void_after_five_failed_attempts(
    register, verify_code, read_code, failed_attempt_count, expected_status
):
    registration = register()
    for _ in range(failed_attempt_count):
        verify_code(registration, "wrong")

    assert verify_code(registration, read_code()).status_code == expected_status


def test_code_does_not_activate_a_replaced_registration(register, verify_code, read_code):
    replaced_registration = register()
    register(password="another-password")

    assert verify_code(replaced_registration, read_code()).data["code"] == "registration_closed"


@pytest.mark.parametrize(("elapsed_seconds", "expected_email_count"), [(30, 1), (60, 2)])
def test_code_is_resent_only_after_a_minute(
    register, create_client, time_machine, mailoutbox, elapsed_seconds, expected_email_count
):
    registration = register()
    time_machine.shift(elapsed_seconds)

    create_client().post("/api/auth/resend-code", registration.data)

    assert len(mailoutbox) == expected_email_count


def test_registrations_of_one_email_are_throttled(register):
    statuses = [register().status_code for _ in range(9)]

    assert statuses == [201] * 8 + [429]


def test_resent_codes_share_the_hourly_limit_of_their_email(register, create_client, time_machine):
    registration = register()
    statuses = []

    for _ in range(8):
        time_machine.shift(timedelta(seconds=61))
        response = create_client().post("/api/auth/resend-code", registration.data)
        statuses.append(response.status_code)

    assert statuses == [204] * 7 + [429]


def test_invalid_registrations_do_not_count_toward_the_code_limit(register):
    for _ in range(8):
        register(password="password")

    assert register().status_code == 201
