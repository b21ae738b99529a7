from typing import Any
from uuid import UUID

from django.db.models import F, Func, Lookup, Q, QuerySet, TextField, Value
from django.db.models.functions import Collate, StrIndex, Upper
from django.db.models.lookups import GreaterThan, IContains

from countersign.accounts.models import User
from countersign.accounts.selectors import RESIDENT_NAME_ANNOTATION, get_visible_resident_ids
from countersign.logbook.models import EntryStatus, LogEntry

LOOKUPS_BY_PARAMETER = {
    "status": "status__any",
    "type": "type__any",
    "role": "role",
    "competency_id": "competency_id",
    "start_date": "activity_date__gte",
    "end_date": "activity_date__lte",
}
# A searched word has no space, so it cannot match across two of these columns.
SEARCHED_TEXT = Func(
    "title",
    "diagnosis",
    "patient_ref",
    "notes",
    template="(%(expressions)s)",
    arg_joiner=" || ' ' || ",
    output_field=TextField(),
)
# The values that EntrySerializer reads from other tables.
NAME_ANNOTATIONS = {**RESIDENT_NAME_ANNOTATION, "competency_title": F("competency__title")}
NAMED_ENTRIES = LogEntry.objects.annotate(**NAME_ANNOTATIONS)
# Named tuples have the attributes that a serializer reads, and are cheaper than instances.
ENTRY_ROWS = NAMED_ENTRIES.values_list(named=True)


def build_readable_filter(user: User, resident_id: UUID | None = None) -> Q:
    """Matches the entries that `user` may open, withdrawn ones included."""
    resident_ids = get_visible_resident_ids(user, resident_id)
    is_visible = Q(resident_id__any=resident_ids)
    return is_visible if user.id in resident_ids else is_visible & ~Q(status=EntryStatus.DRAFT)


def get_readable_entries(user: User, resident_id: UUID | None = None) -> QuerySet[LogEntry]:
    return LogEntry.objects.filter(build_readable_filter(user, resident_id))


def get_listed_entries(user: User, resident_id: UUID | None = None) -> QuerySet[LogEntry]:
    """Returns the entries that appear in the lists and counts of `user`."""
    return get_readable_entries(user, resident_id).filter(withdrawn_at=None)


def get_entry(user: User, entry_id: UUID) -> LogEntry:
    return NAMED_ENTRIES.get(build_readable_filter(user), id=entry_id)


def search_entries(user: User, query: dict[str, Any]) -> QuerySet[LogEntry]:
    """Returns the entries that match `query`, the output of EntryQuerySerializer."""
    entries = get_listed_entries(user, query.get("resident_id"))
    for parameter, lookup in LOOKUPS_BY_PARAMETER.items():
        if query.get(parameter):
            entries = entries.filter(**{lookup: query[parameter]})
    for word in query.get("search", "").split():
        entries = entries.filter(build_word_filter(word))
    if query["ordering"] == "oldest":
        return entries.order_by("activity_date", "created_at", "id")
    return entries.order_by("-activity_date", "-created_at", "-id")


def build_word_filter(word: str) -> Lookup[Any]:
    if not word.isascii():
        return IContains(SEARCHED_TEXT, word)
    # The C collation converts only ASCII letters, which is several times faster. With LIKE, the
    # planner expects almost no match, and sorts every entry instead of stopping after one page.
    return GreaterThan(StrIndex(Upper(Collate(SEARCHED_TEXT, "C")), Value(word.upper())), 0)
