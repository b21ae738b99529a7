from collections.abc import Collection
from datetime import date
from uuid import UUID

from countersign.accounts.models import ResidentProfile
from countersign.reports.selectors.weeks import CourseWeek, get_course_weeks


def get_week_by_resident(
    residents: Collection[ResidentProfile], week_start: date
) -> dict[UUID, CourseWeek]:
    """Omits the residents whose course does not include the week."""
    return {
        resident_id: week
        for resident_id, weeks in get_course_weeks(residents).items()
        for week in weeks
        if week.week_start == week_start
    }
