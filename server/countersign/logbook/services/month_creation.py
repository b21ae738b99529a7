"""Creates the monthly verification of each finished month of a course."""

from collections.abc import Iterable
from typing import Any

from django.conf import settings
from django.db.models import F, Q
from django.utils import timezone

from countersign.accounts.models import ResidentProfile
from countersign.core.dates import get_month_start, get_today
from countersign.core.expressions import MonthStart
from countersign.core.row_level_security import bypass_row_level_security
from countersign.core.sql import execute_statement
from countersign.logbook.models import MonthlyVerification

# One statement, because 10,000 residents have up to 360,000 months to check. ORDER BY makes
# concurrent runs wait for each other's rows in the same order, which prevents a deadlock.
INSERT_MISSING_MONTHS = """
INSERT INTO logbook_monthlyverification
    (id, resident_id, month, status, pending_since, hod_name, guide_name, created_at, updated_at)
SELECT gen_random_uuid(), profile.user_id, course.month, 'pending', {pending_since}, '', '',
       %(now)s, %(now)s
FROM accounts_residentprofile profile
JOIN accounts_user account ON account.id = profile.user_id
CROSS JOIN LATERAL (
    SELECT generate_series(
        date_trunc('month', {first_day}::timestamp),
        least(profile.course_end_date, %(current_month)s::date - 1),
        '1 month'
    )::date AS month
) course
WHERE {condition}
ORDER BY profile.user_id, course.month
ON CONFLICT DO NOTHING
"""
INSERT_COURSE_MONTHS = INSERT_MISSING_MONTHS.format(
    first_day="profile.admission_date",
    pending_since="""(
        SELECT %(today)s::date FROM logbook_logentry entry
        WHERE entry.resident_id = profile.user_id AND entry.status = 'submitted'
            AND entry.activity_date >= course.month
            AND entry.activity_date < (course.month + interval '1 month')::date
        LIMIT 1
    )""",
    condition="profile.user_id = ANY(%(resident_ids)s::uuid[])",
)
INSERT_DUE_MONTHS = INSERT_MISSING_MONTHS.format(
    first_day="""greatest(
        profile.admission_date,
        least((account.approved_at AT TIME ZONE %(time_zone)s)::date, %(current_month)s::date - 1)
    )""",
    pending_since="course.month + interval '1 month'",
    condition="""account.status = 'active' AND NOT EXISTS (
        SELECT FROM logbook_monthlyverification existing
        WHERE existing.resident_id = profile.user_id AND existing.month = course.month
    )""",
)
UNUSED_MONTHS_OUTSIDE_COURSE = MonthlyVerification.objects.filter(
    Q(month__lt=MonthStart("resident__admission_date"))
    | Q(month__gt=F("resident__course_end_date")),
    events=None,
)


def create_course_months(residents: Iterable[ResidentProfile]) -> None:
    """
    Creates the finished months of `residents` that are missing.

    A new month has a `pending_since` only if it already has a submitted entry.
    """
    resident_ids = [resident.pk for resident in residents]
    with bypass_row_level_security():
        insert_months(INSERT_COURSE_MONTHS, resident_ids=resident_ids, today=get_today())


def update_course_months(resident: ResidentProfile) -> None:
    """Follows a change of course dates. A month outside the course stays if it has a history."""
    create_course_months([resident])
    with bypass_row_level_security():
        UNUSED_MONTHS_OUTSIDE_COURSE.filter(resident_id=resident.pk).delete()


def create_due_months() -> int:
    """
    Creates last month for every active resident, and any month missed since their approval.

    Each is pending since the 1st of the month after it. Returns the number of created months.
    """
    return insert_months(INSERT_DUE_MONTHS, time_zone=settings.TIME_ZONE)


def insert_months(statement: str, **parameters: Any) -> int:
    clock = {"now": timezone.now(), "current_month": get_month_start(get_today())}
    return execute_statement(statement, {**clock, **parameters})
