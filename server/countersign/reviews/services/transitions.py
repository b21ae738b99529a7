"""Stores a reviewer's decision on any number of entries, with its history and feedback."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from django.utils import timezone

from countersign.accounts.models import User
from countersign.core.errors import AccessDeniedError
from countersign.core.locks import build_lock_statement
from countersign.core.sql import execute_statement
from countersign.logbook.models import EntryAction, EntryStatus, LogEntry

LOCK_RESIDENTS = build_lock_statement(
    "SELECT resident_id::text FROM logbook_logentry WHERE id = ANY(%s::uuid[])"
)

# One statement, so that a bulk action builds no model instance for an event or its feedback.
RECORD_DECISION = """
WITH entry AS (
    UPDATE logbook_logentry
    SET status = %(status)s, revision = revision + 1, updated_at = %(updated_at)s,
        score = %(score)s, verified_at = %(verified_at)s, verified_by_id = %(verified_by_id)s,
        verifier_name = %(verifier_name)s, verifier_designation = %(verifier_designation)s
    WHERE id = ANY(%(entry_ids)s::uuid[])
    RETURNING id, resident_id, updated_at, gen_random_uuid() AS event_id
), feedback AS (
    INSERT INTO reviews_feedback (
        id, entry_id, event_id, resident_id, created_at, updated_at,
        faculty_id, faculty_name, faculty_role_label, score, strengths, improvements, comment
    )
    SELECT gen_random_uuid(), id, event_id, resident_id, updated_at, updated_at,
           %(actor_id)s, %(actor_name)s, %(actor_role_label)s,
           %(feedback_score)s, %(strengths)s, %(improvements)s, %(comment)s
    FROM entry WHERE %(has_feedback)s
)
INSERT INTO logbook_entryevent (
    id, entry_id, resident_id, created_at, updated_at,
    actor_id, actor_name, actor_role_label, action, reason
)
SELECT event_id, id, resident_id, updated_at, updated_at,
       %(actor_id)s, %(actor_name)s, %(actor_role_label)s, %(action)s, %(reason)s
FROM entry
"""


@dataclass(frozen=True, kw_only=True)
class Decision:
    """`reason` belongs to the history. The score and the other texts are feedback."""

    action: EntryAction
    reason: str = ""
    score: int | None = None
    strengths: str = ""
    improvements: str = ""
    comment: str = ""

    @property
    def has_feedback(self) -> bool:
        return any([self.score, self.strengths, self.improvements, self.comment])


def lock_residents_of_entries(entry_ids: list[UUID]) -> None:
    """
    Raises AccessDeniedError unless the user may read each of the distinct `entry_ids`.

    Read the entries afterwards, so that their state is current.
    """
    # Otherwise a draft that is submitted just after this statement could be decided without a lock.
    if execute_statement(LOCK_RESIDENTS, [entry_ids]) != len(entry_ids):
        raise AccessDeniedError


def record_decision(
    faculty: User, role_label: str, entries: list[LogEntry], decision: Decision
) -> None:
    """Also updates the instances in `entries`. The caller holds their residents' locks."""
    values = build_entry_values(faculty, decision)
    parameters = {
        **values,
        "entry_ids": [entry.id for entry in entries],
        "actor_id": faculty.id,
        "actor_name": faculty.full_name,
        "actor_role_label": role_label,
        "action": decision.action,
        "reason": decision.reason,
        "has_feedback": decision.has_feedback,
        "feedback_score": decision.score,
        "strengths": decision.strengths,
        "improvements": decision.improvements,
        "comment": decision.comment,
    }
    # The policy skips an entry if an admin has just ended the supervision of its resident.
    if execute_statement(RECORD_DECISION, parameters) != len(entries):
        raise AccessDeniedError
    for entry in entries:
        entry.revision += 1
        for name, value in values.items():
            setattr(entry, name, value)


def build_entry_values(faculty: User, decision: Decision) -> dict[str, Any]:
    now = timezone.now()
    if decision.action in (EntryAction.VERIFIED, EntryAction.BULK_VERIFIED):
        return {
            "status": EntryStatus.VERIFIED,
            "score": decision.score,
            "verified_at": now,
            "verified_by_id": faculty.id,
            "verifier_name": faculty.full_name,
            "verifier_designation": faculty.designation,
            "updated_at": now,
        }
    return {
        "status": EntryStatus.RETURNED,
        "score": None,
        "verified_at": None,
        "verified_by_id": None,
        "verifier_name": "",
        "verifier_designation": "",
        "updated_at": now,
    }
