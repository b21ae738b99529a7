"""Which appraisals the HOD still has to submit."""

from collections.abc import Collection, Iterator
from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from countersign.accounts.models import AccountStatus, ResidentProfile
from countersign.appraisals.models import Appraisal, AppraisalStatus
from countersign.appraisals.quarters import Quarter, get_quarter, iterate_quarters, shift_quarter
from countersign.core.dates import get_today

# An appraisal falls due this long before the last day of its quarter.
NOTICE_PERIOD = timedelta(days=14)

SUBMITTED_QUARTERS = Appraisal.objects.filter(status=AppraisalStatus.SUBMITTED).values_list(
    "resident_id", "year", "quarter"
)


def get_latest_due_quarter() -> Quarter:
    today = get_today()
    quarter = get_quarter(today)
    return quarter if today >= quarter.end_date - NOTICE_PERIOD else shift_quarter(quarter, -1)


def get_submitted_quarters(residents: Collection[ResidentProfile]) -> dict[UUID, set[Quarter]]:
    """Returns each resident's quarters with a submitted appraisal."""
    quarters: dict[UUID, set[Quarter]] = {resident.pk: set() for resident in residents}
    for resident_id, year, number in SUBMITTED_QUARTERS.filter(resident_id__any=quarters):
        quarters[resident_id].add(Quarter(year, number))
    return quarters


def get_due_quarters(residents: Collection[ResidentProfile]) -> dict[UUID, list[Quarter]]:
    """
    Returns each resident's due quarters without a submitted appraisal, oldest first.

    It takes one query if `residents` have `user` selected.
    """
    return find_due_quarters(residents, get_submitted_quarters(residents))


def find_due_quarters(
    residents: Collection[ResidentProfile], submitted_quarters: dict[UUID, set[Quarter]]
) -> dict[UUID, list[Quarter]]:
    latest_quarter = get_latest_due_quarter()
    return {
        resident.pk: [
            quarter
            for quarter in iterate_required_quarters(resident, latest_quarter)
            if quarter not in submitted_quarters[resident.pk]
        ]
        for resident in residents
    }


def iterate_required_quarters(
    resident: ResidentProfile, latest_quarter: Quarter
) -> Iterator[Quarter]:
    """
    Yields the course's quarters since the approval of `resident`, and the one before it.

    A college that adopts the logbook in the middle of a course therefore starts with no backlog.
    """
    user = resident.user
    if user.status != AccountStatus.ACTIVE:
        return
    approval_quarter = get_quarter(timezone.localdate(user.approved_at))
    yield from iterate_quarters(
        first=max(get_quarter(resident.admission_date), shift_quarter(approval_quarter, -1)),
        last=min(get_quarter(resident.course_end_date), latest_quarter),
    )
