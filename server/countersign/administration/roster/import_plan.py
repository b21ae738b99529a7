from dataclasses import dataclass, field

from django.db import IntegrityError, transaction

from countersign.accounts.models import CoGuideLink, ResidentProfile, User
from countersign.administration.admin_log import record_admin_action
from countersign.administration.imports.reports import ImportReport
from countersign.administration.invitations import send_invitations
from countersign.administration.people.links import change_guide
from countersign.colleges.models import College, Department
from countersign.core.errors import ConflictError
from countersign.curriculum.dataset import import_curriculum_module
from countersign.curriculum.models import DepartmentSpecialty
from countersign.logbook.services.month_creation import create_course_months


@dataclass
class RosterImportPlan:
    """The unsaved records of an import, and the stored residents who get their first guide."""

    college: College
    report: ImportReport = field(default_factory=ImportReport)
    users: list[User] = field(default_factory=list)
    residents: list[ResidentProfile] = field(default_factory=list)
    stored_residents_by_guide: dict[User, list[User]] = field(default_factory=dict)
    co_guide_links: list[CoGuideLink] = field(default_factory=list)

    def get_new_departments(self) -> list[Department]:
        departments = {user.department for user in self.users if user.department}
        new_departments = departments - set(self.college.departments.all())
        return sorted(new_departments, key=lambda department: department.name)

    def get_new_offerings(self) -> list[DepartmentSpecialty]:
        offerings = DepartmentSpecialty.objects.filter(department__college=self.college)
        stored_keys = set(offerings.values_list("department_id", "specialty_id"))
        pairs = dict.fromkeys(
            (resident.user.department, resident.specialty) for resident in self.residents
        )
        return [
            DepartmentSpecialty(department=department, specialty=specialty)
            for department, specialty in pairs
            if department and (department.id, specialty.id) not in stored_keys
        ]

    def report_college_changes(self) -> None:
        self.report.new_departments = [department.name for department in self.get_new_departments()]
        self.report.new_courses = sorted(map(describe_offering, self.get_new_offerings()))

    def save(self, admin: User) -> None:
        changes = self.report.describe_changes()
        if not changes:
            return
        Department.objects.bulk_create(self.get_new_departments())
        for offering in DepartmentSpecialty.objects.bulk_create(self.get_new_offerings()):
            import_curriculum_module(self.college.id, offering.specialty)
        create_users(self.users)
        ResidentProfile.objects.bulk_create(self.residents)
        for guide, residents in self.stored_residents_by_guide.items():
            change_guide(residents, guide)
        CoGuideLink.objects.bulk_create(self.co_guide_links, ignore_conflicts=True)
        create_course_months(self.residents)
        send_invitations(self.college, self.users)
        record_admin_action(admin, f"Imported a roster: {changes}")


def describe_offering(offering: DepartmentSpecialty) -> str:
    course_name, department_name = offering.specialty.display_name, offering.department.name
    return course_name if department_name in course_name else f"{course_name} in {department_name}"


def create_users(users: list[User]) -> None:
    # A lock on each of 5,000 emails could exhaust PostgreSQL's lock table.
    try:
        with transaction.atomic():
            User.objects.bulk_create(users)
    except IntegrityError as error:
        message = "Someone in this file has just signed up. Nothing was imported. Try again."
        raise ConflictError(message) from error
