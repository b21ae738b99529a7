from django.db import models

from countersign.accounts.models.users import User, UserRole
from countersign.core.limits import MAX_TITLE_LENGTH
from countersign.core.models import BaseModel, TimestampedModel
from countersign.curriculum.models import Specialty

FIRST_BATCH_YEAR = 2023


class ResidentProfile(TimestampedModel):
    """A resident's course. The primary key is the user's id, so every `resident_id` is too."""

    user = models.OneToOneField(
        User, models.CASCADE, primary_key=True, related_name="resident_profile"
    )
    specialty = models.ForeignKey(Specialty, models.PROTECT, related_name="residents")
    batch_year = models.PositiveSmallIntegerField()
    admission_date = models.DateField()
    course_end_date = models.DateField()
    registration_no = models.CharField(max_length=MAX_TITLE_LENGTH)
    guide = models.ForeignKey(User, models.PROTECT, null=True, related_name="guided_residents")

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=models.Q(batch_year__gte=FIRST_BATCH_YEAR), name="batch_year_is_covered"
            ),
            models.CheckConstraint(
                condition=models.Q(course_end_date__gt=models.F("admission_date")),
                name="course_ends_after_admission",
            ),
        ]


class CoGuideLink(BaseModel):
    resident = models.ForeignKey(
        ResidentProfile, models.CASCADE, related_name="co_guide_links", db_index=False
    )
    faculty = models.ForeignKey(User, models.CASCADE, related_name="co_guide_links")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["resident", "faculty"], name="co_guide_is_unique")
        ]


# `Supervision.can_decide` as a query expression.
CAN_DECIDE = models.ExpressionWrapper(
    models.Q(is_guide=True) | models.Q(is_hod=True), models.BooleanField()
)


class Supervision(models.Model):
    """
    A database view with one row per active faculty member and resident whom they may read.

    Policies, querysets and jobs all take access from it. A co-guide's row has neither flag.
    """

    pk = models.CompositePrimaryKey("faculty_id", "resident_id")
    faculty = models.ForeignKey(User, models.DO_NOTHING, related_name="supervisions")
    resident = models.ForeignKey(ResidentProfile, models.DO_NOTHING, related_name="supervisions")
    is_guide = models.BooleanField()
    is_hod = models.BooleanField()

    class Meta:
        managed = False

    @property
    def can_decide(self) -> bool:
        return self.is_guide or self.is_hod

    @property
    def role_label(self) -> str:
        if self.is_hod:
            return UserRole.HOD.label
        return "Guide" if self.is_guide else "Co-guide"
