"""Who may read and review whose records. Querysets filter by these, on top of the policies."""

from collections import Counter
from collections.abc import Iterable, Mapping
from typing import Any
from uuid import UUID

from django.db.models import Count, F, QuerySet

from countersign.accounts.models import AccountStatus, ResidentProfile, Supervision, User, UserRole
from countersign.accounts.models.residents import CAN_DECIDE
from countersign.core.errors import AccessDeniedError

RESIDENT_NAME_ANNOTATION = {"resident_name": F("resident__user__full_name")}
ACTIVE_HODS = User.objects.filter(role=UserRole.HOD, status=AccountStatus.ACTIVE)
DECISION_RIGHTS = Supervision.objects.values_list("resident_id", CAN_DECIDE)


def get_college_id(user: User) -> UUID:
    if user.college_id is None:
        raise AccessDeniedError
    return user.college_id


def get_decision_rights(faculty: User) -> dict[UUID, bool]:
    """Maps each resident whom `faculty` may read to whether `faculty` may decide for them."""
    if faculty.cached_decision_rights is not None:
        return faculty.cached_decision_rights
    return dict(DECISION_RIGHTS.filter(faculty_id=faculty.id))


def cache_decision_rights(faculty: User) -> User:
    """Saves repeated queries in a read. A write must query the rights after taking its lock."""
    faculty.cached_decision_rights = get_decision_rights(faculty)
    return faculty


def get_visible_resident_ids(user: User, resident_id: UUID | None = None) -> list[UUID]:
    """
    Returns the residents whose records `user` may read.

    With `resident_id` it returns that resident alone, or raises AccessDeniedError.
    """
    is_resident = user.role == UserRole.RESIDENT
    visible_ids = [user.id] if is_resident else list(get_decision_rights(user))
    if resident_id is None:
        return visible_ids
    if resident_id not in visible_ids:
        raise AccessDeniedError
    return [resident_id]


def get_visible_resident(user: User, resident_id: UUID | None = None) -> ResidentProfile:
    """Returns the resident with `resident_id` (default: `user`), or raises AccessDeniedError."""
    [visible_id] = get_visible_resident_ids(user, resident_id or user.id)
    return ResidentProfile.objects.select_related("user", "specialty").get(pk=visible_id)


def get_supervised_residents(faculty: User) -> list[ResidentProfile]:
    """Returns the residents whom `faculty` may read, by name."""
    residents = ResidentProfile.objects.filter(pk__any=get_visible_resident_ids(faculty))
    return list(residents.select_related("user", "specialty").order_by("user__full_name", "pk"))


def count_by_resident(records: QuerySet[Any]) -> Counter[UUID]:
    groups = records.order_by().values_list("resident_id")
    return Counter(dict(groups.annotate(record_count=Count("*"))))


def add_resident_names(rows: Iterable[Mapping[str, Any]]) -> list[dict[str, Any]]:
    """Adds `resident_name` to `rows`, which have distinct `resident_id` values, and sorts by it."""
    rows_by_id = {row["resident_id"]: row for row in rows}
    users = User.objects.filter(id__any=rows_by_id).order_by("full_name")
    return [
        {**rows_by_id[resident_id], "resident_name": name}
        for resident_id, name in users.values_list("id", "full_name")
    ]


def get_supervision(faculty: User, resident_id: UUID) -> Supervision:
    try:
        return faculty.supervisions.get(resident_id=resident_id)
    except Supervision.DoesNotExist as error:
        raise AccessDeniedError from error


def find_hod(department_id: UUID | None) -> User | None:
    return ACTIVE_HODS.filter(department_id=department_id).first() if department_id else None


def list_co_guides(resident: ResidentProfile) -> list[User]:
    return list(User.objects.filter(co_guide_links__resident=resident).order_by("full_name"))


def can_submit(resident: ResidentProfile) -> bool:
    return resident.user.status == AccountStatus.ACTIVE and resident.guide_id is not None
