from collections.abc import Collection
from uuid import UUID

from django.db.models import QuerySet

from countersign.accounts.models import User
from countersign.accounts.selectors import get_visible_resident_ids
from countersign.thesis.models import AWAITING_REVIEW_STATUSES, ThesisItem


def get_visible_items(user: User, resident_id: UUID | None = None) -> QuerySet[ThesisItem]:
    """Returns the items that `user` may read, most recently uploaded first."""
    items = ThesisItem.objects.filter(resident_id__any=get_visible_resident_ids(user, resident_id))
    return items.order_by("-uploaded_at", "-id")


def get_thesis_item(user: User, item_id: UUID) -> ThesisItem:
    return get_visible_items(user).select_related("resident__user").get(id=item_id)


def get_items_awaiting_review(resident_ids: Collection[UUID]) -> QuerySet[ThesisItem]:
    """Returns the items whose latest version has no decision, longest waiting first."""
    items = ThesisItem.objects.filter(
        resident_id__any=resident_ids, status__in=AWAITING_REVIEW_STATUSES
    )
    return items.order_by("uploaded_at", "id")
