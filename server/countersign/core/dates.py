"""Calendar rules. Every date is a date in India (`settings.TIME_ZONE`)."""

from datetime import date, timedelta

from dateutil.relativedelta import relativedelta
from django.utils import timezone


def get_today() -> date:
    return timezone.localdate()


def get_week_start(day: date) -> date:
    """Returns the Monday of the week that contains `day`."""
    return day - timedelta(days=day.weekday())


def get_month_start(day: date) -> date:
    return day.replace(day=1)


def get_month_end(day: date) -> date:
    return day + relativedelta(day=31)


def format_date(day: date) -> str:
    """Formats `day` for users, as in "8 Jan 2027"."""
    return f"{day.day} {day:%b %Y}"


def format_month(day: date) -> str:
    """Formats the month of `day` for users, as in "January 2027"."""
    return f"{day:%B %Y}"
