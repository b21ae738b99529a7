from dataclasses import dataclass
from uuid import UUID

from countersign.accounts.models import User
from countersign.accounts.selectors import get_visible_resident_ids
from countersign.core.dates import get_month_end
from countersign.logbook.models import MonthEvent, MonthlyVerification
from countersign.reports.selectors.entry_figures import (
    FIGURE_AGGREGATES,
    EntryFigures,
    get_counted_entries,
)
from countersign.reports.selectors.weeks import CourseWeek, get_missing_weeks_between
from countersign.reviews.selectors.months import get_annotated_months


@dataclass(frozen=True)
class MonthDetail(EntryFigures):
    verification: MonthlyVerification
    guide: User | None
    missing_weeks: list[CourseWeek]
    history: list[MonthEvent]


def get_month_detail(user: User, month_id: UUID) -> MonthDetail:
    """Returns a month with its figures, which omit drafts, and the missing weeks that touch it."""
    months = get_annotated_months(user).select_related("resident__guide")
    verification = months.get(id=month_id, resident_id__any=get_visible_resident_ids(user))
    resident = verification.resident
    start_date, end_date = verification.month, get_month_end(verification.month)
    entries = get_counted_entries([resident.pk]).filter(activity_date__range=(start_date, end_date))
    return MonthDetail(
        verification=verification,
        guide=resident.guide,
        missing_weeks=get_missing_weeks_between(resident, start_date, end_date),
        history=list(verification.events.order_by("-created_at")),
        **entries.aggregate(**FIGURE_AGGREGATES),
    )
