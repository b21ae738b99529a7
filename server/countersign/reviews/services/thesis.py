"""Faculty feedback and decisions on thesis items."""

from typing import Any
from uuid import UUID

from countersign.accounts.models import Supervision, User
from countersign.accounts.selectors import get_supervision
from countersign.core.errors import AccessDeniedError, ConflictError
from countersign.core.row_level_security import bypass_row_level_security
from countersign.notifications.models import Notification, NotificationKind
from countersign.notifications.services import send_alerts
from countersign.reviews.models import Feedback
from countersign.reviews.services.feedback import build_feedback
from countersign.thesis.models import ThesisItem, ThesisStatus
from countersign.thesis.services import lock_writable_item

# The title and verb of the resident's alert, by decision.
ALERT_WORDING: dict[str | None, tuple[str, str]] = {
    None: ("New feedback", "gave feedback on"),
    ThesisStatus.ACCEPTED: ("Document accepted", "accepted"),
    ThesisStatus.REVISE: ("Revision requested", "asked you to revise"),
}


def record_feedback(supervision: Supervision, item: ThesisItem, **fields: Any) -> Feedback:
    feedback = build_feedback(supervision, thesis_item=item, thesis_version=item.version, **fields)
    feedback.save()
    title, verb = ALERT_WORDING[feedback.thesis_decision]
    alert = Notification(
        user_id=item.resident_id,
        kind=NotificationKind.THESIS,
        title=title,
        body=f"{feedback.faculty_name} {verb} {item.alert_label}.",
        path=item.app_path,
    )
    send_alerts([alert])
    return feedback


def add_thesis_feedback(
    faculty: User, item_id: UUID, *, thesis_version: int | None = None, **content: Any
) -> Feedback:
    """Adds feedback on the latest version, which `thesis_version` must name if it is given."""
    item = lock_writable_item(faculty, item_id)
    supervision = get_supervision(faculty, item.resident_id)
    if thesis_version not in (None, item.version):
        raise ConflictError(
            f"The latest version is now version {item.version}. Open it before you send this.",
            code="item_changed",
        )
    if item.status == ThesisStatus.UPLOADED:
        # A co-guide's feedback starts the review too, but no policy lets them update the item.
        with bypass_row_level_security():
            ThesisItem.objects.filter(id=item.id).update(status=ThesisStatus.UNDER_REVIEW)
    return record_feedback(supervision, item, **content)


def decide_thesis_item(
    faculty: User, item_id: UUID, decision: ThesisStatus, *, revision: int, **content: Any
) -> ThesisItem:
    """Accepts the latest version or asks for its revision, replacing any earlier decision."""
    item = lock_writable_item(faculty, item_id)
    supervision = get_supervision(faculty, item.resident_id)
    if not supervision.can_decide:
        raise AccessDeniedError("Only the guide or the head of department can decide.")
    if revision != item.revision:
        raise ConflictError(
            "This item has changed since you opened it. Check it before you decide.",
            code="item_changed",
        )

    feedback = record_feedback(supervision, item, thesis_decision=decision, **content)
    item.status = decision
    item.revision += 1
    item.decided_at = feedback.created_at
    item.decided_by_name = feedback.faculty_name
    item.decision_comment = feedback.comment
    item.save()
    return item
