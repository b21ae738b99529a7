from dataclasses import dataclass
from uuid import UUID

from django.db import models


class RequirementKey(models.TextChoices):
    """The lines of the checklist, in display order."""

    RESEARCH_METHODOLOGY = "research_methodology", "Research methodology course"
    ETHICS_COURSE = "ethics_course", "Ethics course"
    BCLS = "bcls", "Basic cardiac life support"
    ACLS = "acls", "Advanced cardiac life support"
    RESEARCH_OUTPUT = "research_output", "Poster, paper or publication"
    FINAL_THESIS = "final_thesis", "Final thesis"
    DRP_POSTING = "drp_posting", "Three months of DRP"
    DRP_CERTIFICATE = "drp_certificate", "DRP completion certificate"
    MONTHLY_SIGN_OFFS = "monthly_sign_offs", "Monthly sign-offs"
    APPRAISALS = "appraisals", "Quarterly appraisals"
    COMPETENCIES = "competencies", "Competencies"


class RequirementState(models.TextChoices):
    MET = "met", "Done"
    AWAITING_REVIEW = "awaiting_review", "In review"
    REVISE = "revise", "Revise"
    IN_PROGRESS = "in_progress", "In progress"
    NOT_STARTED = "not_started", "To do"


@dataclass(frozen=True)
class Requirement:
    key: RequirementKey
    state: RequirementState
    evidence: str
    thesis_item_id: UUID | None = None

    @property
    def title(self) -> str:
        return str(self.key.label)


def get_count_state(completed_count: int, required_count: int) -> RequirementState:
    if completed_count == 0:
        return RequirementState.NOT_STARTED
    if completed_count < required_count:
        return RequirementState.IN_PROGRESS
    return RequirementState.MET
