from collections import defaultdict
from uuid import UUID

from countersign.administration.roster import subjects
from countersign.colleges.models import Department
from countersign.core.spreadsheets.errors import CellError, SpreadsheetError
from countersign.core.spreadsheets.text import get_match_key, quote_text
from countersign.curriculum.models import DepartmentSpecialty, Specialty

# Bounds the similarity searches, and the departments that a wrong column could create.
MAX_UNKNOWN_NAME_COUNT = 100


class CollegeCatalog:
    """Finds departments and courses by the names in a roster. It saves nothing."""

    def __init__(self, college_id: UUID) -> None:
        self.college_id = college_id
        specialties = list(Specialty.objects.order_by("course_years", "degree"))
        self.courses_by_key = subjects.index_courses(specialties)
        self.degree_keys = {get_match_key(specialty.degree) for specialty in specialties}
        self.subject_names = {
            subjects.get_subject_key(specialty.name): specialty.name for specialty in specialties
        }
        self.departments_by_name: dict[str, Department] = {}
        self.departments_by_subject: dict[str, Department] = {}
        for department in Department.objects.filter(college_id=college_id).order_by("created_at"):
            self.index_department(department)
        self.offered_courses: dict[UUID, list[Specialty]] = defaultdict(list)
        offerings = DepartmentSpecialty.objects.filter(department__college_id=college_id)
        for offering in offerings.select_related("specialty").order_by("specialty__degree"):
            self.offered_courses[offering.department_id].append(offering.specialty)
        self.similar_names: dict[str, str | None] = {}

    def index_department(self, department: Department) -> None:
        subject_key = subjects.get_subject_key(department.name)
        self.departments_by_name[get_match_key(department.name)] = department
        self.departments_by_subject.setdefault(subject_key, department)
        self.subject_names[subject_key] = department.name

    def resolve_department(self, name: str) -> Department:
        """Returns the stored department, or an unsaved one unless `name` looks like a typo."""
        subject_key = subjects.get_subject_key(name)
        exact_match = self.departments_by_name.get(get_match_key(name))
        if department := exact_match or self.departments_by_subject.get(subject_key):
            return department
        if subject_key not in self.subject_names and (similar := self.suggest_subject(subject_key)):
            raise CellError(
                f"Department: {quote_text(name)} looks like {quote_text(similar)}. "
                "Correct it, or add it under College first."
            )
        department = Department(college_id=self.college_id, name=name)
        self.index_department(department)
        return department

    def resolve_course(self, name: str, department: Department) -> Specialty:
        offered = self.offered_courses[department.id]
        candidates = self.find_courses(name, department)
        candidates = [course for course in candidates if course in offered] or candidates
        # The longer of two courses with one name must be offered, or named with its years.
        if len({(course.degree, course.name) for course in candidates}) == 1:
            return candidates[0]
        if candidates:
            choices = " or ".join(course.display_name for course in candidates)
            raise CellError(f"Course: Write {choices}.")
        if not name:
            raise CellError("Course is missing.")
        raise CellError(
            f"Course: {quote_text(name)} is not a recognised course. "
            "The template’s Courses sheet lists them."
        )

    def find_courses(self, name: str, department: Department) -> list[Specialty]:
        key = subjects.get_spelling_key(name)
        if key and key not in self.degree_keys:
            return self.courses_by_key.get(key, [])
        # `name` is empty or only a degree, so the department determines the subject.
        offered = self.offered_courses[department.id]
        matches = [course for course in offered if key in ("", get_match_key(course.degree))]
        return matches or self.courses_by_key.get(
            key + subjects.get_subject_key(department.name), []
        )

    def suggest_subject(self, subject_key: str) -> str | None:
        if subject_key not in self.similar_names:
            if len(self.similar_names) == MAX_UNKNOWN_NAME_COUNT:
                raise SpreadsheetError(
                    f"This file names more than {MAX_UNKNOWN_NAME_COUNT} unknown departments. "
                    "Check that the Department column is the right one."
                )
            similar_name = subjects.find_similar_name(subject_key, self.subject_names)
            self.similar_names[subject_key] = similar_name
        return self.similar_names[subject_key]
