"""Runs writes at the same time on separate database connections."""

from concurrent.futures import ThreadPoolExecutor
from functools import partial
from threading import Barrier

import pytest

from countersign.core.errors import AccessDeniedError, ConflictError
from countersign.core.row_level_security import enforce_row_level_security
from countersign.core.tests.concurrency import run_on_new_connection, run_overlapping
from countersign.logbook.models import EntryAction, EntryEvent, MonthlyVerification
from countersign.logbook.services.entries import create_entry
from countersign.logbook.tests.factories import EntryFactory
from countersign.logbook.tests.month_factories import MonthFactory
from countersign.reviews.services.bulk_verification import bulk_verify_entries
from countersign.reviews.services.decisions import verify_entry
from countersign.reviews.services.months import sign_off_months
from countersign.reviews.services.transitions import (
    Decision,
    lock_residents_of_entries,
    record_decision,
)
from countersign.reviews.tests.requests import DECEMBER_DAY

pytestmark = pytest.mark.django_db(transaction=True)


def build_verification(entry):
    return partial(verify_entry, entry_id=entry.id, revision=entry.revision, score=4)


def build_bulk_verification(entries):
    return partial(
        bulk_verify_entries, revisions_by_id={entry.id: entry.revision for entry in entries}
    )


def create_december(resident, entry_count):
    MonthFactory(user=resident)
    return EntryFactory.create_batch(entry_count, user=resident, activity_date=DECEMBER_DAY)


def get_month_statuses():
    return list(MonthlyVerification.objects.values_list("status", flat=True))


@pytest.mark.parametrize("first_reviewer", ["guide", "hod"])
def test_two_reviewers_finishing_a_month_at_once_leave_it_done(college, first_reviewer):
    first_entry, second_entry = create_december(college.resident, 2)

    run_overlapping(
        getattr(college, first_reviewer),
        build_verification(first_entry),
        college.hod,
        build_verification(second_entry),
    )

    assert get_month_statuses() == ["done"]


def test_second_of_two_simultaneous_decisions_conflicts(college):
    verification = build_verification(EntryFactory(user=college.resident))

    with pytest.raises(ConflictError, match="already verified"):
        run_overlapping(college.guide, verification, college.hod, verification)


def test_sign_off_during_a_submission_leaves_the_month_pending(college):
    month = MonthFactory(user=college.resident)
    submission = partial(
        create_entry, type="seminar", title="Fluids", activity_date=DECEMBER_DAY, status="submitted"
    )

    run_overlapping(
        college.resident, submission, college.hod, partial(sign_off_months, month_ids=[month.id])
    )

    assert get_month_statuses() == ["pending"]


def test_bulk_verification_reports_an_entry_verified_at_the_same_time(college):
    entries = create_december(college.resident, 3)

    result = run_overlapping(
        college.guide, build_verification(entries[1]), college.hod, build_bulk_verification(entries)
    )

    assert (result.verified_count, result.changed_entries) == (2, [entries[1]])


def test_bulk_and_single_verifications_do_not_deadlock(college):
    first_entries = create_december(college.resident, 3)
    second_entries = create_december(college.unlinked_resident, 3)
    writes = [
        build_bulk_verification([first_entries[0], second_entries[0]]),
        build_bulk_verification([second_entries[1], first_entries[1]]),
        build_verification(first_entries[2]),
        build_verification(second_entries[2]),
    ]
    run_write = partial(run_on_new_connection, college.hod, barrier=Barrier(len(writes)))

    with ThreadPoolExecutor(len(writes)) as executor:
        list(executor.map(run_write, writes))

    assert (EntryEvent.objects.count(), get_month_statuses()) == (6, ["done", "done"])


def test_decision_is_refused_if_the_policy_skips_the_entry(college):
    entry = EntryFactory(user=college.resident)
    decision = Decision(action=EntryAction.VERIFIED, score=4)

    with pytest.raises(AccessDeniedError), enforce_row_level_security(college.co_guide.id):
        record_decision(college.co_guide, "Guide", [entry], decision)


def test_entry_that_is_still_a_draft_cannot_be_locked(college):
    entries = [EntryFactory(user=college.resident, status=name) for name in ("submitted", "draft")]

    with pytest.raises(AccessDeniedError), enforce_row_level_security(college.hod.id):
        lock_residents_of_entries([entry.id for entry in entries])
