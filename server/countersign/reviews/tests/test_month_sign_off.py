from datetime import date

import pytest

from countersign.accounts.models import ResidentProfile
from countersign.logbook.models import MonthlyVerification
from countersign.logbook.tests.factories import EntryFactory
from countersign.logbook.tests.month_factories import MonthFactory
from countersign.reviews.tests.requests import (
    DECEMBER_DAY,
    post_bulk_verification,
    post_decision,
    post_sign_off,
    post_submission,
)

NOVEMBER = date(2026, 11, 1)
TODAY = date(2027, 1, 8)


@pytest.fixture
def month(college):
    return MonthFactory(user=college.resident)


@pytest.fixture
def entry(college):
    return EntryFactory(user=college.resident, activity_date=DECEMBER_DAY)


def get_signatures(month):
    month.refresh_from_db()
    return month.status, month.hod_name, month.guide_name


@pytest.mark.parametrize("action", ["verify", "return"])
def test_hods_last_review_completes_the_month(college, create_client, month, entry, action):
    EntryFactory(user=college.resident, activity_date=date(2027, 1, 1))

    post_decision(create_client(college.hod), entry, action, score=4, comment="Add notes")

    assert get_signatures(month) == ("done", "Dr. Kavita Shah", "")


def test_month_stays_pending_while_an_entry_awaits_review(college, create_client, month, entry):
    EntryFactory(user=college.resident, activity_date=date(2026, 12, 31))

    post_decision(create_client(college.hod), entry, "verify", score=4)

    assert get_signatures(month) == ("pending", "", "")


def test_guides_last_review_signs_nothing(college, create_client, month, entry):
    post_decision(create_client(college.guide), entry, "verify", score=4)

    assert get_signatures(month) == ("pending", "", "")


def test_bulk_verification_completes_only_months_of_its_entries(
    college, create_client, month, entry
):
    other_month = MonthFactory(user=college.unlinked_resident, month=NOVEMBER)
    other_entry = EntryFactory(user=college.unlinked_resident, activity_date=NOVEMBER)
    MonthFactory(user=college.resident, month=NOVEMBER)

    post_bulk_verification(create_client(college.hod), [entry, other_entry])

    assert set(MonthlyVerification.objects.filter(status="done")) == {month, other_month}


def test_submission_clears_the_designations_of_both_signers(college, create_client, month):
    for faculty in (college.guide, college.hod):
        post_sign_off(create_client(faculty), month)

    post_submission(create_client(college.resident), DECEMBER_DAY)

    month.refresh_from_db()
    assert (month.hod_designation, month.guide_designation) == ("", "")


def test_hod_signs_off_months_of_several_residents(college, create_client, month):
    other_month = MonthFactory(user=college.unlinked_resident)

    response = post_sign_off(create_client(college.hod), month, other_month)

    assert response.data == {"signed_off_count": 2, "unreviewed_months": []}
    assert get_signatures(month) == get_signatures(other_month) == ("done", "Dr. Kavita Shah", "")


def test_sign_off_of_several_months_sends_the_resident_one_alert(college, create_client, month):
    post_sign_off(
        create_client(college.hod), month, MonthFactory(user=college.resident, month=NOVEMBER)
    )

    alert = college.resident.notifications.get()
    assert alert.body == "Dr. Kavita Shah verified your logbook for 2 months."


@pytest.mark.parametrize("account", ["hod", "guide"])
def test_month_with_a_submitted_entry_is_reported_and_not_signed(
    college, create_client, month, entry, account
):
    response = post_sign_off(create_client(getattr(college, account)), month)

    assert [item["id"] for item in response.data["unreviewed_months"]] == [str(month.id)]
    assert get_signatures(month) == ("pending", "", "")


def test_guides_sign_off_leaves_the_status_pending(college, create_client, month):
    post_sign_off(create_client(college.guide), month)

    assert get_signatures(month) == ("pending", "", "Dr. Anil Rao")


def test_guide_can_sign_after_the_hod(college, create_client, month):
    post_sign_off(create_client(college.hod), month)
    post_sign_off(create_client(college.guide), month)

    assert get_signatures(month) == ("done", "Dr. Kavita Shah", "Dr. Anil Rao")


def test_hod_who_is_the_guide_gives_both_signatures(college, create_client, month):
    ResidentProfile.objects.filter(pk=college.resident.id).update(guide=college.hod)

    post_sign_off(create_client(college.hod), month)

    assert get_signatures(month) == ("done", "Dr. Kavita Shah", "Dr. Kavita Shah")


def test_repeated_sign_off_adds_no_history_or_alert(college, create_client, month):
    post_sign_off(create_client(college.hod), month)
    post_sign_off(create_client(college.hod), month)

    assert (month.events.count(), college.resident.notifications.count()) == (1, 1)


@pytest.mark.parametrize(
    "account", ["resident", "co_guide", "unlinked_guide", "other_department_hod", "admin"]
)
def test_only_guide_and_hod_sign_off(college, create_client, month, account):
    assert post_sign_off(create_client(getattr(college, account)), month).status_code == 403


def test_late_submission_moves_both_signatures_to_the_history(college, create_client, month):
    post_sign_off(create_client(college.guide), month)
    post_sign_off(create_client(college.hod), month)

    post_submission(create_client(college.resident), DECEMBER_DAY)

    assert get_signatures(month) == ("pending", "", "")
    assert [event.action for event in month.events.order_by("created_at")] == [
        "guide_signed_off",
        "verified",
        "reopened",
    ]


@pytest.mark.parametrize(
    ("values", "expected_date"),
    [({"status": "done"}, TODAY), ({"pending_since": None}, TODAY), ({}, date(2027, 1, 1))],
)
def test_submission_restarts_only_a_stopped_overdue_period(
    college, create_client, values, expected_date
):
    month = MonthFactory(user=college.resident, **values)

    post_submission(create_client(college.resident), DECEMBER_DAY)

    month.refresh_from_db()
    assert month.pending_since == expected_date


def test_reopening_an_entry_reopens_its_month(college, create_client):
    month = MonthFactory(user=college.resident, status="done")
    entry = EntryFactory(user=college.resident, activity_date=DECEMBER_DAY, status="verified")

    post_decision(create_client(college.hod), entry, "reopen", reason="Wrong role")

    assert (get_signatures(month), month.pending_since) == (("pending", "", ""), TODAY)


@pytest.mark.usefixtures("month")
def test_resident_is_told_of_a_month_that_a_return_completes(college, create_client, entry):
    post_decision(create_client(college.hod), entry, "return", comment="Add notes")

    kinds = college.resident.notifications.values_list("kind", flat=True)
    assert sorted(kinds) == ["entry_returned", "month_verified"]
