from datetime import date

from dateutil.relativedelta import relativedelta

from countersign.accounts.models import AccountStatus, CoGuideLink, ResidentProfile, User, UserRole
from countersign.colleges.models import Department
from countersign.core.dates import get_today
from countersign.curriculum.dataset import import_curriculum_module
from countersign.curriculum.models import CompetencyItem, CountSource, ItemOrigin, Specialty
from dev.demo.activities import CLINICAL_CASES
from dev.people import CollegeBuilder


def get_admission_date(course_year: int) -> date:
    return get_today() - relativedelta(years=course_year - 1, months=5, day=1)


def create_module(department: Department) -> None:
    """Imports the dataset's module and raises some counts, as a department would."""
    specialty = Specialty.objects.get(offerings__department=department)
    import_curriculum_module(department.college_id, specialty)
    titles = [case.title for case in CLINICAL_CASES[specialty.name]]
    CompetencyItem.objects.filter(specialty=specialty, title__in=titles).update(
        required_observed=3,
        required_assisted=5,
        required_performed=10,
        count_source=CountSource.COLLEGE,
        origin=ItemOrigin.FORM,
    )


def create_demo_college() -> list[ResidentProfile]:
    """Creates the departments, modules and people. Returns the residents who have a guide."""
    builder = CollegeBuilder("Indrayani Medical College", "example.edu")
    surgery = builder.create_department("General Surgery", "MS")
    paediatrics = builder.create_department("Paediatrics", "MD")
    create_module(surgery)
    create_module(paediatrics)

    builder.create_user("Ramesh Kulkarni", UserRole.ADMIN)
    shah = builder.create_user("Dr. Kavita Shah", UserRole.HOD, surgery, "Professor and Head")
    rao = builder.create_user("Dr. Anil Rao", UserRole.GUIDE, surgery, "Professor")
    deshmukh = builder.create_user(
        "Dr. Priya Deshmukh", UserRole.GUIDE, surgery, "Assistant Professor"
    )
    bose = builder.create_user("Dr. Sudip Bose", UserRole.HOD, paediatrics, "Professor and Head")
    menon = builder.create_user("Dr. Leela Menon", UserRole.GUIDE, paediatrics, "Professor")

    linked_residents = [
        builder.create_resident(name, department, get_admission_date(year), guide).resident_profile
        for name, department, year, guide in [
            ("Dr. Meera Nair", surgery, 2, rao),
            ("Dr. Rohit Sen", surgery, 3, rao),
            ("Dr. Farah Ali", surgery, 1, rao),
            ("Dr. Joel Thomas", surgery, 1, shah),
            ("Dr. Harpreet Gill", surgery, 2, shah),
            ("Dr. Karthik Subramanian", surgery, 3, shah),
            ("Dr. Ananya Mohanty", surgery, 1, rao),
            ("Dr. Nikhil Joshi", paediatrics, 3, menon),
            ("Dr. Tenzin Dolma", paediatrics, 2, menon),
            ("Dr. Divya Reddy", paediatrics, 2, bose),
            ("Dr. Imran Sheikh", paediatrics, 1, bose),
        ]
    ]
    for resident in linked_residents[:2]:
        CoGuideLink.objects.create(resident=resident, faculty=deshmukh)

    builder.create_resident("Dr. Sana Khan", paediatrics, get_admission_date(1), guide=None)
    applicants = [
        builder.create_resident("Dr. Arjun Patil", surgery, get_admission_date(1), guide=None),
        builder.create_user("Dr. Vivek Iyer", UserRole.GUIDE, paediatrics, "Associate Professor"),
    ]
    User.objects.filter(id__in=[user.id for user in applicants]).update(
        status=AccountStatus.PENDING_LINK, approved_at=None
    )
    return linked_residents
