from collections.abc import Iterator
from datetime import date

from dateutil.relativedelta import relativedelta

from countersign.accounts.models import AccountStatus, ResidentProfile
from countersign.core.dates import (
    format_date,
    get_month_start,
    get_next_month_start,
    get_today,
    get_training_year,
)
from countersign.core.errors import RuleError
from countersign.curriculum.models import Specialty


def get_default_course_end_date(admission_date: date, specialty: Specialty) -> date:
    return admission_date + relativedelta(years=specialty.course_years, days=-1)


def get_course_year(resident: ResidentProfile) -> int:
    return calculate_course_year(
        resident.admission_date, resident.specialty.course_years, get_today()
    )


def calculate_course_year(admission_date: date, course_years: int, day: date) -> int:
    """Returns the year of a course on `day`, from 1 to `course_years`."""
    return min(get_training_year(admission_date, day), course_years)


def iterate_begun_months(resident: ResidentProfile) -> Iterator[date]:
    """Yields the first day of each month of the course, up to the current month."""
    month = get_month_start(resident.admission_date)
    last_day = min(get_today(), resident.course_end_date)
    while month <= last_day:
        yield month
        month = get_next_month_start(month)


def is_enrolled(resident: ResidentProfile) -> bool:
    """Returns whether `resident` has an active account and a course that has not ended."""
    return resident.user.status == AccountStatus.ACTIVE and get_today() <= resident.course_end_date


def check_not_before_admission(resident: ResidentProfile, day: date, *, field: str) -> None:
    if day < resident.admission_date:
        admission = format_date(resident.admission_date)
        raise RuleError(f"The date can’t be before your admission on {admission}.", field=field)
