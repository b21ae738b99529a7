from django.db import models

from countersign.accounts.models.users import User, UserRole
from countersign.core.models import BaseModel


class Registration(BaseModel):
    """A sign-up whose email is not yet verified. It reserves nothing."""

    email = models.EmailField(unique=True)
    mobile = models.CharField(max_length=13)
    role = models.CharField(max_length=20, choices=UserRole)
    password_hash = models.CharField(max_length=128)


class CodePurpose(models.TextChoices):
    REGISTRATION = "registration"
    PASSWORD_RESET = "password_reset"


class OneTimeCode(BaseModel):
    email = models.EmailField()
    purpose = models.CharField(max_length=20, choices=CodePurpose)
    code_hash = models.CharField(max_length=64)
    failed_attempt_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["email", "purpose"], name="one_code_per_purpose")
        ]


class Session(BaseModel):
    """A sign-in on one device. Its tokens are valid only while this row exists."""

    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
