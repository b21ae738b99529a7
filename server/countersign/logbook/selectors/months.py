"""The calendar rules of monthly verification."""

from datetime import date, timedelta

from dateutil.relativedelta import relativedelta
from django.db.models import Q, QuerySet

from countersign.accounts.models import ResidentProfile
from countersign.core.dates import get_month_start, get_today
from countersign.logbook.models import MonthlyVerification, MonthStatus

OVERDUE_AFTER_DAYS = 7


def build_overdue_filter() -> Q:
    return Q(
        status=MonthStatus.PENDING,
        pending_since__isnull=False,
        pending_since__lte=get_today() - timedelta(days=OVERDUE_AFTER_DAYS),
    )


def get_overdue_months() -> QuerySet[MonthlyVerification]:
    """Returns the overdue months of all residents. A view must filter them by resident."""
    return MonthlyVerification.objects.filter(build_overdue_filter())


def get_next_verification_date(resident: ResidentProfile) -> date | None:
    """Returns the day on which the next month of `resident` falls due, or None after the course."""
    month = get_month_start(max(get_today(), resident.admission_date))
    return month + relativedelta(months=1) if month <= resident.course_end_date else None
