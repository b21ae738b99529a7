from collections import Counter
from dataclasses import dataclass
from itertools import chain
from uuid import UUID

from django.db.models import QuerySet

from countersign.accounts.models import ResidentProfile, User, UserRole
from countersign.accounts.selectors import get_supervised_residents, get_visible_resident_ids
from countersign.appraisals.due import (
    find_due_quarters,
    get_latest_due_quarter,
    get_submitted_quarters,
)
from countersign.appraisals.models import Appraisal, AppraisalStatus
from countersign.appraisals.quarters import Quarter, get_quarter, iterate_quarters
from countersign.core.dates import get_today


@dataclass(frozen=True)
class ResidentQuarter:
    """One quarter of a resident's course, with its appraisal if the user may read one."""

    resident: ResidentProfile
    quarter: Quarter
    appraisal: Appraisal | None
    is_due: bool

    @property
    def is_submitted(self) -> bool:
        return self.appraisal is not None and self.appraisal.status == AppraisalStatus.SUBMITTED


@dataclass(frozen=True)
class QuarterOption:
    quarter: Quarter
    due_count: int


@dataclass(frozen=True)
class QuarterAppraisals:
    quarter: Quarter
    options: list[QuarterOption]
    results: list[ResidentQuarter]


def get_visible_appraisals(user: User, resident_id: UUID | None = None) -> QuerySet[Appraisal]:
    """Returns the appraisals that `user` may read, latest quarter first."""
    appraisals = Appraisal.objects.filter(
        resident_id__any=get_visible_resident_ids(user, resident_id)
    )
    if user.role != UserRole.HOD:
        appraisals = appraisals.filter(status=AppraisalStatus.SUBMITTED)
    return appraisals.order_by("-year", "-quarter", "id")


def get_begun_quarters(resident: ResidentProfile) -> list[Quarter]:
    """Returns the quarters with at least one elapsed day of the course, oldest first."""
    last_day = min(get_today(), resident.course_end_date)
    if last_day < resident.admission_date:
        return []
    return list(iterate_quarters(get_quarter(resident.admission_date), get_quarter(last_day)))


def get_listed_quarters(
    residents: list[ResidentProfile], submitted_quarters: dict[UUID, set[Quarter]]
) -> dict[UUID, set[Quarter]]:
    """
    Returns the begun quarters of each of `residents`.

    A submitted appraisal stays listed after a change of the course's dates excludes its quarter.
    """
    return {
        resident.pk: submitted_quarters[resident.pk].union(get_begun_quarters(resident))
        for resident in residents
    }


def get_resident_quarters(user: User, resident: ResidentProfile) -> list[ResidentQuarter]:
    """Returns the listed quarters of `resident`, latest first."""
    appraisals = {row.period: row for row in get_visible_appraisals(user, resident.pk)}
    submitted_quarters = get_submitted_quarters([resident])
    due_quarters = find_due_quarters([resident], submitted_quarters)[resident.pk]
    listed_quarters = get_listed_quarters([resident], submitted_quarters)[resident.pk]
    return [
        ResidentQuarter(resident, quarter, appraisals.get(quarter), is_due=quarter in due_quarters)
        for quarter in sorted(listed_quarters, reverse=True)
    ]


def get_quarter_appraisals(faculty: User, quarter: Quarter | None) -> QuarterAppraisals:
    """Returns the residents of `quarter` by name: those due first, those submitted last."""
    residents = get_supervised_residents(faculty)
    submitted_quarters = get_submitted_quarters(residents)
    listed_quarters = get_listed_quarters(residents, submitted_quarters)
    due_quarters = find_due_quarters(residents, submitted_quarters)
    options = sorted(set(chain(*listed_quarters.values())), reverse=True)
    due_counts = Counter(
        option
        for resident_id, due in due_quarters.items()
        for option in listed_quarters[resident_id].intersection(due)
    )
    quarter = quarter or choose_default_quarter(options, list(due_counts))

    appraisals = get_visible_appraisals(faculty).filter(year=quarter.year, quarter=quarter.number)
    appraisals_by_resident = {appraisal.resident_id: appraisal for appraisal in appraisals}
    rows = [
        ResidentQuarter(
            resident=resident,
            quarter=quarter,
            appraisal=appraisals_by_resident.get(resident.pk),
            is_due=quarter in due_quarters[resident.pk],
        )
        for resident in residents
        if quarter in listed_quarters[resident.pk]
    ]
    return QuarterAppraisals(
        quarter=quarter,
        options=[QuarterOption(option, due_counts[option]) for option in options],
        results=sorted(rows, key=lambda row: (not row.is_due, row.is_submitted)),
    )


def choose_default_quarter(quarters: list[Quarter], due_quarters: list[Quarter]) -> Quarter:
    """Prefers the latest of `due_quarters`, then the latest of `quarters` that has fallen due."""
    latest_due_quarter = get_latest_due_quarter()
    elapsed_quarters = [quarter for quarter in quarters if quarter <= latest_due_quarter]
    return max(due_quarters or elapsed_quarters or quarters, default=latest_due_quarter)
