import re
from collections.abc import Iterable
from uuid import UUID

from django.db.models import Q, QuerySet

from countersign.accounts.models import User
from countersign.accounts.selectors import get_visible_resident_ids
from countersign.core.errors import AccessDeniedError
from countersign.logbook.selectors.entries import get_readable_entries
from countersign.reviews.models import Feedback, FeedbackTarget
from countersign.thesis.models import ThesisItem

TEXT_FIELDS = ("strengths", "improvements", "comment")
RECENT_FEEDBACK_COUNT = 100
MAX_PHRASE_COUNT = 6
MAX_PHRASE_LENGTH = 60
# A full stop after a title or "vs" does not end a sentence.
SENTENCE_END_PATTERN = re.compile(r"(?<!\bDr)(?<!\bProf)(?<!\bvs)\.(?:\s+|$)|[;\n]")


def search_feedback(
    user: User,
    resident_id: UUID | None = None,
    target_type: str | None = None,
    target_id: UUID | None = None,
) -> QuerySet[Feedback]:
    """Returns feedback, newest first. An unreadable `target_id` raises AccessDeniedError."""
    resident_ids = get_visible_resident_ids(user, resident_id)
    feedback = Feedback.objects.filter(resident_id__any=resident_ids)
    if target_type:
        feedback = feedback.filter(entry__isnull=target_type != FeedbackTarget.ENTRY)
    if target_id:
        entries = get_readable_entries(user).filter(id=target_id)
        thesis_items = ThesisItem.objects.filter(resident_id__any=resident_ids, id=target_id)
        if not (entries.exists() or thesis_items.exists()):
            raise AccessDeniedError
        feedback = feedback.filter(Q(entry_id=target_id) | Q(thesis_item_id=target_id))
    return feedback.order_by("-created_at", "-id")


def get_recent_phrases(faculty: User) -> dict[str, list[str]]:
    """Returns the short sentences that `faculty` last wrote on entries, for each text field."""
    written_feedback = Feedback.objects.filter(faculty=faculty, entry__isnull=False).exclude(
        strengths="", improvements="", comment=""
    )
    rows = list(
        written_feedback.order_by("-created_at").values(*TEXT_FIELDS)[:RECENT_FEEDBACK_COUNT]
    )
    return {field: extract_phrases(row[field] for row in rows) for field in TEXT_FIELDS}


def extract_phrases(texts: Iterable[str]) -> list[str]:
    phrases: dict[str, str] = {}
    for text in texts:
        for sentence in SENTENCE_END_PATTERN.split(text):
            phrase = sentence.strip()
            if 0 < len(phrase) <= MAX_PHRASE_LENGTH:
                phrases.setdefault(phrase.casefold(), phrase)
    return list(phrases.values())[:MAX_PHRASE_COUNT]
