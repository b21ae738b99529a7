from collections.abc import Collection
from datetime import date, timedelta
from uuid import UUID

from countersign.accounts.models import ResidentProfile
from countersign.reports.selectors.weeks import (
    WEEK,
    CourseWeek,
    get_course_weeks,
)


def get_week_by_resident(
    residents: Collection[ResidentProfile], week_start: date
) -> dict[UUID, CourseWeek]:
    """Returns one week, as if it had finished, of each resident whose course includes it."""
    next_week_start = week_start + WEEK
    week_end = next_week_start - timedelta(days=1)
    weeks = get_course_weeks(residents, week_start, week_end, today=next_week_start)
    return {resident_id: week for resident_id in weeks for week in weeks[resident_id]}
