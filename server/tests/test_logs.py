import json
import logging
from smtplib import SMTPDataError

import pytest
from django.core.mail import EmailMessage
from django.db import connection

from countersign.core.logs.formatter import RedactingFormatter
from countersign.logbook.services import entries
from countersign.logbook.views import entries as entry_views
from countersign.notifications.tasks import send_email
from countersign.reports.exports import authenticity

CLINICAL_TEXT = "cholangiocarcinoma"
CODE = "code-482913"
TOKEN = "5f0c9a7e3b1d4c68a2e9f7b05d3c1a84"


@pytest.fixture(autouse=True)
def _use_production_formatter(caplog, monkeypatch):
    caplog.set_level(logging.INFO)
    monkeypatch.setattr(caplog.handler, "formatter", RedactingFormatter())


@pytest.fixture
def client(college, create_client):
    client = create_client(college.resident)
    client.raise_request_exception = False
    return client


def read_records(caplog, level):
    records = map(json.loads, caplog.text.splitlines())
    return [record for record in records if record["level"] == level]


def raise_with_arguments(*arguments, **options):
    raise ValueError(arguments)


def test_request_is_logged_with_its_id_and_user(college, client, caplog):
    response = client.get("/api/entries")

    [record] = read_records(caplog, "INFO")
    assert record["request_id"] == response["X-Request-ID"]
    assert record["user_id"] == str(college.resident.id)
    assert (record["method"], record["route"], record["status_code"]) == (
        "GET",
        "/api/entries",
        200,
    )


def test_unhandled_error_is_logged_with_its_request_and_frames(
    college, client, caplog, monkeypatch
):
    monkeypatch.setattr(entry_views, "search_entries", raise_with_arguments)

    response = client.get("/api/entries")

    [record] = read_records(caplog, "ERROR")
    assert record["request_id"] == response["X-Request-ID"]
    assert record["user_id"] == str(college.resident.id)
    assert record["exceptions"][0]["error"] == "ValueError"
    assert record["exceptions"][0]["frames"][-1].endswith("in raise_with_arguments")


def test_failed_search_logs_no_search_text(client, caplog, monkeypatch):
    monkeypatch.setattr(entry_views, "search_entries", raise_with_arguments)

    assert client.get(f"/api/entries?search={CLINICAL_TEXT}").status_code == 500
    assert CLINICAL_TEXT not in caplog.text


def test_database_error_logs_the_constraint_without_the_row(client, caplog, monkeypatch):
    def violate_constraint(*arguments):
        # PostgreSQL quotes the failing row only to a role that bypasses the policies.
        with connection.cursor() as cursor:
            cursor.execute("SET LOCAL ROLE NONE; UPDATE logbook_logentry SET role = 'assisted'")

    entry = {"type": "seminar", "activity_date": "2027-01-08", "title": CLINICAL_TEXT}
    client.post("/api/entries", entry)
    monkeypatch.setattr(entries, "check_entry", violate_constraint)

    client.post("/api/entries", entry)

    assert "CheckViolation: 23514: logbook_logentry: entry_role_matches_type" in caplog.text
    assert CLINICAL_TEXT not in caplog.text


def test_sign_in_logs_no_credentials(college, create_client, password, caplog):
    credentials = {"email": college.resident.email, "password": password}

    tokens = create_client().post("/api/auth/login", credentials).data

    assert "/api/auth/login" in caplog.text
    assert not [value for value in (credentials | tokens).values() if value in caplog.text]


@pytest.mark.parametrize(
    ("method", "suffix", "status_code"), [("get", "", 500), ("post", "", 405), ("get", "/", 404)]
)
def test_authenticity_token_is_not_logged(client, caplog, monkeypatch, method, suffix, status_code):
    monkeypatch.setattr(authenticity, "render", raise_with_arguments)

    getattr(client, method)(f"/api/check/{TOKEN}{suffix}")

    assert read_records(caplog, "INFO")[0]["status_code"] == status_code
    assert TOKEN not in caplog.text


@pytest.mark.parametrize(
    "error", [ValueError(CODE), SMTPDataError(451, CODE)], ids=["failed", "retried"]
)
def test_task_failure_logs_no_code(caplog, monkeypatch, error):
    def raise_error(message):
        raise error

    monkeypatch.setattr(EmailMessage, "send", raise_error)

    send_email.apply(["meera@example.edu", "Your Countersign code", CODE])

    [record] = read_records(caplog, "ERROR")
    assert send_email.name in record["message"]
    assert type(error).__name__ in record["exceptions"][0]["error"]
    assert CODE not in caplog.text


def test_library_error_logs_no_input(caplog):
    logging.getLogger("library").error(
        "Error handling request %s", f"/api/check/{TOKEN}", exc_info=SystemExit(1)
    )

    assert read_records(caplog, "ERROR")[0]["message"] == "Error handling request [redacted]"


def test_members_of_an_exception_group_are_logged(caplog):
    group = ExceptionGroup(CLINICAL_TEXT, [KeyError(CLINICAL_TEXT)])

    logging.getLogger("library").error("Job failed.", exc_info=group)

    [record] = read_records(caplog, "ERROR")
    assert [member["error"] for member in record["exceptions"]] == ["ExceptionGroup", "KeyError"]
