from typing import Any
from uuid import UUID

from django.db.models import Count, Prefetch, Q, QuerySet
from django.db.models.functions import Lower

from countersign.accounts.models import AccountStatus, User, UserRole
from countersign.administration.models import AdminLogEntry
from countersign.administration.people.selectors import (
    ACTIVE_FACULTY,
    ACTIVE_RESIDENT_COUNT,
    DETAILED_PEOPLE,
    PeopleGroup,
    count_groups,
    filter_people,
    list_people,
    sort_people,
)
from countersign.colleges.models import College, Department
from countersign.core.pagination import reload_rows
from countersign.curriculum.models import DepartmentSpecialty

OVERVIEW_ROW_COUNT = 3
IS_ACTIVE_RESIDENT = Q(users__role=UserRole.RESIDENT, users__status=AccountStatus.ACTIVE)
FACULTY = sort_people(ACTIVE_FACULTY)
OFFERINGS = DepartmentSpecialty.objects.select_related("specialty")
DETAILED_DEPARTMENTS = (
    Department.objects.annotate(
        person_count=Count("users"), resident_count=Count("users", filter=IS_ACTIVE_RESIDENT)
    )
    .prefetch_related(
        Prefetch("users", FACULTY.annotate(resident_count=ACTIVE_RESIDENT_COUNT), "faculty"),
        Prefetch("offerings", OFFERINGS.order_by("specialty__name", "specialty__degree")),
    )
    .order_by(Lower("name"))
)


def get_departments(college_id: UUID) -> QuerySet[Department]:
    """Returns the departments with everything that DepartmentDetailSerializer reads."""
    return DETAILED_DEPARTMENTS.filter(college_id=college_id)


def get_departments_without_hod(college_id: UUID) -> QuerySet[Department]:
    departments = Department.objects.filter(college_id=college_id)
    return departments.exclude(users__role=UserRole.HOD).order_by(Lower("name"))


def search_admin_log(college_id: UUID, search: str = "") -> QuerySet[AdminLogEntry]:
    entries = AdminLogEntry.objects.filter(college_id=college_id)
    for term in search.split():
        entries = entries.filter(Q(description__icontains=term) | Q(actor_name__icontains=term))
    return entries.order_by("-created_at", "-id")


def list_first_people(college_id: UUID, group: PeopleGroup, counts: dict[str, int]) -> list[User]:
    row_count = min(counts[group], OVERVIEW_ROW_COUNT)
    if row_count == 0:
        return []
    return list(reload_rows(list_people(college_id, group)[:row_count], DETAILED_PEOPLE))


def build_overview(college_id: UUID) -> dict[str, Any]:
    counts = count_groups(filter_people(college_id))
    departments = Department.objects.filter(college_id=college_id)
    department_count = departments.count()
    departments_without_hod = list(get_departments_without_hod(college_id))
    return {
        "setup": {
            "has_specialty": departments.filter(offerings__isnull=False).exists(),
            "has_people": counts[PeopleGroup.FACULTY] > 0 and counts[PeopleGroup.RESIDENTS] > 0,
            "has_hod": len(departments_without_hod) < department_count,
            "has_guide_link": counts[PeopleGroup.WITHOUT_GUIDE] < counts[PeopleGroup.RESIDENTS],
            "has_privacy_contact": College.objects.get(id=college_id).privacy_contact != "",
        },
        "people_counts": counts,
        "department_count": department_count,
        "waiting_people": list_first_people(college_id, PeopleGroup.WAITING, counts),
        "residents_without_guide": list_first_people(college_id, PeopleGroup.WITHOUT_GUIDE, counts),
        "departments_without_hod": departments_without_hod,
        "recent_actions": search_admin_log(college_id)[:OVERVIEW_ROW_COUNT],
    }
