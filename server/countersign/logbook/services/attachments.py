from uuid import UUID

from countersign.accounts.models import User
from countersign.core.errors import RuleError
from countersign.core.uploads.storage import delete_files_on_commit, store_upload
from countersign.core.uploads.validation import Upload
from countersign.logbook.models import LogEntry
from countersign.logbook.services.entries import lock_editable_entry

ATTACHMENT_DIRECTORY = "attachments"
MAX_ATTACHMENTS_BEFORE_APPROVAL = 50


def set_attachment(
    user: User, entry_id: UUID, *, file: Upload | None, revision: int | None = None
) -> LogEntry:
    """Replaces the attachment of a draft or returned entry. A `file` of None removes it."""
    entry = lock_editable_entry(user, entry_id, revision)
    if entry.attachment_path:
        delete_files_on_commit([entry.attachment_path])
    if file:
        check_attachment_limit(user, entry)
        stored_file = store_upload(file, ATTACHMENT_DIRECTORY)
        entry.attachment_path = stored_file.path
        entry.attachment_name = stored_file.name
        entry.attachment_content_type = stored_file.content_type
        entry.attachment_size = stored_file.size
    else:
        entry.attachment_path = entry.attachment_name = None
        entry.attachment_content_type = entry.attachment_size = None
    entry.revision += 1
    entry.save()
    return entry


def check_attachment_limit(user: User, entry: LogEntry) -> None:
    """Bounds the storage of an unapproved account, because anyone can create one."""
    other_attachments = entry.resident.entries.exclude(id=entry.id).exclude(attachment_path=None)
    if user.approved_at is None and other_attachments.count() >= MAX_ATTACHMENTS_BEFORE_APPROVAL:
        limit = MAX_ATTACHMENTS_BEFORE_APPROVAL
        raise RuleError(f"You can attach {limit} files until you are approved.", field="file")
