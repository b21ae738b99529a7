from django.conf import settings
from django.db import models
from django.utils import timezone

from countersign.core.limits import MAX_TITLE_LENGTH
from countersign.core.models import BaseModel

MAX_TOKEN_LENGTH = 500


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
    reminder_date = models.DateField(null=True, help_text="The day of sending. Null for an alert.")

    class Meta:
        indexes = [
            models.Index(fields=["user", "created_at", "id"], name="notification_inbox"),
            models.Index(
                fields=["user"], condition=models.Q(read=False), name="notification_unread"
            ),
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["reminder_date", "user", "kind"],
                condition=models.Q(reminder_date__isnull=False),
                name="one_reminder_per_day",
            )
        ]


class OutgoingEmail(BaseModel):
    """An email that is not yet delivered to the mail server."""

    recipient = models.EmailField()
    subject = models.TextField()
    body = models.TextField()
    reminder_kind = models.CharField(max_length=40, choices=NotificationKind, null=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now, db_index=True)


class DevicePlatform(models.TextChoices):
    ANDROID = "android"
    IOS = "ios"
    WEB = "web"


class DeviceToken(BaseModel):
    """A device that receives push messages. It is deleted with its session, however that ends."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="devices")
    session = models.OneToOneField("accounts.Session", models.CASCADE, related_name="device")
    token = models.CharField(max_length=MAX_TOKEN_LENGTH, unique=True)
    platform = models.CharField(max_length=20, choices=DevicePlatform)


class StoredPushMessage(BaseModel):
    """A push message that its device has not yet acknowledged."""

    # With a constraint, a message stored during a sign-out would make one of the two fail.
    device = models.ForeignKey(
        DeviceToken, models.CASCADE, related_name="messages", db_constraint=False
    )
    notification = models.ForeignKey(Notification, models.CASCADE, related_name="push_messages")
