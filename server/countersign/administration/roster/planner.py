"""Decides what importing each row of a roster does. It saves nothing."""

from django.contrib.auth.hashers import make_password
from django.utils import timezone

from countersign.accounts.course import get_default_course_end_date
from countersign.accounts.models import (
    FACULTY_ROLES,
    AccountStatus,
    CoGuideLink,
    ResidentProfile,
    User,
    UserRole,
)
from countersign.administration.imports.reports import ImportOutcome
from countersign.administration.roster import columns
from countersign.administration.roster.catalog import CollegeCatalog
from countersign.administration.roster.comparison import find_differing_columns
from countersign.administration.roster.import_plan import RosterImportPlan
from countersign.administration.roster.rows import Person
from countersign.colleges.models import College
from countersign.core.row_level_security import bypass_row_level_security
from countersign.core.spreadsheets.columns import Column
from countersign.core.spreadsheets.errors import CellError

LINK_COLUMNS = (columns.GUIDE_EMAIL, columns.CO_GUIDE_EMAILS)
INACTIVE_ACCOUNT_MESSAGES: dict[str, str] = {
    AccountStatus.PENDING_LINK: "This person has already signed up. Approve them under People.",
    AccountStatus.DISABLED: "This account is disabled. You can enable it under People.",
}


class RosterPlanner:
    """Adds people to `plan`. A method that raises CellError leaves `plan` unchanged."""

    def __init__(self, college: College, file_emails: set[str]) -> None:
        self.plan = RosterImportPlan(college)
        self.catalog = CollegeCatalog(college.id)
        self.file_emails = file_emails
        users = college.users.select_related(
            "department", "resident_profile__specialty", "resident_profile__guide"
        ).prefetch_related("resident_profile__co_guide_links__faculty")
        self.users_by_email = {user.email: user for user in users}
        self.hods_by_department = {
            user.department_id: user for user in users if user.role == UserRole.HOD
        }
        outside_users = User.objects.filter(email__in=file_emails).exclude(college=college)
        with bypass_row_level_security():
            self.outside_emails = set(outside_users.values_list("email", flat=True))

    def plan_person(self, person: Person) -> tuple[ImportOutcome, list[str]]:
        if person.email in self.outside_emails:
            raise CellError(
                "Email: This address has an account that is not in your college. Ask the person "
                "to choose your college in their profile, or use another address."
            )
        user = self.users_by_email.get(person.email)
        if user is None:
            self.add_user(person)
            return ImportOutcome.ADDED, []
        if user.status != AccountStatus.ACTIVE:
            return ImportOutcome.KEPT, [INACTIVE_ACCOUNT_MESSAGES[user.status]]
        return self.merge_user(person, user)

    def add_user(self, person: Person) -> None:
        department = self.catalog.resolve_department(person.department_name)
        user = User(
            email=person.email,
            mobile=person.mobile,
            password=make_password(None),
            role=person.role,
            status=AccountStatus.ACTIVE,
            approved_at=timezone.now(),
            full_name=person.full_name,
            designation=person.designation,
            college=self.plan.college,
            department=department,
        )
        if person.role == UserRole.HOD:
            hod = self.hods_by_department.setdefault(department.id, user)
            if hod is not user:
                raise CellError(
                    f"Role: {hod.full_name} is already the head of {department.name}. "
                    "Write Faculty here. You can replace a head under College."
                )
        if enrolment := person.enrolment:
            specialty = self.catalog.resolve_course(enrolment.course_name, department)
            resident = ResidentProfile(
                user=user,
                specialty=specialty,
                batch_year=enrolment.batch_year,
                admission_date=enrolment.admission_date,
                course_end_date=get_default_course_end_date(enrolment.admission_date, specialty),
                registration_no=enrolment.registration_no,
            )
            if email := enrolment.guide_email:
                resident.guide = self.resolve_faculty(columns.GUIDE_EMAIL, email, user)
            self.link_co_guides(resident, enrolment.co_guide_emails)
            self.plan.residents.append(resident)
        self.plan.users.append(user)
        self.users_by_email[user.email] = user

    def merge_user(self, person: Person, user: User) -> tuple[ImportOutcome, list[str]]:
        """Links the guides of a resident who has none. Nothing else of `user` is overwritten."""
        differing_columns = find_differing_columns(person, user, self.catalog)
        outcome = ImportOutcome.KEPT if differing_columns else ImportOutcome.UNCHANGED
        messages = []
        has_new_guide = columns.GUIDE_EMAIL in differing_columns
        if person.enrolment and has_new_guide and user.resident_profile.guide is None:
            guide = self.resolve_faculty(columns.GUIDE_EMAIL, person.enrolment.guide_email, user)
            self.link_co_guides(user.resident_profile, person.enrolment.co_guide_emails)
            user.resident_profile.guide = guide
            self.plan.stored_residents_by_guide.setdefault(guide, []).append(user)
            outcome = ImportOutcome.UPDATED
            messages.append("This resident had no guide.")
            differing_columns = [
                column for column in differing_columns if column not in LINK_COLUMNS
            ]
        if differing_columns:
            labels = ", ".join(column.label.lower() for column in differing_columns)
            messages.append(
                f"The file differs from the account in: {labels}. Correct the account under People."
            )
        return outcome, messages

    def link_co_guides(self, resident: ResidentProfile, emails: list[str]) -> None:
        co_guides = [
            self.resolve_faculty(columns.CO_GUIDE_EMAILS, email, resident.user) for email in emails
        ]
        self.plan.co_guide_links += [
            CoGuideLink(resident=resident, faculty=faculty) for faculty in co_guides
        ]

    def resolve_faculty(self, column: Column, email: str, resident: User) -> User:
        faculty = self.users_by_email.get(email)
        if faculty is None and email in self.file_emails:
            problem = "has no valid faculty row in this file. Fix that row first"
        elif faculty is None or faculty.role not in FACULTY_ROLES:
            problem = "is not among the faculty of your college or of this file"
        elif faculty.status != AccountStatus.ACTIVE:
            problem = "is disabled or not yet approved"
        elif faculty.department_id != resident.department_id:
            problem = "belongs to another department"
        else:
            return faculty
        raise CellError(f"{column.label}: {email} {problem}.")
