from datetime import date

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from countersign.accounts.models import User
from countersign.administration.models import AdminLogEntry
from countersign.administration.roster.tests.rows import (
    FACULTY,
    GUIDED_RESIDENT,
    RESIDENT,
    get_imported_resident,
)
from countersign.administration.tests.imports import get_messages, get_outcomes
from countersign.notifications.tasks import send_queued_emails


def test_preview_describes_each_row(import_rows):
    rows = import_rows(GUIDED_RESIDENT, FACULTY, is_confirmed=False).json()["rows"]

    assert [row["detail"].splitlines() for row in rows] == [
        [
            "MS General Surgery · 2024 batch",
            "Admitted 1 Aug 2024 · Guide: Dr. Binod Sen",
            "asha@example.org · +919876543211",
        ],
        ["Faculty · General Surgery · Professor", "binod@example.org"],
    ]


def test_preview_saves_and_sends_nothing(import_rows, mailoutbox):
    import_rows(FACULTY, is_confirmed=False)

    assert not User.objects.filter(email=FACULTY["Email"]).exists()
    assert mailoutbox == []


def test_resident_is_active_with_a_course_and_its_elapsed_months(college, import_rows):
    import_rows(RESIDENT)

    resident = get_imported_resident()
    assert (resident.user.status, resident.user.department) == ("active", college.department)
    assert (resident.course_end_date, resident.months.count()) == (date(2027, 7, 31), 29)


def test_guides_are_linked_from_a_later_row_and_from_the_college(college, import_rows):
    co_guides = {"Co-guide emails": f"{college.guide.email}; {college.hod.email}"}

    import_rows(GUIDED_RESIDENT | co_guides, FACULTY)

    resident = get_imported_resident()
    assert resident.guide.email == FACULTY["Email"]
    assert {link.faculty for link in resident.co_guide_links.all()} == {college.guide, college.hod}


def test_invited_person_sets_a_password_with_a_code(import_rows, create_client, mailoutbox):
    import_rows(RESIDENT)
    client, address = create_client(), {"email": RESIDENT["Email"]}
    client.post("/api/auth/request-password-reset", address)
    invitation, code_email = mailoutbox
    code = code_email.body.split(".")[0][-6:]

    response = client.post(
        "/api/auth/reset-password", address | {"code": code, "password": "a long new password"}
    )

    assert "/set-password?email=asha%40example.org" in invitation.body
    assert response.status_code == 200


def test_query_count_does_not_grow_with_rows(college, import_rows, monkeypatch):
    # A worker delivers the invitations in production; here it would run inside the request.
    monkeypatch.setattr(send_queued_emails, "run", lambda: None)
    row = RESIDENT | {"Guide email": college.guide.email, "Co-guide email": college.hod.email}

    def count_import_queries(indexes):
        with CaptureQueriesContext(connection) as queries:
            response = import_rows(*(row | {"Email": f"{index}@example.org"} for index in indexes))
        assert set(get_outcomes(response)) == {"added"}
        return len(queries)

    assert count_import_queries([0]) == count_import_queries(range(1, 20))


def test_import_is_logged(import_rows):
    import_rows(RESIDENT, FACULTY)

    assert AdminLogEntry.objects.get().description == "Imported a roster: 2 added"


@pytest.mark.parametrize(
    ("cells", "role"), [({"Role": "H.O.D."}, "hod"), ({"Designation": "Prof. & Head"}, "guide")]
)
def test_only_the_role_column_appoints_a_head(import_rows, cells, role):
    import_rows(FACULTY | {"Department": "Anatomy"} | cells)

    assert User.objects.get(email=FACULTY["Email"]).role == role


def test_second_head_of_a_department_is_refused(import_rows):
    [message] = get_messages(import_rows(FACULTY | {"Role": "HOD"}))

    assert message.startswith("Role: Dr. Kavita Shah is already the head of General Surgery.")


@pytest.mark.parametrize(
    ("cells", "message"),
    [
        ({"Email": ""}, "Email is missing."),
        ({"Email": "asha@example"}, "Enter a valid email address."),
        ({"Email": "BINOD@example.org"}, "Email: Row 2 has the same address."),
        ({"Name": "x" * 201}, "no more than 200 characters"),
        ({"Mobile": "98765"}, "+91 and 10 digits"),
        ({"Mobile": "9.88E+09"}, "shortened the number"),
        ({"Role": "Admin"}, "Write Resident, Faculty or HOD."),
        ({"Batch": ""}, "Role is missing."),
        ({"Batch": "", "Designation": "Junior Resident"}, "Batch is missing."),
        ({"Batch": "2022"}, "must be 2023 or later"),
        ({"Admission date": "09/01/2027"}, "can’t be in the future"),
        ({"Course": "MS Astrology"}, "is not a recognised course"),
        ({"Department": "Genral Surgery"}, "looks like “General Surgery”"),
        ({"Guide email": "nobody@example.org"}, "is not among the faculty"),
        ({"Guide email": FACULTY["Email"], "Department": "Paediatrics"}, "another department"),
    ],
)
def test_invalid_row_is_reported_and_the_rest_imported(import_rows, cells, message):
    response = import_rows(FACULTY, RESIDENT | cells)

    assert get_outcomes(response) == ["added", "error"]
    assert message in get_messages(response)[0]
    assert User.objects.get(email__endswith="example.org").full_name == FACULTY["Name"]


def test_every_error_of_a_row_is_reported(import_rows):
    response = import_rows(RESIDENT | {"Name": "", "Registration number": "N/A"})

    assert get_messages(response) == ["Name is missing.", "Registration number is missing."]


def test_resident_waits_for_the_invalid_row_of_their_guide(import_rows):
    response = import_rows(GUIDED_RESIDENT, FACULTY | {"Name": ""})

    assert "has no valid faculty row in this file" in get_messages(response)[0]
