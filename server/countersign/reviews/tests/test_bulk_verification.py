from uuid import uuid4

from django.db import connection
from django.test.utils import CaptureQueriesContext

from countersign.logbook.models import LogEntry
from countersign.logbook.tests.factories import EntryFactory
from countersign.logbook.tests.month_factories import MonthFactory
from countersign.reviews.tests.requests import (
    DECEMBER_DAY,
    get_thread,
    post_bulk_verification,
    post_decision,
)


def get_verified_ids():
    return set(LogEntry.objects.filter(status="verified").values_list("id", flat=True))


def test_only_selected_entries_are_verified(college, create_client):
    selected_entries = EntryFactory.create_batch(3, user=college.resident)[:2]

    response = post_bulk_verification(create_client(college.hod), selected_entries)

    assert response.data["verified_count"] == 2
    assert get_verified_ids() == {entry.id for entry in selected_entries}


def test_entry_resubmitted_meanwhile_is_reported_and_not_verified(college, create_client):
    unchanged_entry, changed_entry = EntryFactory.create_batch(2, user=college.resident)
    post_decision(create_client(college.guide), changed_entry, "return", comment="Add notes")
    create_client(college.resident).post(f"/api/entries/{changed_entry.id}/submit")

    response = post_bulk_verification(create_client(college.hod), [unchanged_entry, changed_entry])

    assert [entry["id"] for entry in response.data["changed_entries"]] == [str(changed_entry.id)]
    assert get_verified_ids() == {unchanged_entry.id}


def test_entry_verified_meanwhile_keeps_its_score(college, create_client):
    entry = EntryFactory(user=college.resident)
    post_decision(create_client(college.guide), entry, "verify", score=5)

    post_bulk_verification(create_client(college.hod), [entry], score=3)

    entry.refresh_from_db()
    assert (entry.score, entry.verified_by) == (5, college.guide)


def test_history_records_a_bulk_action_with_its_score(college, create_client):
    entry = EntryFactory(user=college.resident)
    post_bulk_verification(create_client(college.hod), [entry], score=3)

    [item] = get_thread(create_client(college.resident), entry)

    assert (item["action"], item["feedback"]["score"]) == ("bulk_verified", 3)


def test_revision_and_updated_at_advance(college, create_client):
    entry = EntryFactory(user=college.resident)

    post_bulk_verification(create_client(college.hod), [entry])

    assert LogEntry.objects.filter(revision=2, updated_at__gt=entry.updated_at).exists()


def test_resident_gets_one_alert_for_entries_and_month(college, create_client):
    MonthFactory(user=college.resident)
    entries = EntryFactory.create_batch(3, user=college.resident, activity_date=DECEMBER_DAY)

    post_bulk_verification(
        create_client(college.hod), [*entries, EntryFactory(user=college.unlinked_resident)]
    )

    assert college.resident.notifications.get().body == (
        "Dr. Kavita Shah verified 3 of your entries. "
        "Monthly verification is complete for December 2026."
    )


def test_guide_cannot_bulk_verify(college, create_client):
    entry = EntryFactory(user=college.resident)

    assert post_bulk_verification(create_client(college.guide), [entry]).status_code == 403


def test_foreign_entry_refuses_the_whole_selection(college, other_college, create_client):
    entries = [EntryFactory(user=college.resident), EntryFactory(user=other_college.resident)]

    response = post_bulk_verification(create_client(college.hod), entries)

    assert (response.status_code, get_verified_ids()) == (403, set())


def test_selection_over_the_limit_is_refused(college, create_client):
    entries = [LogEntry(id=uuid4()) for _ in range(2001)]

    response = post_bulk_verification(create_client(college.hod), entries)

    assert response.data["fields"] == {"entries": "Select at most 2,000 entries at a time."}


def test_query_count_does_not_grow_with_entries(college, create_client):
    client = create_client(college.hod)

    def count_bulk_queries(resident, entry_count):
        MonthFactory(user=resident)
        entries = LogEntry.objects.bulk_create(
            EntryFactory.build_batch(entry_count, user=resident, activity_date=DECEMBER_DAY)
        )
        with CaptureQueriesContext(connection) as queries:
            response = post_bulk_verification(client, entries, score=3)
        assert response.data["verified_count"] == entry_count
        return len(queries)

    assert count_bulk_queries(college.resident, 2000) == count_bulk_queries(
        college.unlinked_resident, 1
    )
