"""Guide and co-guide links. Both ends of a link are in one department; its faculty is active."""

from collections.abc import Sequence
from uuid import UUID

from countersign.accounts.models import CoGuideLink, ResidentProfile, User
from countersign.administration.admin_log import record_admin_action
from countersign.administration.locks import lock_college, lock_person
from countersign.administration.notices import Notice, join_names, send_notices
from countersign.administration.people.selectors import (
    PeopleGroup,
    filter_people,
    get_department_faculty,
    get_person_department,
)
from countersign.core.errors import AccessDeniedError, RuleError


def assign_guide(residents: Sequence[User], guide: User, resident_notice: Notice) -> None:
    """Makes `guide` the guide of `residents`, and tells both."""
    resident_ids = [resident.id for resident in residents]
    ResidentProfile.objects.filter(pk__any=resident_ids).update(guide=guide)
    CoGuideLink.objects.filter(resident_id__any=resident_ids, faculty=guide).delete()
    title = "You have a new resident" if len(residents) == 1 else "You have new residents"
    body = f"You are now the guide of {join_names(residents)}."
    send_notices(Notice([guide], title, body), resident_notice)


def change_guide(residents: Sequence[User], guide: User) -> None:
    body = f"{guide.full_name} is now your guide and will review the entries that you submit."
    assign_guide(residents, guide, Notice(residents, "You have a new guide", body))


def lock_residents_and_faculty(
    admin: User, resident_ids: list[UUID], faculty_id: UUID
) -> tuple[list[User], User]:
    college_id = lock_college(admin)
    expected_count = len(set(resident_ids))
    if filter_people(college_id).filter(id__any=resident_ids).count() != expected_count:
        raise AccessDeniedError
    residents = list(
        filter_people(college_id, PeopleGroup.RESIDENTS)
        .filter(id__any=resident_ids)
        .select_related("department", "resident_profile")
    )
    if len(residents) != expected_count:
        raise RuleError("Only active residents can be linked.", field="resident_ids")
    if len({resident.department_id for resident in residents}) > 1:
        raise RuleError("Choose residents of one department.", field="resident_ids")
    department = get_person_department(residents[0])
    return residents, get_department_faculty(department, faculty_id, field="faculty_id")


def link_guide(admin: User, *, resident_ids: list[UUID], faculty_id: UUID) -> None:
    residents, guide = lock_residents_and_faculty(admin, resident_ids, faculty_id)
    if changed := [user for user in residents if user.resident_profile.guide_id != guide.id]:
        change_guide(changed, guide)
        record_admin_action(admin, f"Linked {guide.full_name} as guide of {join_names(changed)}")


def link_co_guide(admin: User, *, resident_ids: list[UUID], faculty_id: UUID) -> None:
    residents, faculty = lock_residents_and_faculty(admin, resident_ids, faculty_id)
    if guided := [user for user in residents if user.resident_profile.guide_id == faculty.id]:
        message = f"{faculty.full_name} is already the guide of {join_names(guided)}."
        raise RuleError(message, field="faculty_id")
    linked_ids = set(faculty.co_guide_links.values_list("resident_id", flat=True))
    if changed := [user for user in residents if user.id not in linked_ids]:
        CoGuideLink.objects.bulk_create(
            CoGuideLink(resident_id=user.id, faculty=faculty) for user in changed
        )
        names = join_names(changed)
        body = f"{faculty.full_name} can now read your logbook and give you feedback."
        send_notices(
            Notice([faculty], "You are now a co-guide", f"You can now give feedback to {names}."),
            Notice(changed, "You have a new co-guide", body),
        )
        record_admin_action(admin, f"Linked {faculty.full_name} as co-guide of {names}")


def unlink_co_guide(admin: User, *, resident_ids: list[UUID], faculty_id: UUID) -> None:
    residents, faculty = lock_residents_and_faculty(admin, resident_ids, faculty_id)
    linked_ids = set(faculty.co_guide_links.values_list("resident_id", flat=True))
    if changed := [user for user in residents if user.id in linked_ids]:
        faculty.co_guide_links.filter(resident_id__any=resident_ids).delete()
        description = f"Removed {faculty.full_name} as co-guide of {join_names(changed)}"
        record_admin_action(admin, description)


def move_residents(admin: User, guide_id: UUID, *, successor_id: UUID) -> None:
    """Gives every resident of the guide with `guide_id` to the successor."""
    guide = lock_person(admin, guide_id)
    if successor_id == guide.id:
        raise RuleError("Choose another guide.", field="successor_id")
    department = get_person_department(guide)
    successor = get_department_faculty(department, successor_id, field="successor_id")
    if residents := list(User.objects.filter(resident_profile__guide=guide)):
        change_guide(residents, successor)
        record_admin_action(
            admin, f"Moved {join_names(residents)} from {guide.full_name} to {successor.full_name}"
        )
