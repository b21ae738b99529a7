from django.conf import settings
from django.db import models
from django.utils import timezone

from countersign.core.limits import MAX_TITLE_LENGTH
from countersign.core.models import BaseModel


class NotificationKind(models.TextChoices):
    ACCOUNT = "account"
    ENTRY_VERIFIED = "entry_verified"
    ENTRY_RETURNED = "entry_returned"
    FEEDBACK = "feedback"
    THESIS = "thesis"
    MONTH_VERIFIED = "month_verified"
    APPRAISAL_SUBMITTED = "appraisal_submitted"
    MONTH_OVERDUE = "month_overdue"
    APPRAISAL_DUE = "appraisal_due"
    FACULTY_SUMMARY = "faculty_summary"
    WEEKLY_REMINDER = "weekly_reminder"


class Notification(BaseModel):
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="notifications", db_index=False
    )
    kind = models.CharField(max_length=40, choices=NotificationKind)
    title = models.TextField()
    body = models.TextField()
    path = models.CharField(max_length=MAX_TITLE_LENGTH, help_text="The app route to open.")
    read = models.BooleanField(default=False)

    class Meta:
        indexes = [models.Index(fields=["user", "created_at", "id"], name="notification_inbox")]


class OutgoingEmail(BaseModel):
    """An email that is not yet delivered to the mail server."""

    recipient = models.EmailField()
    subject = models.TextField()
    body = models.TextField()
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now, db_index=True)
