from dataclasses import dataclass
from datetime import date
from uuid import UUID

from countersign.accounts.course import iterate_begun_months
from countersign.accounts.models import ResidentProfile, User
from countersign.accounts.selectors import get_visible_resident
from countersign.appraisals.models import AppraisalStatus
from countersign.core.expressions import MonthStart
from countersign.logbook.models import MonthStatus
from countersign.postings.selectors import get_drp_progress
from countersign.reports.selectors.entry_figures import (
    FIGURE_AGGREGATES,
    EntryFigures,
    get_counted_entries,
)
from countersign.reports.selectors.faculty_dashboard import ResidentStanding, get_standings
from countersign.reports.selectors.weeks import get_course_weeks


@dataclass(frozen=True)
class MonthActivity(EntryFigures):
    month: date


@dataclass(frozen=True)
class ResidentOverview(EntryFigures):
    standing: ResidentStanding
    activity: list[MonthActivity]
    verified_month_count: int
    submitted_appraisal_count: int
    thesis_item_count: int
    drp_day_count: int


def get_resident_overview(faculty: User, resident_id: UUID) -> ResidentOverview:
    resident = get_visible_resident(faculty, resident_id)
    [standing] = get_standings(faculty, [resident], get_course_weeks([resident]))
    submitted_appraisals = resident.appraisals.filter(status=AppraisalStatus.SUBMITTED)
    activity = get_monthly_activity(resident)
    return ResidentOverview(
        standing=standing,
        activity=activity,
        verified_month_count=resident.months.filter(status=MonthStatus.DONE).count(),
        submitted_appraisal_count=submitted_appraisals.count(),
        thesis_item_count=resident.thesis_items.count(),
        drp_day_count=get_drp_progress([resident_id])[resident_id].completed_days,
        **{name: sum(getattr(month, name) for month in activity) for name in FIGURE_AGGREGATES},
    )


def get_monthly_activity(resident: ResidentProfile) -> list[MonthActivity]:
    """Returns the course's begun months and any other month with an entry, oldest first."""
    rows = get_counted_entries([resident.pk]).values(month=MonthStart("activity_date"))
    activity = {row["month"]: MonthActivity(**row) for row in rows.annotate(**FIGURE_AGGREGATES)}
    for month in iterate_begun_months(resident):
        activity.setdefault(month, MonthActivity(month))
    return [activity[month] for month in sorted(activity)]
