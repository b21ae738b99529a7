"""The requirements that an accepted thesis item meets."""

from django.utils import timezone

from countersign.core.dates import format_date
from countersign.reports.readiness.requirements import Requirement, RequirementKey, RequirementState
from countersign.thesis.models import ThesisCategory, ThesisItem, ThesisStatus

QUALIFYING_CATEGORIES = {
    RequirementKey.RESEARCH_METHODOLOGY: [ThesisCategory.RESEARCH_METHODOLOGY_CERTIFICATE],
    RequirementKey.ETHICS_COURSE: [ThesisCategory.ETHICS_COURSE_CERTIFICATE],
    RequirementKey.BCLS: [ThesisCategory.BCLS_CERTIFICATE],
    RequirementKey.ACLS: [ThesisCategory.ACLS_CERTIFICATE],
    RequirementKey.RESEARCH_OUTPUT: [
        ThesisCategory.POSTER_PRESENTATION,
        ThesisCategory.PAPER_PRESENTATION,
        ThesisCategory.PUBLICATION,
    ],
    RequirementKey.FINAL_THESIS: [ThesisCategory.FINAL_THESIS],
    RequirementKey.DRP_CERTIFICATE: [ThesisCategory.DRP_CERTIFICATE],
}

# Ordered from the nearest to acceptance.
STATES_BY_STATUS: dict[str, RequirementState] = {
    ThesisStatus.ACCEPTED: RequirementState.MET,
    ThesisStatus.UNDER_REVIEW: RequirementState.AWAITING_REVIEW,
    ThesisStatus.UPLOADED: RequirementState.AWAITING_REVIEW,
    ThesisStatus.REVISE: RequirementState.REVISE,
}


def describe_item(item: ThesisItem) -> str:
    day = format_date(timezone.localdate(item.decided_at or item.uploaded_at))
    if item.status == ThesisStatus.ACCEPTED:
        return f"Accepted by {item.decided_by_name} on {day}"
    if item.status == ThesisStatus.REVISE:
        return f"{item.decided_by_name} asked for a revision on {day}"
    return f"Uploaded on {day}"


def evaluate_document(key: RequirementKey, items: list[ThesisItem]) -> Requirement:
    candidates = [item for item in items if item.category in QUALIFYING_CATEGORIES[key]]
    if not candidates:
        return Requirement(key, RequirementState.NOT_STARTED, "Not uploaded yet")
    item = min(candidates, key=lambda candidate: list(STATES_BY_STATUS).index(candidate.status))
    return Requirement(key, STATES_BY_STATUS[item.status], describe_item(item), item.id)


def evaluate_documents(items: list[ThesisItem]) -> list[Requirement]:
    """`items` are all the thesis items of one resident."""
    return [evaluate_document(key, items) for key in QUALIFYING_CATEGORIES]
