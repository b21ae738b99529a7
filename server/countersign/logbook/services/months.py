from countersign.accounts.models import User
from countersign.core.dates import get_month_start, get_today
from countersign.logbook.models import (
    LogEntry,
    MonthAction,
    MonthEvent,
    MonthlyVerification,
    MonthStatus,
)


def reopen_month(entry: LogEntry, actor: User) -> None:
    """Clears the sign-offs of the month of `entry`. The caller holds the resident's lock."""
    verification = MonthlyVerification.objects.filter(
        resident_id=entry.resident_id, month=get_month_start(entry.activity_date)
    ).first()
    if verification is None:
        return
    if verification.done_at or verification.guide_signed_off_at:
        MonthEvent.objects.create(
            verification=verification,
            resident_id=entry.resident_id,
            action=MonthAction.REOPENED,
            actor=actor,
            actor_name=actor.full_name,
        )
    if verification.status == MonthStatus.DONE or verification.pending_since is None:
        verification.pending_since = get_today()
    verification.status = MonthStatus.PENDING
    verification.done_at = None
    verification.hod = None
    verification.hod_name = verification.hod_designation = ""
    verification.guide_signed_off_at = None
    verification.guide_name = verification.guide_designation = ""
    verification.save()
