from uuid import UUID

from django.contrib.auth.base_user import AbstractBaseUser
from django.db import models
from django.db.models import Q
from django.db.models.functions import Lower

from countersign.colleges.models import College, Department
from countersign.core.limits import MAX_TITLE_LENGTH
from countersign.core.models import BaseModel


class UserRole(models.TextChoices):
    RESIDENT = "resident"
    GUIDE = "guide"
    HOD = "hod", "Head of department"
    ADMIN = "admin"


FACULTY_ROLES = (UserRole.GUIDE, UserRole.HOD)


class AccountStatus(models.TextChoices):
    PENDING_LINK = "pending_link"
    ACTIVE = "active"
    DISABLED = "disabled"


class User(BaseModel, AbstractBaseUser):
    """An account with a verified or invited email. `college` is null until profile set-up."""

    email = models.EmailField(unique=True)
    mobile = models.CharField(max_length=13, blank=True)
    role = models.CharField(max_length=20, choices=UserRole)
    status = models.CharField(
        max_length=20, choices=AccountStatus, default=AccountStatus.PENDING_LINK
    )
    full_name = models.CharField(max_length=MAX_TITLE_LENGTH, blank=True)
    designation = models.CharField(max_length=MAX_TITLE_LENGTH, blank=True)
    college = models.ForeignKey(College, models.PROTECT, null=True, related_name="users")
    department = models.ForeignKey(Department, models.PROTECT, null=True, related_name="users")
    approved_at = models.DateTimeField(null=True)
    decline_reason = models.TextField(blank=True)

    # Set by `cache_decision_rights`, for the duration of a request that only reads.
    cached_decision_rights: dict[UUID, bool] | None = None

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            models.CheckConstraint(condition=Q(email=Lower("email")), name="email_is_lowercase"),
            models.UniqueConstraint(
                fields=["department"], condition=Q(role="hod"), name="department_has_one_hod"
            ),
            models.CheckConstraint(
                condition=~Q(status="active", approved_at=None), name="active_user_is_approved"
            ),
        ]
