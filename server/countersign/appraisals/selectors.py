from collections import Counter, defaultdict
from dataclasses import dataclass
from uuid import UUID

from django.db.models import QuerySet

from countersign.accounts.models import ResidentProfile, User, UserRole
from countersign.accounts.selectors import get_supervised_residents, get_visible_resident_ids
from countersign.appraisals.due import get_due_quarters, get_latest_due_quarter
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
        resident_id__in=get_visible_resident_ids(user, resident_id)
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


def get_resident_quarters(user: User, residents: list[ResidentProfile]) -> list[ResidentQuarter]:
    """
    Returns the begun quarters of each of `residents`, latest first.

    A submitted appraisal stays listed after a change of the course's dates excludes its quarter.
    """
    appraisals: defaultdict[UUID, dict[Quarter, Appraisal]] = defaultdict(dict)
    for appraisal in get_visible_appraisals(user).filter(resident__in=residents):
        appraisals[appraisal.resident_id][appraisal.period] = appraisal
    due_quarters = get_due_quarters(residents)

    rows: list[ResidentQuarter] = []
    for resident in residents:
        appraisals_by_quarter = appraisals[resident.pk]
        quarters = set(get_begun_quarters(resident)) | {
            quarter
            for quarter, appraisal in appraisals_by_quarter.items()
            if appraisal.status == AppraisalStatus.SUBMITTED
        }
        rows.extend(
            ResidentQuarter(
                resident=resident,
                quarter=quarter,
                appraisal=appraisals_by_quarter.get(quarter),
                is_due=quarter in due_quarters[resident.pk],
            )
            for quarter in sorted(quarters, reverse=True)
        )
    return rows


def get_quarter_appraisals(faculty: User, quarter: Quarter | None) -> QuarterAppraisals:
    """Returns the residents of `quarter` by name: those due first, those submitted last."""
    rows = get_resident_quarters(faculty, get_supervised_residents(faculty))
    quarters = sorted({row.quarter for row in rows}, reverse=True)
    due_counts = Counter(row.quarter for row in rows if row.is_due)
    selected_quarter = quarter or choose_default_quarter(quarters, list(due_counts))
    return QuarterAppraisals(
        quarter=selected_quarter,
        options=[QuarterOption(option, due_counts[option]) for option in quarters],
        results=sorted(
            (row for row in rows if row.quarter == selected_quarter),
            key=lambda row: (not row.is_due, row.is_submitted),
        ),
    )


def choose_default_quarter(quarters: list[Quarter], due_quarters: list[Quarter]) -> Quarter:
    """Prefers the latest of `due_quarters`, then the latest of `quarters` that has fallen due."""
    latest_due_quarter = get_latest_due_quarter()
    elapsed_quarters = [quarter for quarter in quarters if quarter <= latest_due_quarter]
    return max(due_quarters or elapsed_quarters or quarters, default=latest_due_quarter)
