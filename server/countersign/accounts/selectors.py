"""Who may read and review whose records. Querysets filter by these, on top of the policies."""

from uuid import UUID

from django.db.models import OuterRef, Subquery, prefetch_related_objects

from countersign.accounts.models import AccountStatus, ResidentProfile, Supervision, User, UserRole
from countersign.core.errors import AccessDeniedError


def get_college_id(user: User) -> UUID:
    if user.college_id is None:
        raise AccessDeniedError
    return user.college_id


def prefetch_supervisions(user: User) -> User:
    """Caches `user.supervisions` for a read. A write must query them after taking its lock."""
    prefetch_related_objects([user], "supervisions")
    return user


def get_visible_resident_ids(user: User, resident_id: UUID | None = None) -> list[UUID]:
    """
    Returns the residents whose records `user` may read.

    With `resident_id` it returns that resident alone, or raises AccessDeniedError.
    """
    if user.role == UserRole.RESIDENT:
        visible_ids = [user.id]
    else:
        visible_ids = [supervision.resident_id for supervision in user.supervisions.all()]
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
    residents = ResidentProfile.objects.filter(pk__in=get_visible_resident_ids(faculty))
    return list(residents.select_related("user", "specialty").order_by("user__full_name", "pk"))


def build_resident_name() -> Subquery:
    """Selects the name for the outer `resident_id`. A join would scan every college's users."""
    return Subquery(User.objects.filter(id=OuterRef("resident_id")).values("full_name"))


def get_supervision(faculty: User, resident_id: UUID) -> Supervision:
    supervision = faculty.supervisions.filter(resident_id=resident_id).first()
    if supervision is None:
        raise AccessDeniedError
    return supervision


def find_hod(department_id: UUID | None) -> User | None:
    active_hods = User.objects.filter(role=UserRole.HOD, status=AccountStatus.ACTIVE)
    return active_hods.filter(department_id=department_id).first() if department_id else None


def can_submit(resident: ResidentProfile) -> bool:
    return resident.user.status == AccountStatus.ACTIVE and resident.guide_id is not None
