import pytest

from countersign.administration.roster.tests.rows import FACULTY, RESIDENT, get_imported_resident
from countersign.administration.tests.imports import get_messages, get_outcomes
from countersign.colleges.models import Department
from countersign.curriculum.models import CompetencyItem, DepartmentSpecialty, Specialty

ANATOMY_RESIDENT = RESIDENT | {"Department": "Anatomy", "Course": ""}


def test_preview_announces_new_departments_and_courses(import_rows):
    report = import_rows(ANATOMY_RESIDENT, is_confirmed=False).json()

    assert (report["new_departments"], report["new_courses"]) == (["Anatomy"], ["MD Anatomy"])
    assert not Department.objects.filter(name="Anatomy").exists()


def test_new_department_gets_its_course_and_module(import_rows):
    import_rows(ANATOMY_RESIDENT)

    offering = DepartmentSpecialty.objects.get(department__name="Anatomy")
    assert CompetencyItem.objects.filter(specialty=offering.specialty, code="AN-P01").exists()


def test_invalid_row_creates_no_department(import_rows):
    import_rows(FACULTY, ANATOMY_RESIDENT | {"Course": "MS Astrology"})

    assert not Department.objects.filter(name="Anatomy").exists()


@pytest.mark.parametrize("name", ["PAEDIATRICS", "Pediatrics", "Dept. of Paediatrics"])
def test_other_spelling_finds_the_stored_department(college, import_rows, name):
    import_rows(RESIDENT | {"Department": name, "Course": ""})

    assert get_imported_resident().user.department == college.other_department


def test_similar_subjects_are_separate_departments(import_rows):
    names = ["Neurology", "Urology", "Nephrology"]
    rows = [FACULTY | {"Department": name, "Email": f"{name}@example.org"} for name in names]

    assert get_outcomes(import_rows(*rows)) == ["added"] * 3
    assert Department.objects.filter(name__in=names).count() == 3


@pytest.mark.parametrize(
    ("cells", "expected"),
    [
        ({"Course": ""}, "MS General Surgery"),
        ({"Course": "M.S."}, "MS General Surgery"),
        ({"Course": "M.S. (Gen. Surgery)"}, "MS General Surgery"),
        ({"Course": "MD", "Speciality": "Pediatrics"}, "MD Paediatrics"),
        ({"Course": "MS", "Department": "OBG"}, "MS Obstetrics and Gynaecology"),
        ({"Course": "DCH"}, "Diploma Paediatrics (D.C.H.)"),
        ({"Course": "MCh Neurosurgery"}, "MCh Neurosurgery"),
        ({"Course": "MCh Neurosurgery (6 years)"}, "MCh Neurosurgery (6 years)"),
    ],
)
def test_course_is_recognised(import_rows, cells, expected):
    import_rows(RESIDENT | cells)

    assert get_imported_resident().specialty.display_name == expected


def test_every_listed_course_name_is_recognised(import_rows):
    names = [specialty.display_name for specialty in Specialty.objects.all()]
    rows = [
        RESIDENT | {"Course": name, "Email": f"{index}@example.org"}
        for index, name in enumerate(names)
    ]

    results = import_rows(*rows, is_confirmed=False).json()["rows"]

    assert [result["detail"].split(" · ")[0] for result in results] == names


def test_department_named_after_a_broad_specialty_implies_its_course(import_rows):
    courses = Specialty.objects.filter(degree__in=["MD", "MS"])
    rows = [
        RESIDENT | {"Department": course.name, "Course": "", "Email": f"{index}@example.org"}
        for index, course in enumerate(courses)
    ]

    assert get_outcomes(import_rows(*rows, is_confirmed=False)) == ["added"] * 38


def test_course_is_needed_where_the_department_offers_two(college, import_rows):
    urology = Specialty.objects.get(name="Urology")
    DepartmentSpecialty.objects.create(department=college.department, specialty=urology)

    assert get_messages(import_rows(RESIDENT | {"Course": ""})) == [
        "Course: Write MCh Urology or MS General Surgery."
    ]
