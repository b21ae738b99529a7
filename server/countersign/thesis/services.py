"""A resident's changes to their own thesis items."""

from uuid import UUID

from django.utils import timezone

from countersign.accounts.errors import AwaitingLinkError
from countersign.accounts.models import AccountStatus, User
from countersign.accounts.selectors import get_visible_resident
from countersign.core.errors import AccessDeniedError, ConflictError, RuleError
from countersign.core.locks import acquire_locks
from countersign.core.row_level_security import bypass_row_level_security
from countersign.core.uploads.storage import delete_files_on_commit, store_upload
from countersign.core.uploads.validation import Upload
from countersign.notifications.models import Notification, NotificationKind
from countersign.notifications.services import send_alerts
from countersign.thesis.models import ThesisItem, ThesisStatus, ThesisVersion
from countersign.thesis.selectors import get_thesis_item

MAX_ITEMS_PER_RESIDENT = 200
MAX_VERSIONS_PER_ITEM = 50


def lock_writable_item(user: User, item_id: UUID) -> ThesisItem:
    """Returns the item, and makes its other writers wait until the transaction ends."""
    acquire_locks([item_id])
    item = get_thesis_item(user, item_id)
    if item.archived:
        raise ConflictError("This item is archived and can’t be changed.", code="item_archived")
    return item


def lock_own_item(user: User, item_id: UUID) -> ThesisItem:
    item = lock_writable_item(user, item_id)
    if item.resident_id != user.id:
        raise AccessDeniedError
    return item


def store_version(item: ThesisItem, file: Upload) -> ThesisVersion:
    stored_file = store_upload(file, "thesis")
    return item.versions.create(
        number=item.version,
        file_path=stored_file.path,
        file_name=stored_file.name,
        content_type=stored_file.content_type,
        size=stored_file.size,
        created_at=item.uploaded_at,
    )


def notify_guide(item: ThesisItem) -> None:
    if item.resident.guide_id is None:
        return
    notification = Notification(
        user_id=item.resident.guide_id,
        kind=NotificationKind.THESIS,
        title="Document to review",
        body=f"{item.resident.user.full_name} uploaded {item.alert_label}.",
        path=item.app_path,
    )
    send_alerts([notification])


def create_item(user: User, *, category: str, title: str, file: Upload) -> ThesisItem:
    resident = get_visible_resident(user)
    if user.status != AccountStatus.ACTIVE:
        raise AwaitingLinkError
    acquire_locks([f"thesis-items:{user.id}"])
    if resident.thesis_items.count() >= MAX_ITEMS_PER_RESIDENT:
        raise RuleError(f"You can keep up to {MAX_ITEMS_PER_RESIDENT} items. Delete one first.")

    item = ThesisItem.objects.create(resident=resident, category=category, title=title)
    store_version(item, file)
    notify_guide(item)
    return item


def add_version(user: User, item_id: UUID, *, file: Upload) -> ThesisItem:
    item = lock_own_item(user, item_id)
    if item.version >= MAX_VERSIONS_PER_ITEM:
        raise RuleError(f"An item can have up to {MAX_VERSIONS_PER_ITEM} versions.")

    item.version += 1
    item.revision += 1
    item.status = ThesisStatus.UPLOADED
    item.uploaded_at = timezone.now()
    item.decided_at = None
    item.decided_by_name = ""
    item.decision_comment = ""
    item.save()
    store_version(item, file)
    notify_guide(item)
    return item


def update_item(
    user: User, item_id: UUID, *, title: str | None = None, category: str | None = None
) -> ThesisItem:
    item = lock_own_item(user, item_id)
    # Otherwise an accepted synopsis could be relabelled as an accepted final thesis.
    if item.status == ThesisStatus.ACCEPTED:
        raise ConflictError("An accepted item keeps its title and category.", code="item_accepted")
    item.title = title or item.title
    item.category = category or item.category
    item.revision += 1
    item.save()
    return item


def archive_item(user: User, item_id: UUID) -> ThesisItem:
    item = lock_own_item(user, item_id)
    if item.status != ThesisStatus.ACCEPTED:
        raise ConflictError("Only an accepted item can be archived.", code="item_not_accepted")
    item.archived = True
    item.save()
    return item


def delete_item(user: User, item_id: UUID) -> None:
    item = lock_own_item(user, item_id)
    delete_files_on_commit(item.versions.values_list("file_path", flat=True))
    # No policy lets a resident delete a version, feedback or another user's notification.
    with bypass_row_level_security():
        recipient_ids = [user.id, item.resident.guide_id]
        # `created_at` limits the search of the inboxes to an index range.
        Notification.objects.filter(
            user__in=recipient_ids, created_at__gte=item.created_at, path=item.app_path
        ).delete()
        item.delete()
