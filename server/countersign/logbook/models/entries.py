from functools import cached_property

from django.db import models
from django.db.models import Q

from countersign.accounts.models import ResidentProfile, User
from countersign.core.limits import MAX_SCORE, MAX_TITLE_LENGTH, MIN_SCORE
from countersign.core.models import BaseModel
from countersign.curriculum.models import CompetencyItem
from countersign.logbook.models.choices import (
    CLINICAL_TYPES,
    EntryAction,
    EntryRole,
    EntryStatus,
    EntryType,
    ParticipationType,
    SupervisionLevel,
)


class LogEntry(BaseModel):
    resident = models.ForeignKey(
        ResidentProfile, models.CASCADE, related_name="entries", db_index=False
    )
    type = models.CharField(max_length=20, choices=EntryType)
    activity_date = models.DateField()
    week_start = models.DateField()
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    role = models.CharField(max_length=20, choices=EntryRole, null=True)
    competency = models.ForeignKey(
        CompetencyItem, models.PROTECT, null=True, related_name="entries"
    )
    patient_ref = models.CharField(max_length=MAX_TITLE_LENGTH, blank=True)
    notes = models.TextField(blank=True)

    diagnosis = models.CharField(max_length=MAX_TITLE_LENGTH, blank=True)
    supervision_level = models.CharField(max_length=20, choices=SupervisionLevel, null=True)
    participation_type = models.CharField(max_length=20, choices=ParticipationType, null=True)
    citation = models.TextField(blank=True)
    audience = models.CharField(max_length=MAX_TITLE_LENGTH, blank=True)

    attachment_path = models.CharField(max_length=MAX_TITLE_LENGTH, null=True)
    attachment_name = models.CharField(max_length=MAX_TITLE_LENGTH, null=True)
    attachment_content_type = models.CharField(max_length=40, null=True)
    attachment_size = models.PositiveIntegerField(null=True)

    status = models.CharField(max_length=20, choices=EntryStatus, default=EntryStatus.DRAFT)
    revision = models.PositiveIntegerField(default=1, help_text="Increases with every change.")
    submitted_at = models.DateTimeField(null=True)
    withdrawn_at = models.DateTimeField(null=True)

    score = models.PositiveSmallIntegerField(null=True)
    verified_at = models.DateTimeField(null=True)
    verified_by = models.ForeignKey(User, models.PROTECT, null=True, related_name="+")
    verifier_name = models.CharField(max_length=MAX_TITLE_LENGTH, blank=True)
    verifier_designation = models.CharField(max_length=MAX_TITLE_LENGTH, blank=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["resident", "activity_date", "created_at", "id"],
                include=["status", "withdrawn_at", "type", "score", "competency"],
                name="entry_by_date",
            ),
            models.Index(
                fields=["resident", "status", "activity_date", "created_at", "id"],
                include=["withdrawn_at", "type"],
                name="entry_by_status",
            ),
            models.Index(
                fields=["resident", "week_start", "status"],
                include=["activity_date", "withdrawn_at"],
                name="entry_by_week",
            ),
            models.Index(
                fields=["resident", "competency", "role", "status"], name="entry_by_competency"
            ),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(type__in=CLINICAL_TYPES, role__isnull=False)
                | (~Q(type__in=CLINICAL_TYPES) & Q(role__isnull=True)),
                name="entry_role_matches_type",
            ),
            models.CheckConstraint(
                condition=Q(score__range=(MIN_SCORE, MAX_SCORE)), name="entry_score_is_in_range"
            ),
            models.CheckConstraint(
                condition=Q(status="verified", verified_at__isnull=False, verified_by__isnull=False)
                | (~Q(status="verified") & Q(verified_at=None, verified_by=None, score=None)),
                name="entry_verification_matches_status",
            ),
        ]

    # NAMED_ENTRIES selects these two without loading the related rows.
    @cached_property
    def resident_name(self) -> str:
        return self.resident.user.full_name

    @cached_property
    def competency_title(self) -> str | None:
        return self.competency.title if self.competency else None


class EntryEvent(BaseModel):
    """A transition of an entry. The table is append-only."""

    entry = models.ForeignKey(LogEntry, models.PROTECT, related_name="events")
    resident = models.ForeignKey(ResidentProfile, models.PROTECT, related_name="+")
    action = models.CharField(max_length=20, choices=EntryAction)
    actor = models.ForeignKey(User, models.PROTECT, related_name="+")
    actor_name = models.CharField(max_length=MAX_TITLE_LENGTH)
    actor_role_label = models.CharField(max_length=40)
    reason = models.TextField(blank=True)
