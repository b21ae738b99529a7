"""A small college with one account in each relation to `resident`. Every test gets its own."""

import secrets
from dataclasses import dataclass
from datetime import timedelta

from countersign.accounts.models import CoGuideLink, User, UserRole
from countersign.colleges.models import Department
from countersign.core.dates import get_today
from countersign.curriculum.models import CompetencyCategory, CompetencyItem, CountSource
from dev.people import CollegeBuilder

DAYS_SINCE_ADMISSION = 400


@dataclass(frozen=True)
class SampleCollege:
    department: Department
    other_department: Department
    admin: User
    hod: User
    guide: User
    co_guide: User
    unlinked_guide: User
    other_department_hod: User
    resident: User
    unlinked_resident: User
    competency: CompetencyItem


def create_sample_college() -> SampleCollege:
    suffix = secrets.token_hex(4)
    builder = CollegeBuilder(f"Sample Medical College {suffix}", f"{suffix}.example.edu")
    surgery = builder.create_department("General Surgery", "MS")
    paediatrics = builder.create_department("Paediatrics", "MD")
    admission_date = get_today() - timedelta(days=DAYS_SINCE_ADMISSION)

    guide = builder.create_user("Dr. Anil Rao", UserRole.GUIDE, surgery, "Associate Professor")
    co_guide = builder.create_user("Dr. Priya Deshmukh", UserRole.GUIDE, surgery, "Professor")
    resident = builder.create_resident("Dr. Meera Nair", surgery, admission_date, guide)
    CoGuideLink.objects.create(resident=resident.resident_profile, faculty=co_guide)

    return SampleCollege(
        department=surgery,
        other_department=paediatrics,
        admin=builder.create_user("Ramesh Kulkarni", UserRole.ADMIN),
        hod=builder.create_user("Dr. Kavita Shah", UserRole.HOD, surgery, "Professor and Head"),
        guide=guide,
        co_guide=co_guide,
        unlinked_guide=builder.create_user("Dr. Vivek Iyer", UserRole.GUIDE, surgery, "Professor"),
        other_department_hod=builder.create_user(
            "Dr. Leela Menon", UserRole.HOD, paediatrics, "Professor and Head"
        ),
        resident=resident,
        unlinked_resident=builder.create_resident("Dr. Sana Khan", surgery, admission_date, None),
        competency=CompetencyItem.objects.create(
            college=builder.college,
            specialty=resident.resident_profile.specialty,
            code="SAMPLE-01",
            title="Open appendicectomy",
            category=CompetencyCategory.PROCEDURE,
            required_performed=2,
            count_source=CountSource.COLLEGE,
        ),
    )
