from typing import Any
from uuid import UUID

from django.db.models import (
    Count,
    DateField,
    Exists,
    Func,
    OuterRef,
    Q,
    QuerySet,
    Subquery,
)

from countersign.accounts.models import User, UserRole
from countersign.accounts.selectors import (
    RESIDENT_NAME_ANNOTATION,
    add_resident_names,
    get_visible_resident,
    get_visible_resident_ids,
)
from countersign.core.expressions import build_row_count
from countersign.logbook.models import EntryStatus, LogEntry, MonthlyVerification, MonthStatus
from countersign.logbook.selectors.months import build_overdue_filter, get_next_verification_date


class NextMonth(Func):
    # Under a policy, the planner uses this value as an index bound only if it is a subquery.
    template = "(SELECT (%(expressions)s + interval '1 month')::date)"
    output_field = DateField()


def get_outer_month_entries(status: EntryStatus) -> QuerySet[LogEntry]:
    """Returns a subquery of the entries in the outer query's month. A date range uses the index."""
    return LogEntry.objects.filter(
        resident_id=OuterRef("resident_id"),
        activity_date__gte=OuterRef("month"),
        activity_date__lt=NextMonth(OuterRef("month")),
        status=status,
        withdrawn_at=None,
    )


# Unlike a join, a subquery costs nothing while the pagination orders by month alone.
SORT_NAME = Subquery(User.objects.filter(id=OuterRef("resident_id")).values("full_name"))
COUNTED_MONTHS = MonthlyVerification.objects.annotate(
    **RESIDENT_NAME_ANNOTATION,
    submitted_count=build_row_count(get_outer_month_entries(EntryStatus.SUBMITTED)),
    returned_count=build_row_count(get_outer_month_entries(EntryStatus.RETURNED)),
    verified_count=build_row_count(get_outer_month_entries(EntryStatus.VERIFIED)),
)


def build_unreviewed_filter() -> Exists:
    return Exists(get_outer_month_entries(EntryStatus.SUBMITTED))


def build_unsigned_filter(user: User) -> Q:
    """Matches the months that lack a signature which `user` can give."""
    lacks_guide_sign_off = Q(resident__in=user.guided_residents.all(), guide_signed_off_at=None)
    if user.role == UserRole.HOD:
        return lacks_guide_sign_off | Q(status=MonthStatus.PENDING)
    return lacks_guide_sign_off


def get_visible_months(user: User, resident_id: UUID | None) -> QuerySet[MonthlyVerification]:
    resident_ids = get_visible_resident_ids(user, resident_id)
    return MonthlyVerification.objects.filter(resident_id__any=resident_ids)


def search_months(
    user: User,
    resident_id: UUID | None = None,
    needs_my_sign_off: bool | None = None,
    **filters: Any,
) -> QuerySet[MonthlyVerification]:
    """Returns months, newest first."""
    months = get_visible_months(user, resident_id).filter(**filters)
    if needs_my_sign_off is not None:
        is_unsigned = build_unsigned_filter(user)
        months = months.filter(is_unsigned if needs_my_sign_off else ~is_unsigned)
    return months.alias(resident_name=SORT_NAME).order_by("-month", "resident_name", "id")


def get_annotated_months(user: User) -> QuerySet[MonthlyVerification]:
    """Returns unfiltered months with the annotations that MonthSerializer reads."""
    return COUNTED_MONTHS.annotate(
        is_overdue=build_overdue_filter(), needs_my_sign_off=build_unsigned_filter(user)
    )


def summarize_months(user: User, resident_id: UUID | None = None) -> dict[str, Any]:
    """Counts months by calendar month and by resident."""
    months = get_visible_months(user, resident_id)
    counts = {
        "total_count": Count("id"),
        "done_count": Count("id", filter=Q(status=MonthStatus.DONE)),
        "overdue_count": Count("id", filter=build_overdue_filter()),
        "unsigned_count": Count("id", filter=build_unsigned_filter(user)),
    }
    next_verification_date = None
    if resident_id or user.role == UserRole.RESIDENT:
        next_verification_date = get_next_verification_date(get_visible_resident(user, resident_id))
    return {
        "months": months.values("month").annotate(**counts).order_by("-month"),
        "residents": add_resident_names(months.values("resident_id").annotate(**counts)),
        "next_verification_date": next_verification_date,
    }
