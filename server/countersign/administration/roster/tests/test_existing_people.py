import pytest

from countersign.accounts.models import ResidentProfile, User
from countersign.administration.models import AdminLogEntry
from countersign.administration.roster.tests.rows import (
    FACULTY,
    GUIDED_RESIDENT,
    RESIDENT,
    get_imported_resident,
)
from countersign.administration.tests.imports import get_messages, get_outcomes, upload_file


def get_stored_rows():
    models = (User, ResidentProfile, AdminLogEntry)
    return [list(model.objects.order_by("pk").values()) for model in models]


def test_second_import_changes_and_sends_nothing(import_rows, mailoutbox):
    import_rows(GUIDED_RESIDENT, FACULTY)
    expected = get_stored_rows()

    response = import_rows(GUIDED_RESIDENT, FACULTY)

    assert get_outcomes(response) == ["unchanged", "unchanged"]
    assert (get_stored_rows(), len(mailoutbox)) == (expected, 2)


def test_differing_row_is_reported_and_overwrites_nothing(college, import_rows):
    import_rows(GUIDED_RESIDENT, FACULTY)
    expected = get_stored_rows()

    response = import_rows(RESIDENT | {"Name": "Asha", "Guide email": college.guide.email})

    assert get_outcomes(response) == ["kept"]
    assert "differs from the account in: name, guide email." in get_messages(response)[0]
    assert get_stored_rows() == expected


def test_resident_without_a_guide_gets_the_guide_of_the_row(import_rows):
    import_rows(RESIDENT)

    assert get_outcomes(import_rows(GUIDED_RESIDENT, FACULTY)) == ["updated", "added"]
    assert get_imported_resident().guide.email == FACULTY["Email"]


def test_co_guide_who_becomes_the_guide_is_no_longer_a_co_guide(import_rows):
    import_rows(RESIDENT | {"Co-guide email": FACULTY["Email"]}, FACULTY)

    import_rows(GUIDED_RESIDENT)

    resident = get_imported_resident()
    assert (resident.guide.email, resident.co_guide_links.count()) == (FACULTY["Email"], 0)


@pytest.mark.parametrize("status", ["pending_link", "disabled"])
def test_inactive_account_is_not_activated(college, import_rows, status):
    User.objects.filter(id=college.guide.id).update(status=status)

    assert get_outcomes(import_rows(FACULTY | {"Email": college.guide.email})) == ["kept"]
    assert User.objects.get(id=college.guide.id).status == status


def test_admin_listed_as_a_resident_stays_an_admin(college, import_rows):
    response = import_rows(GUIDED_RESIDENT | {"Email": college.admin.email})

    assert get_outcomes(response) == ["kept"]
    assert User.objects.get(id=college.admin.id).role == "admin"


def test_account_of_another_college_is_neither_shown_nor_changed(other_college, import_rows):
    expected = get_stored_rows()

    response = import_rows(RESIDENT | {"Email": other_college.unlinked_resident.email})

    [row] = response.json()["rows"]
    assert (row["outcome"], row["title"]) == ("error", RESIDENT["Name"])
    assert row["detail"] == other_college.unlinked_resident.email
    assert get_stored_rows() == expected


def test_account_without_a_college_is_not_taken_over(import_rows):
    User.objects.create(email=RESIDENT["Email"], role="resident")

    assert get_outcomes(import_rows(RESIDENT)) == ["error"]


def test_guide_of_another_college_cannot_be_linked(other_college, import_rows):
    [message] = get_messages(import_rows(RESIDENT | {"Guide email": other_college.guide.email}))

    assert "is not among the faculty of your college" in message


@pytest.mark.parametrize("account", ["resident", "hod"])
def test_only_an_admin_uses_the_roster_routes(college, create_client, account):
    client = create_client(getattr(college, account))

    assert client.get("/api/roster/template").status_code == 403
    assert upload_file(client, "/api/roster/import", "Name,Email").status_code == 403
