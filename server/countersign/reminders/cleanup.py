from datetime import timedelta

from django.utils import timezone
from rest_framework_simplejwt.tokens import RefreshToken

from countersign.accounts.models import OneTimeCode, Registration, Session
from countersign.accounts.services.codes import CODE_LIFETIME
from countersign.core.models import AppliedMutation, BaseModel
from countersign.logbook.models import LogEntry
from countersign.notifications.models import OutgoingEmail, StoredPushMessage
from countersign.reminders.models import ReminderRun
from countersign.thesis.models import ThesisVersion

RETENTION_PERIODS: dict[type[BaseModel], timedelta] = {
    OneTimeCode: CODE_LIFETIME,
    Registration: timedelta(days=7),
    StoredPushMessage: timedelta(days=7),
    OutgoingEmail: timedelta(days=30),
    Session: RefreshToken.lifetime,
    AppliedMutation: timedelta(days=90),
    ReminderRun: timedelta(days=90),
}


def delete_expired_rows() -> None:
    for model, retention_period in RETENTION_PERIODS.items():
        model.objects.filter(created_at__lt=timezone.now() - retention_period).delete()


def is_file_referenced(path: str) -> bool:
    """Must check every column that holds a path from `store_upload`."""
    return (
        ThesisVersion.objects.filter(file_path=path).exists()
        or LogEntry.objects.filter(attachment_path=path).exists()
    )
