"""Alerts to residents. They name an entry by type and date, because its title may be clinical."""

from collections.abc import Sequence

from countersign.accounts.models import User
from countersign.core.dates import format_date, format_month
from countersign.logbook.models import LogEntry, MonthlyVerification
from countersign.notifications.models import Notification, NotificationKind


def build_entry_alert(
    entry: LogEntry, faculty: User, *, kind: NotificationKind, title: str, verb: str
) -> Notification:
    subject = f"{entry.get_type_display().lower()} entry of {format_date(entry.activity_date)}"
    return Notification(
        user_id=entry.resident_id,
        kind=kind,
        title=title,
        body=f"{faculty.full_name} {verb} your {subject}.",
        path=f"/entries/{entry.id}",
    )


def build_verification_alert(
    entries: Sequence[LogEntry], done_months: Sequence[MonthlyVerification], faculty: User
) -> Notification:
    """Covers one resident's verified `entries` and the `done_months` that they completed."""
    alert = build_entry_alert(
        entries[0],
        faculty,
        kind=NotificationKind.ENTRY_VERIFIED,
        title="Entry verified",
        verb="verified",
    )
    if len(entries) > 1:
        alert.title = f"{len(entries):,} entries verified"
        alert.body = f"{faculty.full_name} verified {len(entries):,} of your entries."
        alert.path = "/logbook"
    if done_months:
        alert.body += f" Monthly verification is complete for {describe_months(done_months)}."
    return alert


def build_month_alert(done_months: Sequence[MonthlyVerification], hod: User) -> Notification:
    """Covers the `done_months` of one resident."""
    return Notification(
        user_id=done_months[0].resident_id,
        kind=NotificationKind.MONTH_VERIFIED,
        title="Monthly verification complete",
        body=f"{hod.full_name} verified your logbook for {describe_months(done_months)}.",
        path="/months",
    )


def describe_months(months: Sequence[MonthlyVerification]) -> str:
    return format_month(months[0].month) if len(months) == 1 else f"{len(months)} months"
