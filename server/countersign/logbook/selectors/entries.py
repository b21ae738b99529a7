from typing import Any
from uuid import UUID

from django.db.models import Q, QuerySet

from countersign.accounts.models import User
from countersign.accounts.selectors import get_visible_resident_ids
from countersign.logbook.models import EntryStatus, LogEntry

LOOKUPS_BY_PARAMETER = {
    "status": "status__in",
    "type": "type__in",
    "role": "role",
    "competency_id": "competency_id",
    "start_date": "activity_date__gte",
    "end_date": "activity_date__lte",
}


def get_readable_entries(user: User, resident_id: UUID | None = None) -> QuerySet[LogEntry]:
    """Returns the entries that `user` may open, withdrawn ones included."""
    resident_ids = get_visible_resident_ids(user, resident_id)
    entries = LogEntry.objects.filter(resident_id__in=resident_ids)
    return entries if user.id in resident_ids else entries.exclude(status=EntryStatus.DRAFT)


def get_listed_entries(user: User, resident_id: UUID | None = None) -> QuerySet[LogEntry]:
    """Returns the entries that appear in the lists and counts of `user`."""
    return get_readable_entries(user, resident_id).filter(withdrawn_at=None)


def get_entry(user: User, entry_id: UUID) -> LogEntry:
    entries = get_readable_entries(user).select_related("resident__user", "competency")
    return entries.get(id=entry_id)


def search_entries(user: User, query: dict[str, Any]) -> QuerySet[LogEntry]:
    """Returns the entries that match `query`, the output of EntryQuerySerializer."""
    entries = get_listed_entries(user, query.get("resident_id"))
    for parameter, lookup in LOOKUPS_BY_PARAMETER.items():
        if query.get(parameter):
            entries = entries.filter(**{lookup: query[parameter]})
    for word in query.get("search", "").split():
        entries = entries.filter(
            Q(title__icontains=word)
            | Q(diagnosis__icontains=word)
            | Q(patient_ref__icontains=word)
            | Q(notes__icontains=word)
        )
    if query["ordering"] == "oldest":
        return entries.order_by("activity_date", "created_at", "id")
    return entries.order_by("-activity_date", "-created_at", "-id")
