from dataclasses import dataclass
from uuid import UUID

from countersign.accounts.models import User
from countersign.accounts.selectors import get_visible_resident
from countersign.appraisals.models import Appraisal
from countersign.appraisals.quarters import Quarter
from countersign.appraisals.selectors import ResidentQuarter, get_resident_quarters
from countersign.core.errors import AccessDeniedError
from countersign.reports.selectors.entry_figures import (
    FIGURE_AGGREGATES,
    EntryFigures,
    get_counted_entries,
)
from countersign.reports.selectors.weeks import CourseWeek, get_missing_weeks_between


@dataclass(frozen=True)
class QuarterDetail(EntryFigures):
    resident_quarter: ResidentQuarter
    previous_appraisal: Appraisal | None
    missing_weeks: list[CourseWeek]


def get_quarter_detail(user: User, resident_id: UUID, quarter: Quarter) -> QuarterDetail:
    """Returns what the HOD has in view while appraising `quarter`."""
    resident = get_visible_resident(user, resident_id)
    rows = {row.quarter: row for row in get_resident_quarters(user, resident)}
    if quarter not in rows:
        raise AccessDeniedError
    earlier_appraisals = (
        row.appraisal for row in rows.values() if row.quarter < quarter and row.is_submitted
    )
    entries = get_counted_entries([resident.pk]).filter(
        activity_date__range=(quarter.start_date, quarter.end_date)
    )
    return QuarterDetail(
        resident_quarter=rows[quarter],
        previous_appraisal=next(earlier_appraisals, None),
        missing_weeks=get_missing_weeks_between(resident, quarter.start_date, quarter.end_date),
        **entries.aggregate(**FIGURE_AGGREGATES),
    )
