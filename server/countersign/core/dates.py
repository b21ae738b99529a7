"""Calendar rules. Every date is a date in India (`settings.TIME_ZONE`)."""

from datetime import date, timedelta

from django.utils import timezone


def get_today() -> date:
    return timezone.localdate(timezone=timezone.get_default_timezone())


def get_week_start(day: date) -> date:
    """Returns the Monday of the week that contains `day`."""
    return day - timedelta(days=day.weekday())


def get_month_start(day: date) -> date:
    return day.replace(day=1)


def get_month_end(day: date) -> date:
    return get_next_month_start(day) - timedelta(days=1)


def get_next_month_start(day: date) -> date:
    return get_month_start(get_month_start(day) + timedelta(days=31))


def count_days(start_date: date, end_date: date) -> int:
    """Counts both `start_date` and `end_date`."""
    return (end_date - start_date).days + 1


def get_training_year(admission_date: date, day: date) -> int:
    """Counts from 1, also before admission. An anniversary of 29 February may fall on 1 March."""
    is_before_anniversary = (day.month, day.day) < (admission_date.month, admission_date.day)
    return max(day.year - admission_date.year - is_before_anniversary, 0) + 1


def format_date(day: date) -> str:
    """Formats `day` for users, as in "8 Jan 2027"."""
    return f"{day.day} {day:%b %Y}"


def format_month(day: date) -> str:
    """Formats the month of `day` for users, as in "January 2027"."""
    return f"{day:%B %Y}"
