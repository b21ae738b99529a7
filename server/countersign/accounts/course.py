from datetime import date

from dateutil.relativedelta import relativedelta

from countersign.accounts.models import AccountStatus, ResidentProfile
from countersign.core.dates import format_date, get_today
from countersign.core.errors import RuleError
from countersign.curriculum.models import Specialty


def get_default_course_end_date(admission_date: date, specialty: Specialty) -> date:
    return admission_date + relativedelta(years=specialty.course_years, days=-1)


def get_course_year(resident: ResidentProfile) -> int:
    """Returns the year of the course that `resident` is in, from 1 to `course_years`."""
    elapsed_years = relativedelta(get_today(), resident.admission_date).years
    return min(max(elapsed_years, 0) + 1, resident.specialty.course_years)


def is_enrolled(resident: ResidentProfile) -> bool:
    """Returns whether `resident` has an active account and a course that has not ended."""
    return resident.user.status == AccountStatus.ACTIVE and get_today() <= resident.course_end_date


def check_not_before_admission(resident: ResidentProfile, day: date, *, field: str) -> None:
    if day < resident.admission_date:
        admission = format_date(resident.admission_date)
        raise RuleError(f"The date can’t be before your admission on {admission}.", field=field)
