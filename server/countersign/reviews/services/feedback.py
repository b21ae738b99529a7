from typing import Any
from uuid import UUID

from countersign.accounts.models import Supervision, User
from countersign.accounts.selectors import get_supervision
from countersign.core.errors import ConflictError
from countersign.logbook.selectors.entries import get_entry
from countersign.notifications.models import NotificationKind
from countersign.notifications.services import send_alerts
from countersign.reviews.models import Feedback
from countersign.reviews.services.alerts import build_entry_alert


def build_feedback(supervision: Supervision, **fields: Any) -> Feedback:
    """Returns unsaved feedback with the author's present name and relation to the resident."""
    return Feedback(
        resident_id=supervision.resident_id,
        faculty_id=supervision.faculty_id,
        faculty_name=supervision.faculty.full_name,
        faculty_role_label=supervision.role_label,
        **fields,
    )


def add_entry_feedback(faculty: User, entry_id: UUID, **content: Any) -> Feedback:
    """Adds feedback without a decision, so the entry's status, score and revision stay."""
    entry = get_entry(faculty, entry_id)
    if entry.withdrawn_at:
        raise ConflictError("The resident has withdrawn this entry.")
    feedback = build_feedback(get_supervision(faculty, entry.resident_id), entry=entry, **content)
    feedback.save()
    alert = build_entry_alert(
        entry,
        faculty,
        kind=NotificationKind.FEEDBACK,
        title="New feedback",
        verb="gave feedback on",
    )
    send_alerts([alert])
    return feedback
