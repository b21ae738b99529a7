from dataclasses import dataclass
from uuid import UUID

from django.db.models import Avg, Count, Q

from countersign.accounts.models import User
from countersign.core.dates import get_month_end, get_week_start
from countersign.logbook.models import (
    ACADEMIC_TYPES,
    CLINICAL_TYPES,
    EntryStatus,
    EntryType,
    MonthEvent,
    MonthlyVerification,
)
from countersign.reports.selectors.weeks import CourseWeek, get_course_weeks, get_missing_weeks
from countersign.reviews.selectors.months import get_months


@dataclass(frozen=True)
class MonthDetail:
    verification: MonthlyVerification
    guide: User | None
    missing_weeks: list[CourseWeek]
    history: list[MonthEvent]
    clinical_count: int
    academic_count: int
    teaching_count: int
    mean_score: float | None


def get_month_detail(user: User, month_id: UUID) -> MonthDetail:
    """Returns a month with its figures, which omit drafts, and the missing weeks that touch it."""
    verification = get_months(user).select_related("resident__guide").get(id=month_id)
    resident = verification.resident
    start_date, end_date = verification.month, get_month_end(verification.month)
    entries = resident.entries.filter(
        activity_date__range=(start_date, end_date), withdrawn_at=None
    )
    weeks = [
        week
        for week in get_course_weeks([resident])[resident.pk]
        if get_week_start(start_date) <= week.week_start <= end_date
    ]
    return MonthDetail(
        verification=verification,
        guide=resident.guide,
        missing_weeks=get_missing_weeks(weeks),
        history=list(verification.events.order_by("-created_at")),
        **entries.exclude(status=EntryStatus.DRAFT).aggregate(
            clinical_count=Count("id", filter=Q(type__in=CLINICAL_TYPES)),
            academic_count=Count("id", filter=Q(type__in=ACADEMIC_TYPES)),
            teaching_count=Count("id", filter=Q(type=EntryType.TEACHING)),
            mean_score=Avg("score"),
        ),
    )
