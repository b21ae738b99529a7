import pytest

NEW_PASSWORD = "night-duty-again"


@pytest.fixture
def request_reset(create_client):
    return lambda email: create_client().post("/api/auth/request-password-reset", {"email": email})


@pytest.fixture
def reset_password(create_client):
    return lambda email, code: create_client().post(
        "/api/auth/reset-password", {"email": email, "code": code, "password": NEW_PASSWORD}
    )


def test_reset_sets_the_password(college, request_reset, reset_password, read_code):
    request_reset(college.resident.email)
    reset_password(college.resident.email, read_code())

    college.resident.refresh_from_db()
    assert college.resident.check_password(NEW_PASSWORD)


def test_reset_ends_existing_sessions(
    college, create_client, request_reset, reset_password, read_code
):
    client = create_client(college.resident)
    request_reset(college.resident.email)
    reset_password(college.resident.email, read_code())

    assert client.get("/api/me").status_code == 401


def test_reset_responses_do_not_reveal_an_account(college, request_reset, reset_password):
    def collect_responses(email):
        responses = [request_reset(email), request_reset(email), reset_password(email, "wrong")]
        return [(response.status_code, response.data) for response in responses]

    assert collect_responses(college.resident.email) == collect_responses("nobody@example.edu")


def test_reset_sends_no_email_to_an_unknown_address(request_reset, mailoutbox):
    request_reset("nobody@example.edu")

    assert mailoutbox == []


def test_change_requires_the_current_password(college, create_client):
    response = create_client(college.resident).post(
        "/api/auth/change-password", {"current_password": "wrong", "password": NEW_PASSWORD}
    )

    assert response.data["fields"] == {"current_password": "This is not your current password."}


def test_change_ends_the_sessions_of_other_devices(college, create_client, password):
    other_device = create_client(college.resident)

    create_client(college.resident).post(
        "/api/auth/change-password", {"current_password": password, "password": NEW_PASSWORD}
    )

    assert other_device.get("/api/me").status_code == 401


def test_requests_sent_too_soon_do_not_count_toward_the_code_limit(request_reset, time_machine):
    for _ in range(8):
        request_reset("nobody@example.edu")
    time_machine.shift(61)

    assert request_reset("nobody@example.edu").status_code == 204


def test_no_code_is_sent_beyond_the_hourly_limit(college, request_reset, time_machine, mailoutbox):
    for _ in range(9):
        request_reset(college.resident.email)
        time_machine.shift(61)

    assert len(mailoutbox) == 8
