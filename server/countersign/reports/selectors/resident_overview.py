from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db.models import OuterRef, Q

from countersign.accounts.course import iterate_begun_months
from countersign.accounts.models import ResidentProfile, User
from countersign.accounts.selectors import get_visible_resident_ids
from countersign.appraisals.models import Appraisal, AppraisalStatus
from countersign.core.expressions import MonthStart, build_row_count
from countersign.logbook.models import MonthlyVerification, MonthStatus
from countersign.postings.selectors import get_drp_progress
from countersign.reports.selectors.entry_figures import (
    COUNTED_ENTRIES,
    FIGURE_AGGREGATES,
    EntryFigures,
)
from countersign.reports.selectors.faculty_dashboard import ResidentStanding, get_standings
from countersign.reports.selectors.weeks import get_course_weeks
from countersign.reviews.selectors.queue import get_queue_entries
from countersign.thesis.models import ThesisItem

MONTHLY_FIGURES = COUNTED_ENTRIES.values(month=MonthStart("activity_date")).annotate(
    **FIGURE_AGGREGATES
)
IS_OUTER_RESIDENT = Q(resident_id=OuterRef("pk"))
COUNTED_RESIDENTS = ResidentProfile.objects.select_related("user", "specialty", "guide").annotate(
    verified_month_count=build_row_count(
        MonthlyVerification.objects.filter(IS_OUTER_RESIDENT, status=MonthStatus.DONE)
    ),
    submitted_appraisal_count=build_row_count(
        Appraisal.objects.filter(IS_OUTER_RESIDENT, status=AppraisalStatus.SUBMITTED)
    ),
    thesis_item_count=build_row_count(ThesisItem.objects.filter(IS_OUTER_RESIDENT)),
)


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
    resident = COUNTED_RESIDENTS.get(pk__any=get_visible_resident_ids(faculty, resident_id))
    queue_entries = get_queue_entries(faculty, resident_id)
    [standing] = get_standings(faculty, [resident], get_course_weeks([resident]), queue_entries)
    activity = get_monthly_activity(resident)
    return ResidentOverview(
        standing=standing,
        activity=activity,
        verified_month_count=resident.verified_month_count,
        submitted_appraisal_count=resident.submitted_appraisal_count,
        thesis_item_count=resident.thesis_item_count,
        drp_day_count=get_drp_progress([resident_id])[resident_id].completed_days,
        **{name: sum(getattr(month, name) for month in activity) for name in FIGURE_AGGREGATES},
    )


def get_monthly_activity(resident: ResidentProfile) -> list[MonthActivity]:
    """Returns the course's begun months and any other month with an entry, oldest first."""
    rows = MONTHLY_FIGURES.filter(resident_id=resident.pk)
    activity = {row["month"]: MonthActivity(**row) for row in rows}
    for month in iterate_begun_months(resident):
        activity.setdefault(month, MonthActivity(month))
    return [activity[month] for month in sorted(activity)]
