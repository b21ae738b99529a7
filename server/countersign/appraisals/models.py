from django.db import models
from django.db.models import Q

from countersign.accounts.models import ResidentProfile, User
from countersign.appraisals.quarters import Quarter
from countersign.core.limits import MAX_SCORE, MAX_TITLE_LENGTH, MIN_SCORE
from countersign.core.models import BaseModel

SCORE_FIELDS = ("knowledge", "skills", "attitude", "communication", "aetcom_score")


class AppraisalStatus(models.TextChoices):
    DRAFT = "draft"
    SUBMITTED = "submitted"


class Appraisal(BaseModel):
    resident = models.ForeignKey(
        ResidentProfile, models.PROTECT, related_name="appraisals", db_index=False
    )
    hod = models.ForeignKey(User, models.PROTECT, related_name="+")
    hod_name = models.CharField(max_length=MAX_TITLE_LENGTH)
    hod_designation = models.CharField(
        max_length=MAX_TITLE_LENGTH, blank=True, default="", db_default=""
    )
    year = models.PositiveSmallIntegerField()
    quarter = models.PositiveSmallIntegerField()
    knowledge = models.PositiveSmallIntegerField(null=True)
    skills = models.PositiveSmallIntegerField(null=True)
    attitude = models.PositiveSmallIntegerField(null=True)
    communication = models.PositiveSmallIntegerField(null=True)
    aetcom_score = models.PositiveSmallIntegerField(null=True)
    remarks = models.TextField(blank=True)
    status = models.CharField(max_length=20, choices=AppraisalStatus, default=AppraisalStatus.DRAFT)
    submitted_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["resident", "year", "quarter"], name="one_appraisal_per_quarter"
            ),
            models.CheckConstraint(condition=Q(quarter__range=(1, 4)), name="quarter_is_in_range"),
            models.CheckConstraint(
                condition=Q(*((f"{name}__range", (MIN_SCORE, MAX_SCORE)) for name in SCORE_FIELDS)),
                name="appraisal_scores_are_in_range",
            ),
            models.CheckConstraint(
                condition=Q(status="draft")
                | Q(*((f"{name}__isnull", False) for name in SCORE_FIELDS)),
                name="submitted_appraisal_has_scores",
            ),
        ]

    @property
    def period(self) -> Quarter:
        return Quarter(self.year, self.quarter)
