from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from countersign.logbook.models import LogEntry
from countersign.reviews.models import Feedback


@dataclass(frozen=True)
class ThreadItem:
    """A transition, a transition with the feedback that accompanied it, or feedback alone."""

    id: UUID
    created_at: datetime
    actor_name: str
    actor_role_label: str
    feedback: Feedback | None
    action: str | None = None
    reason: str = ""


def get_entry_thread(entry: LogEntry) -> list[ThreadItem]:
    """Returns the history and feedback of `entry`, oldest first."""
    all_feedback = list(entry.feedback.all())
    feedback_by_event_id = {feedback.event_id: feedback for feedback in all_feedback}
    transitions = [
        ThreadItem(
            id=event.id,
            created_at=event.created_at,
            actor_name=event.actor_name,
            actor_role_label=event.actor_role_label,
            feedback=feedback_by_event_id.get(event.id),
            action=event.action,
            reason=event.reason,
        )
        for event in entry.events.all()
    ]
    comments = [
        ThreadItem(
            id=feedback.id,
            created_at=feedback.created_at,
            actor_name=feedback.faculty_name,
            actor_role_label=feedback.faculty_role_label,
            feedback=feedback,
        )
        for feedback in all_feedback
        if feedback.event_id is None
    ]
    return sorted([*transitions, *comments], key=lambda item: item.created_at)
