"""Creates departments and approved accounts for the demo data and the tests."""

import json
from datetime import date
from functools import cache
from zlib import crc32

from django.conf import settings
from django.contrib.auth.hashers import make_password
from django.utils import timezone

from countersign.accounts.course import get_default_course_end_date
from countersign.accounts.models import AccountStatus, ResidentProfile, User, UserRole
from countersign.colleges.models import College, Department
from countersign.curriculum.models import DepartmentSpecialty, Specialty

DEMO_ACCOUNTS_PATH = settings.BASE_DIRECTORY.parent / "dev" / "demo-accounts.json"


@cache
def read_demo_password() -> str:
    return str(json.loads(DEMO_ACCOUNTS_PATH.read_text())["password"])


def read_demo_email(account_name: str) -> str:
    return str(json.loads(DEMO_ACCOUNTS_PATH.read_text())["emails"][account_name])


@cache
def get_demo_password_hash() -> str:
    return make_password(read_demo_password())


def build_resident_profile(
    user: User, specialty: Specialty, admission_date: date, guide: User | None
) -> ResidentProfile:
    return ResidentProfile(
        user=user,
        specialty=specialty,
        batch_year=admission_date.year,
        admission_date=admission_date,
        course_end_date=get_default_course_end_date(admission_date, specialty),
        registration_no=f"MMC/{admission_date.year}/{user.mobile[-5:]}",
        guide=guide,
    )


class CollegeBuilder:
    """The account of "Dr. Anil Rao" gets the email `anil.rao@<email_domain>`."""

    def __init__(self, name: str, email_domain: str) -> None:
        self.email_domain = email_domain
        self.college = College.objects.create(
            name=name, state="Maharashtra", privacy_contact=f"pg.office@{email_domain}"
        )

    def create_department(self, name: str, degree: str) -> Department:
        specialty, _ = Specialty.objects.get_or_create(name=name, degree=degree, course_years=3)
        department = Department.objects.create(college=self.college, name=name)
        DepartmentSpecialty.objects.create(department=department, specialty=specialty)
        return department

    def create_user(
        self,
        full_name: str,
        role: UserRole,
        department: Department | None = None,
        designation: str = "",
    ) -> User:
        mailbox = full_name.removeprefix("Dr. ").lower().replace(" ", ".")
        return User.objects.create(
            email=f"{mailbox}@{self.email_domain}",
            mobile=f"+9190000{crc32(mailbox.encode()) % 100_000:05}",
            password=get_demo_password_hash(),
            role=role,
            status=AccountStatus.ACTIVE,
            approved_at=timezone.now(),
            full_name=full_name,
            designation=designation,
            college=self.college,
            department=department,
        )

    def create_resident(
        self, full_name: str, department: Department, admission_date: date, guide: User | None
    ) -> User:
        user = self.create_user(full_name, UserRole.RESIDENT, department)
        specialty = Specialty.objects.get(offerings__department=department)
        build_resident_profile(user, specialty, admission_date, guide).save(force_insert=True)
        return user
