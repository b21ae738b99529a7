from uuid import UUID

from django.db import models
from django.db.models import Q

from countersign.accounts.models import ResidentProfile, User
from countersign.core.limits import MAX_SCORE, MAX_TITLE_LENGTH, MIN_SCORE
from countersign.core.models import BaseModel
from countersign.logbook.models import EntryEvent, LogEntry
from countersign.thesis.models import ThesisItem, ThesisStatus


class FeedbackTarget(models.TextChoices):
    ENTRY = "entry"
    THESIS_ITEM = "thesis_item"


class Feedback(BaseModel):
    """A faculty member's feedback on either an entry or a thesis item."""

    resident = models.ForeignKey(
        ResidentProfile, models.PROTECT, related_name="feedback", db_index=False
    )

    entry = models.ForeignKey(LogEntry, models.PROTECT, null=True, related_name="feedback")
    event = models.OneToOneField(
        EntryEvent,
        models.PROTECT,
        null=True,
        related_name="feedback",
        help_text="The decision that this feedback accompanied.",
    )

    thesis_item = models.ForeignKey(ThesisItem, models.CASCADE, null=True, related_name="feedback")
    thesis_version = models.PositiveIntegerField(null=True)
    thesis_decision = models.CharField(max_length=20, choices=ThesisStatus, null=True)

    faculty = models.ForeignKey(User, models.PROTECT, related_name="+", db_index=False)
    faculty_name = models.CharField(max_length=MAX_TITLE_LENGTH)
    faculty_role_label = models.CharField(max_length=40)
    score = models.PositiveSmallIntegerField(null=True)
    strengths = models.TextField(blank=True)
    improvements = models.TextField(blank=True)
    comment = models.TextField(blank=True)

    class Meta:
        indexes = [
            models.Index(fields=["faculty", "created_at"], name="feedback_by_author"),
            models.Index(fields=["resident", "created_at", "id"], name="feedback_by_resident"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(entry__isnull=False, thesis_item__isnull=True)
                | Q(entry__isnull=True, thesis_item__isnull=False),
                name="feedback_has_one_target",
            ),
            models.CheckConstraint(
                condition=Q(score__range=(MIN_SCORE, MAX_SCORE)), name="feedback_score_is_in_range"
            ),
        ]

    @property
    def target_type(self) -> FeedbackTarget:
        return FeedbackTarget.ENTRY if self.entry_id else FeedbackTarget.THESIS_ITEM

    @property
    def target_id(self) -> UUID | None:
        return self.entry_id or self.thesis_item_id
