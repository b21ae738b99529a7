import pytest

from countersign.logbook.models import LogEntry
from countersign.logbook.services import entries


def test_request_without_session_gets_401(create_client):
    response = create_client().get("/api/entries")

    assert (response.status_code, response.data["code"]) == (401, "session_expired")


def test_unknown_route_gets_the_error_body(create_client):
    assert create_client().get("/api/unknown").json()["code"] == "not_found"


@pytest.mark.parametrize("body", ["{", "[" * 100_000], ids=["truncated", "nested"])
def test_malformed_json_gets_400(create_client, body):
    response = create_client().post("/api/auth/login", body, content_type="application/json")

    assert (response.status_code, response.data["code"]) == (400, "parse_error")


def test_json_body_over_the_limit_is_refused(create_client):
    response = create_client().post("/api/auth/login", {"email": "a" * 1024 * 1024})

    assert (response.status_code, response.json()["message"]) == (413, "The request exceeds 1 MB.")


def test_unhandled_exception_rolls_back_the_request(college, create_client, monkeypatch):
    def raise_error(*arguments):
        raise RuntimeError

    monkeypatch.setattr(entries, "record_submission", raise_error)
    client = create_client(college.resident)
    client.raise_request_exception = False

    response = client.post(
        "/api/entries",
        {"type": "seminar", "activity_date": "2027-01-08", "title": "Shock", "status": "submitted"},
    )

    assert (response.json()["code"], LogEntry.objects.count()) == ("server_error", 0)
