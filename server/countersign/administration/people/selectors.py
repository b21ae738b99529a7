from typing import Any
from uuid import UUID

from django.contrib.auth.hashers import UNUSABLE_PASSWORD_PREFIX
from django.contrib.postgres.expressions import ArraySubquery
from django.db import models
from django.db.models import Count, Func, OuterRef, Q, QuerySet, Value
from django.db.models.functions import JSONObject, Lower

from countersign.accounts.models import (
    FACULTY_ROLES,
    AccountStatus,
    CoGuideLink,
    ResidentProfile,
    User,
    UserRole,
)
from countersign.colleges.models import Department
from countersign.core.errors import RuleError
from countersign.core.expressions import build_row_count


class PeopleGroup(models.TextChoices):
    WAITING = "waiting"
    RESIDENTS = "residents"
    FACULTY = "faculty"
    WITHOUT_GUIDE = "without_guide"
    INVITED = "invited"
    ADMINS = "admins"
    DECLINED = "declined"
    DISABLED = "disabled"


IS_ACTIVE = Q(status=AccountStatus.ACTIVE)
IS_PENDING = Q(status=AccountStatus.PENDING_LINK)
GROUP_FILTERS: dict[str, Q] = {
    PeopleGroup.WAITING: IS_PENDING & Q(decline_reason=""),
    PeopleGroup.RESIDENTS: IS_ACTIVE & Q(role=UserRole.RESIDENT),
    PeopleGroup.FACULTY: IS_ACTIVE & Q(role__in=FACULTY_ROLES),
    PeopleGroup.WITHOUT_GUIDE: IS_ACTIVE & Q(role=UserRole.RESIDENT, resident_profile__guide=None),
    PeopleGroup.INVITED: IS_ACTIVE & Q(password__startswith=UNUSABLE_PASSWORD_PREFIX),
    PeopleGroup.ADMINS: IS_ACTIVE & Q(role=UserRole.ADMIN),
    PeopleGroup.DECLINED: IS_PENDING & ~Q(decline_reason=""),
    PeopleGroup.DISABLED: Q(status=AccountStatus.DISABLED),
}
ACTIVE_FACULTY = User.objects.filter(GROUP_FILTERS[PeopleGroup.FACULTY])
SEARCHED_FIELDS = ("full_name", "email", "mobile", "resident_profile__registration_no")

NAME_WITHOUT_TITLE = Func(
    Lower("full_name"),
    Value(r"^((dr|prof)[. ]+)+"),
    Value(""),
    function="regexp_replace",
    output_field=models.TextField(),
)
ACTIVE_RESIDENT_COUNT = build_row_count(
    ResidentProfile.objects.filter(guide_id=OuterRef("id"), user__status=AccountStatus.ACTIVE)
)
CO_GUIDES = ArraySubquery(
    CoGuideLink.objects.filter(resident_id=OuterRef("id"))
    .order_by("faculty__full_name")
    .values(
        json=JSONObject(
            id="faculty_id", full_name="faculty__full_name", designation="faculty__designation"
        )
    )
)


def filter_people(
    college_id: UUID,
    group: str | None = None,
    *,
    search: str = "",
    department_id: UUID | None = None,
    guide_id: UUID | None = None,
) -> QuerySet[User]:
    people = User.objects.filter(college_id=college_id)
    if group:
        people = people.filter(GROUP_FILTERS[group])
    if department_id:
        people = people.filter(department_id=department_id)
    if guide_id:
        people = people.filter(resident_profile__guide_id=guide_id)
    for term in search.split():
        matches = [(f"{field}__icontains", term) for field in SEARCHED_FIELDS]
        people = people.filter(Q(*matches, _connector=Q.OR))
    return people


def count_groups(people: QuerySet[User]) -> dict[str, int]:
    group_counts = {group: Count("id", filter=match) for group, match in GROUP_FILTERS.items()}
    return people.aggregate(total=Count("id"), **group_counts)


def sort_people(people: QuerySet[User]) -> QuerySet[User]:
    return people.annotate(sort_name=NAME_WITHOUT_TITLE).order_by("sort_name", "id")


# People with everything that PersonSerializer reads.
DETAILED_PEOPLE = (
    sort_people(User.objects.all())
    .annotate(resident_count=ACTIVE_RESIDENT_COUNT, co_guides=CO_GUIDES)
    .select_related("department", "resident_profile__specialty", "resident_profile__guide")
)


def list_people(college_id: UUID, group: str | None = None, **filters: Any) -> QuerySet[User]:
    people = sort_people(filter_people(college_id, group, **filters))
    # A new sign-up goes last, so that it does not move an Approve button that is about to be used.
    return people.order_by("updated_at", "id") if group == PeopleGroup.WAITING else people


def get_person(college_id: UUID, person_id: UUID) -> User:
    return DETAILED_PEOPLE.get(id=person_id, college_id=college_id)


def get_person_department(person: User) -> Department:
    if person.department is None:
        raise RuleError(f"{person.full_name} is not in a department.")
    return person.department


def get_department_faculty(department: Department, faculty_id: UUID, *, field: str) -> User:
    """Returns an active faculty member of `department`, or raises a RuleError for `field`."""
    try:
        return ACTIVE_FACULTY.get(id=faculty_id, department_id=department.id)
    except User.DoesNotExist as error:
        message = f"Choose an approved faculty member of {department.name}."
        raise RuleError(message, field=field) from error
