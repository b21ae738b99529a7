from django.db import models

from countersign.accounts.models import ResidentProfile, User
from countersign.core.limits import MAX_TITLE_LENGTH
from countersign.core.models import BaseModel


class MonthStatus(models.TextChoices):
    PENDING = "pending"
    DONE = "done"


class MonthlyVerification(BaseModel):
    """The HOD's verification and the guide's sign-off of one finished month of a resident."""

    resident = models.ForeignKey(
        ResidentProfile, models.PROTECT, related_name="months", db_index=False
    )
    month = models.DateField(help_text="The first day of the month.")
    status = models.CharField(max_length=20, choices=MonthStatus, default=MonthStatus.PENDING)
    pending_since = models.DateField(null=True)

    done_at = models.DateTimeField(null=True)
    hod = models.ForeignKey(User, models.PROTECT, null=True, related_name="+")
    hod_name = models.CharField(max_length=MAX_TITLE_LENGTH, blank=True)
    hod_designation = models.CharField(
        max_length=MAX_TITLE_LENGTH, blank=True, default="", db_default=""
    )

    guide_signed_off_at = models.DateTimeField(null=True)
    guide_name = models.CharField(max_length=MAX_TITLE_LENGTH, blank=True)
    guide_designation = models.CharField(
        max_length=MAX_TITLE_LENGTH, blank=True, default="", db_default=""
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["resident", "month"], name="month_is_unique"),
            models.CheckConstraint(condition=models.Q(month__day=1), name="month_is_first_day"),
        ]


class MonthAction(models.TextChoices):
    VERIFIED = "verified"
    GUIDE_SIGNED_OFF = "guide_signed_off"
    REOPENED = "reopened"


class MonthEvent(BaseModel):
    """A sign-off of a month, or the clearing of its sign-offs. The table is append-only."""

    verification = models.ForeignKey(MonthlyVerification, models.PROTECT, related_name="events")
    resident = models.ForeignKey(ResidentProfile, models.PROTECT, related_name="+")
    action = models.CharField(max_length=20, choices=MonthAction)
    actor = models.ForeignKey(User, models.PROTECT, related_name="+")
    actor_name = models.CharField(max_length=MAX_TITLE_LENGTH)
