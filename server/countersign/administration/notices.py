"""Tells people about a change to their account or links, in the inbox and by email."""

from collections.abc import Iterable, Sequence
from datetime import date
from typing import NamedTuple

from django.conf import settings

from countersign.accounts.models import AccountStatus, User
from countersign.notifications.models import Notification, NotificationKind, OutgoingEmail
from countersign.notifications.services import queue_emails, send_alerts


class Notice(NamedTuple):
    users: Iterable[User]
    title: str
    body: str
    path: str = "/"
    reminder_date: date | None = None


def send_notices(*notices: Notice) -> None:
    alerts, emails = [], []
    for users, title, body, path, reminder_date in notices:
        for user in users:
            if user.status == AccountStatus.DISABLED:
                continue
            alerts.append(
                Notification(
                    user=user,
                    kind=NotificationKind.ACCOUNT,
                    title=title,
                    body=body,
                    path=path,
                    reminder_date=reminder_date,
                )
            )
            text = f"Dear {user.full_name},\n\n{body}\n\n{settings.APP_URL}{path}"
            emails.append(OutgoingEmail(recipient=user.email, subject=title, body=text))
    send_alerts(alerts)
    queue_emails(emails)


def join_names(users: Sequence[User]) -> str:
    """Lists at least one of `users` in alphabetical order, as in "A, B and C"."""
    *leading_names, last_name = sorted(user.full_name for user in users)
    return f"{', '.join(leading_names)} and {last_name}" if leading_names else last_name
