from django.db import models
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


class ThesisStatus(models.TextChoices):
    UPLOADED = "uploaded"
    UNDER_REVIEW = "under_review", "Under review"
    ACCEPTED = "accepted"
    REVISE = "revise"


class ThesisItem(BaseModel):
    resident = models.ForeignKey(ResidentProfile, models.CASCADE, related_name="thesis_items")
    category = models.CharField(max_length=40, choices=ThesisCategory)
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    version = models.PositiveIntegerField(default=1, help_text="The latest version's number.")
    status = models.CharField(max_length=20, choices=ThesisStatus, default=ThesisStatus.UPLOADED)
    archived = models.BooleanField(default=False)
    uploaded_at = models.DateTimeField(default=timezone.now)
