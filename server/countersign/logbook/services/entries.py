"""A resident's writes to their own entries."""

from typing import Any
from uuid import UUID

from django.db import IntegrityError
from django.utils import timezone

from countersign.accounts.errors import AwaitingLinkError
from countersign.accounts.models import ResidentProfile, User, UserRole
from countersign.accounts.selectors import can_submit, get_college_id, get_visible_resident
from countersign.core.dates import get_week_start
from countersign.core.errors import ConflictError, RuleError
from countersign.core.locks import acquire_locks
from countersign.core.uploads.storage import delete_files_on_commit
from countersign.curriculum.models import CompetencyItem
from countersign.logbook.models import EntryAction, EntryEvent, EntryStatus, LogEntry
from countersign.logbook.services.entry_rules import check_entry
from countersign.logbook.services.months import reopen_month


def create_entry(user: User, *, status: str = EntryStatus.DRAFT, **content: Any) -> LogEntry:
    acquire_locks([user.id])
    entry = LogEntry(resident=get_visible_resident(user))
    set_content(entry, content)
    if status == EntryStatus.SUBMITTED:
        mark_submitted(entry)
    try:
        entry.save(force_insert=True)
    except IntegrityError as error:
        raise ConflictError("This entry is already saved.", code="duplicate_id") from error
    if status == EntryStatus.SUBMITTED:
        record_submission(entry, EntryAction.SUBMITTED)
    return entry


def update_entry(
    user: User,
    entry_id: UUID,
    *,
    revision: int | None = None,
    status: str | None = None,
    **content: Any,
) -> LogEntry:
    """Applies `content`, then submits the entry if `status` is submitted."""
    entry = lock_editable_entry(user, entry_id, revision)
    was_returned = entry.status == EntryStatus.RETURNED
    set_content(entry, content)
    if status == EntryStatus.SUBMITTED:
        mark_submitted(entry)
        # The resident's college or specialty may have been corrected since the entry was saved.
        if entry.competency_id:
            entry.competency = get_module_item(entry.resident, entry.competency_id)
    entry.revision += 1
    entry.save()
    if status == EntryStatus.SUBMITTED:
        record_submission(entry, EntryAction.RESUBMITTED if was_returned else EntryAction.SUBMITTED)
    return entry


def withdraw_entry(user: User, entry_id: UUID, *, revision: int | None = None) -> LogEntry:
    entry = lock_editable_entry(user, entry_id, revision)
    if entry.status != EntryStatus.RETURNED:
        raise ConflictError("Only a returned entry can be withdrawn.")
    entry.withdrawn_at = timezone.now()
    entry.revision += 1
    entry.save()
    record_resident_event(entry, EntryAction.WITHDRAWN)
    return entry


def delete_entry(user: User, entry_id: UUID, *, revision: int | None = None) -> None:
    entry = lock_editable_entry(user, entry_id, revision)
    if entry.status != EntryStatus.DRAFT:
        raise ConflictError("Only a draft can be deleted. Withdraw this entry instead.")
    if entry.attachment_path:
        delete_files_on_commit([entry.attachment_path])
    entry.delete()


def lock_editable_entry(user: User, entry_id: UUID, revision: int | None) -> LogEntry:
    """Returns a draft or returned entry of `user`. A given `revision` must be the current one."""
    acquire_locks([user.id])
    entries = LogEntry.objects.select_related("resident__user", "competency")
    entry = entries.get(id=entry_id, resident_id=user.id)
    if entry.status == EntryStatus.VERIFIED:
        message = f"{entry.verifier_name} has verified this entry, so it can’t be changed."
        raise ConflictError(message, code="entry_verified")
    if entry.status == EntryStatus.SUBMITTED:
        raise ConflictError("This entry is awaiting review, so it can’t be changed.")
    if entry.withdrawn_at:
        raise ConflictError("This entry was withdrawn, so it can’t be changed.")
    if revision is not None and revision != entry.revision:
        raise ConflictError("This entry was changed on another device.", code="stale_revision")
    return entry


def set_content(entry: LogEntry, content: dict[str, Any]) -> None:
    previous_competency_id = entry.competency_id
    for name, value in content.items():
        setattr(entry, name, value)
    if entry.competency_id and entry.competency_id != previous_competency_id:
        entry.competency = get_module_item(entry.resident, entry.competency_id)
    if entry.competency and not entry.title:
        entry.title = entry.competency.title
    entry.week_start = get_week_start(entry.activity_date)
    check_entry(entry)


def get_module_item(resident: ResidentProfile, competency_id: UUID) -> CompetencyItem:
    # An inactive item is accepted, because an offline device may have linked it earlier.
    item = CompetencyItem.objects.filter(
        id=competency_id,
        college_id=get_college_id(resident.user),
        specialty_id=resident.specialty_id,
    ).first()
    if item is None:
        raise RuleError("This competency is not in your module.", field="competency_id")
    return item


def mark_submitted(entry: LogEntry) -> None:
    if not can_submit(entry.resident):
        raise AwaitingLinkError
    entry.status = EntryStatus.SUBMITTED
    entry.submitted_at = timezone.now()


def record_submission(entry: LogEntry, action: EntryAction) -> None:
    record_resident_event(entry, action)
    reopen_month(entry, entry.resident.user)


def record_resident_event(entry: LogEntry, action: EntryAction) -> None:
    EntryEvent.objects.create(
        entry=entry,
        resident=entry.resident,
        action=action,
        actor=entry.resident.user,
        actor_name=entry.resident.user.full_name,
        actor_role_label=UserRole.RESIDENT.label,
    )
