import hashlib
import re
from io import BytesIO

import pytest
from django.db import ProgrammingError
from pypdf import PdfReader

from countersign.colleges.models import College
from countersign.logbook.tests.factories import EntryFactory
from countersign.reports.tests.pdf.reading import extract_text


@pytest.fixture
def entry(college):
    return EntryFactory(user=college.resident, status="verified")


@pytest.fixture
def pdf_content(college, create_client, entry):
    College.objects.update(name="A&B <College>")
    return create_client(college.resident).post("/api/export").getvalue()


@pytest.fixture
def export(college, create_client, pdf_content):
    return create_client(college.resident).get("/api/exports").data["results"][0]


@pytest.fixture
def reopen_entry(college, create_client):
    return lambda entry: create_client(college.hod).post(
        f"/api/entries/{entry.id}/reopen", {"revision": entry.revision, "reason": "Wrong role."}
    )


def read_values(response):
    return re.findall(r"<dd>(?:<code>)?(.*?)<", response.text)


def test_pdf_prints_the_address_of_its_page(pdf_content, export):
    text = extract_text(PdfReader(BytesIO(pdf_content)).pages)

    assert export["authenticity_url"] in text.replace(" ", "")


def test_page_shows_the_facts_of_the_export_without_sign_in(client, college, pdf_content, export):
    assert read_values(client.get(export["authenticity_url"])) == [
        "A&amp;B &lt;College&gt;",
        "8 Jan 2027, 12:00 IST",
        college.resident.resident_profile.registration_no[-4:],
        "1",
        "No",
        hashlib.sha256(pdf_content).hexdigest(),
    ]


def test_page_shows_no_name_or_record(client, export):
    assert not re.search("Meera|Rao|appendicectomy", client.get(export["authenticity_url"]).text)


def test_page_reports_a_reopened_entry(client, entry, export, reopen_entry):
    reopen_entry(entry)

    assert "Yes" in read_values(client.get(export["authenticity_url"]))


def test_page_ignores_a_reopened_entry_that_was_not_exported(client, college, export, reopen_entry):
    reopen_entry(EntryFactory(user=college.resident, status="verified"))

    assert "No" in read_values(client.get(export["authenticity_url"]))


def test_page_of_a_revoked_export_shows_no_facts(client, college, create_client, export):
    create_client(college.resident).post(f"/api/exports/{export['id']}/revoke")

    response = client.get(export["authenticity_url"])

    assert (response.status_code, read_values(response)) == (410, [])


def test_unknown_token_gets_404(client, db):
    assert client.get("/api/check/unknown").status_code == 404


@pytest.mark.parametrize("reader", ["admin", "unlinked_guide", "unlinked_resident"])
def test_policy_hides_an_export(college, execute_sql, export, reader):
    assert execute_sql(getattr(college, reader), "SELECT FROM reports_logbookexport") == 0


def test_policy_denies_revocation_by_faculty(college, execute_sql, export):
    assert execute_sql(college.hod, "UPDATE reports_logbookexport SET revoked_at = now()") == 0


def test_resident_cannot_change_the_recorded_hash(college, execute_sql, export):
    with pytest.raises(ProgrammingError, match="permission denied"):
        execute_sql(college.resident, "UPDATE reports_logbookexport SET sha256 = ''")
