"""The HOD's verification and the guide's sign-off of months."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Q, prefetch_related_objects
from django.utils import timezone

from countersign.accounts.models import User, UserRole
from countersign.core.dates import get_month_start
from countersign.core.errors import AccessDeniedError
from countersign.core.locks import acquire_locks
from countersign.logbook.models import (
    LogEntry,
    MonthAction,
    MonthEvent,
    MonthlyVerification,
    MonthStatus,
)
from countersign.notifications.services import send_alerts
from countersign.reviews.selectors.months import build_unreviewed_filter
from countersign.reviews.selectors.queue import build_decidable_filter
from countersign.reviews.services.alerts import build_month_alert
from countersign.reviews.services.grouping import group_by_resident

MONTHS = MonthlyVerification.objects.select_related("resident").annotate(
    is_unreviewed=build_unreviewed_filter()
)


@dataclass(frozen=True)
class SignOffResult:
    signed_off_count: int
    unreviewed_months: Sequence[MonthlyVerification]


def sign_off_months(faculty: User, month_ids: Collection[UUID]) -> SignOffResult:
    """Signs each month that has no submitted entry, and reports the rest. A retry is harmless."""
    is_selected = build_decidable_filter(faculty) & Q(id__any=month_ids)
    resident_ids = MonthlyVerification.objects.filter(is_selected).values_list(
        "resident_id", flat=True
    )
    if len(resident_ids) != len(set(month_ids)):
        raise AccessDeniedError
    acquire_locks(resident_ids)

    months = list(MONTHS.filter(is_selected))
    reviewed_months = [month for month in months if not month.is_unreviewed]
    unreviewed_months = [month for month in months if month.is_unreviewed]
    record_guide_sign_offs(faculty, reviewed_months)
    if faculty.role == UserRole.HOD:
        done_months = group_by_resident(mark_months_done(faculty, reviewed_months))
        send_alerts([build_month_alert(months, faculty) for months in done_months.values()])
    prefetch_related_objects(unreviewed_months, "resident__user")
    return SignOffResult(len(reviewed_months), unreviewed_months)


def complete_reviewed_months(faculty: User, entries: list[LogEntry]) -> list[MonthlyVerification]:
    """
    Marks done the months in which the HOD's decision on `entries` left nothing to review.

    Returns those months. The caller holds the residents' locks.
    """
    if faculty.role != UserRole.HOD:
        return []
    keys = {(entry.resident_id, get_month_start(entry.activity_date)) for entry in entries}
    candidates = MONTHS.filter(
        resident_id__any={resident_id for resident_id, _ in keys},
        month__in={month for _, month in keys},
    )
    months = [
        month
        for month in candidates
        if (month.resident_id, month.month) in keys and not month.is_unreviewed
    ]
    record_guide_sign_offs(faculty, months)
    return mark_months_done(faculty, months)


def mark_months_done(hod: User, months: Sequence[MonthlyVerification]) -> list[MonthlyVerification]:
    """Returns those of `months` that were pending."""
    pending_months = [month for month in months if month.status == MonthStatus.PENDING]
    if not pending_months:
        return []
    MonthlyVerification.objects.filter(id__any=[month.id for month in pending_months]).update(
        status=MonthStatus.DONE,
        done_at=timezone.now(),
        hod=hod,
        hod_name=hod.full_name,
        hod_designation=hod.designation,
    )
    record_month_events(hod, pending_months, MonthAction.VERIFIED)
    return pending_months


def record_guide_sign_offs(faculty: User, months: Sequence[MonthlyVerification]) -> None:
    """Signs the unsigned `months` of the residents whose guide is `faculty`, who may be the HOD."""
    unsigned_months = [
        month
        for month in months
        if month.resident.guide_id == faculty.id and month.guide_signed_off_at is None
    ]
    if not unsigned_months:
        return
    MonthlyVerification.objects.filter(id__any=[month.id for month in unsigned_months]).update(
        guide_signed_off_at=timezone.now(),
        guide_name=faculty.full_name,
        guide_designation=faculty.designation,
    )
    record_month_events(faculty, unsigned_months, MonthAction.GUIDE_SIGNED_OFF)


def record_month_events(
    faculty: User, months: Sequence[MonthlyVerification], action: MonthAction
) -> None:
    MonthEvent.objects.bulk_create(
        MonthEvent(
            verification_id=month.id,
            resident_id=month.resident_id,
            action=action,
            actor_id=faculty.id,
            actor_name=faculty.full_name,
        )
        for month in months
    )
