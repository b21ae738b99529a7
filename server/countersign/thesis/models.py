from functools import cached_property

from django.db import models
from django.db.models import Q
from django.utils import timezone

from countersign.accounts.models import ResidentProfile
from countersign.core.limits import MAX_TITLE_LENGTH
from countersign.core.models import BaseModel


class ThesisCategory(models.TextChoices):
    SYNOPSIS = "synopsis"
    REVIEW = "review"
    ETHICS_CLEARANCE = "ethics_clearance", "Ethics clearance"
    PAPER_PRESENTATION = "paper_presentation", "Paper presentation"
    POSTER_PRESENTATION = "poster_presentation", "Poster presentation"
    PUBLICATION = "publication"
    FINAL_THESIS = "final_thesis", "Final thesis"
    RESEARCH_METHODOLOGY_CERTIFICATE = (
        "research_methodology_certificate",
        "Research methodology certificate",
    )
    ETHICS_COURSE_CERTIFICATE = "ethics_course_certificate", "Ethics course certificate"
    BCLS_CERTIFICATE = "bcls_certificate", "BCLS certificate"
    ACLS_CERTIFICATE = "acls_certificate", "ACLS certificate"
    DRP_CERTIFICATE = "drp_certificate", "DRP completion certificate"


CERTIFICATE_CATEGORIES = (
    ThesisCategory.RESEARCH_METHODOLOGY_CERTIFICATE,
    ThesisCategory.ETHICS_COURSE_CERTIFICATE,
    ThesisCategory.BCLS_CERTIFICATE,
    ThesisCategory.ACLS_CERTIFICATE,
    ThesisCategory.DRP_CERTIFICATE,
)


class ThesisStatus(models.TextChoices):
    UPLOADED = "uploaded"
    UNDER_REVIEW = "under_review", "Under review"
    ACCEPTED = "accepted"
    REVISE = "revise"


AWAITING_REVIEW_STATUSES = (ThesisStatus.UPLOADED, ThesisStatus.UNDER_REVIEW)


class ThesisItem(BaseModel):
    resident = models.ForeignKey(ResidentProfile, models.CASCADE, related_name="thesis_items")
    category = models.CharField(max_length=40, choices=ThesisCategory)
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    version = models.PositiveIntegerField(default=1, help_text="The latest version's number.")
    status = models.CharField(max_length=20, choices=ThesisStatus, default=ThesisStatus.UPLOADED)
    archived = models.BooleanField(default=False)
    uploaded_at = models.DateTimeField(default=timezone.now)
    revision = models.PositiveIntegerField(
        default=1, help_text="Increases with every edit, version and decision."
    )

    decided_at = models.DateTimeField(
        null=True, help_text="When the latest version was accepted or sent back."
    )
    decided_by_name = models.CharField(max_length=MAX_TITLE_LENGTH, blank=True)
    decision_comment = models.TextField(blank=True)

    class Meta:
        constraints = [
            models.CheckConstraint(
                condition=Q(archived=False) | Q(status="accepted"),
                name="archived_thesis_item_is_accepted",
            )
        ]

    @cached_property
    def resident_name(self) -> str:
        """A list supplies this as an annotation, without loading the related rows."""
        return self.resident.user.full_name

    @property
    def app_path(self) -> str:
        return f"/thesis-items/{self.id}"

    @property
    def alert_label(self) -> str:
        """Leaves out the title, which can describe a case, because lock screens show alerts."""
        return f"{self.get_category_display()}, version {self.version}"


class ThesisVersion(BaseModel):
    """An uploaded file of an item. It never changes."""

    item = models.ForeignKey(ThesisItem, models.CASCADE, related_name="versions", db_index=False)
    number = models.PositiveIntegerField()
    file_path = models.CharField(max_length=MAX_TITLE_LENGTH)
    file_name = models.CharField(max_length=MAX_TITLE_LENGTH)
    content_type = models.CharField(max_length=40)
    size = models.PositiveIntegerField(help_text="In bytes.")

    class Meta:
        ordering = ["-number"]
        constraints = [
            models.UniqueConstraint(fields=["item", "number"], name="thesis_version_is_unique")
        ]
