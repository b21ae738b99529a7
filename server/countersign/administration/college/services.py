from collections.abc import Sequence
from uuid import UUID

from countersign.accounts.models import AccountStatus, User
from countersign.administration.admin_log import record_admin_action
from countersign.administration.locks import lock_college, lock_department
from countersign.administration.people.duties import promote_to_hod
from countersign.administration.people.selectors import get_department_faculty
from countersign.colleges.models import College, Department
from countersign.core.errors import ConflictError, RuleError
from countersign.core.text import collapse_whitespace
from countersign.curriculum.dataset import import_curriculum_module
from countersign.curriculum.models import Specialty


def set_privacy_contact(admin: User, *, privacy_contact: str) -> College:
    college = College.objects.get(id=lock_college(admin))
    if college.privacy_contact != privacy_contact:
        college.privacy_contact = privacy_contact
        college.save()
        record_admin_action(admin, f"Set the privacy contact to {privacy_contact}")
    return college


def save_department(department: Department, name: str) -> None:
    department.name = collapse_whitespace(name)
    siblings = Department.objects.filter(college_id=department.college_id).exclude(id=department.id)
    if siblings.filter(name__iexact=department.name).exists():
        raise RuleError("The college already has a department with this name.", field="name")
    department.save()


def create_department(admin: User, *, name: str, specialty_ids: Sequence[UUID] = ()) -> Department:
    department = Department(college_id=lock_college(admin))
    save_department(department, name)
    record_admin_action(admin, f"Created the department {department.name}")
    for specialty_id in specialty_ids:
        offer_specialty(admin, department.id, specialty_id)
    return department


def rename_department(admin: User, department_id: UUID, *, name: str) -> None:
    department = lock_department(admin, department_id)
    previous_name = department.name
    save_department(department, name)
    if department.name != previous_name:
        record_admin_action(admin, f"Renamed the department {previous_name} to {department.name}")


def delete_department(admin: User, department_id: UUID) -> None:
    department = lock_department(admin, department_id)
    if department.users.exists():
        raise ConflictError(
            f"{department.name} still has people. Move them to another department first."
        )
    department.delete()
    record_admin_action(admin, f"Removed the department {department.name}")


def appoint_hod(admin: User, department_id: UUID, *, faculty_id: UUID) -> None:
    department = lock_department(admin, department_id)
    promote_to_hod(admin, get_department_faculty(department, faculty_id, field="faculty_id"))


def offer_specialty(admin: User, department_id: UUID, specialty_id: UUID) -> None:
    """Also gives the college the specialty's bundled module."""
    department = lock_department(admin, department_id)
    specialty = Specialty.objects.get(id=specialty_id)
    _, is_created = department.offerings.get_or_create(specialty=specialty)
    if is_created:
        import_curriculum_module(department.college_id, specialty)
        record_admin_action(admin, f"Added {specialty.display_name} to {department.name}")


def withdraw_specialty(admin: User, department_id: UUID, specialty_id: UUID) -> None:
    """The college keeps the specialty's module, with its edits."""
    department = lock_department(admin, department_id)
    offering = department.offerings.select_related("specialty").get(specialty_id=specialty_id)
    specialty_name = offering.specialty.display_name
    residents = department.users.filter(resident_profile__specialty_id=specialty_id)
    if residents.exclude(status=AccountStatus.DISABLED).exists():
        raise ConflictError(f"{specialty_name} still has residents. Change their specialty first.")
    offering.delete()
    record_admin_action(admin, f"Removed {specialty_name} from {department.name}")
