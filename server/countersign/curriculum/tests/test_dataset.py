from collections import Counter

from countersign.curriculum.dataset import import_curriculum_module, read_rows
from countersign.curriculum.models import COUNT_FIELDS, CompetencyItem, Specialty

ITEM_ROWS = read_rows("competencies.csv") + read_rows("common_competencies.csv")


def import_codes(college, name, degree):
    specialty = Specialty.objects.get(name=name, degree=degree)
    import_curriculum_module(college.admin.college_id, specialty)
    return list(CompetencyItem.objects.filter(specialty=specialty).values_list("code", flat=True))


def test_migrated_database_has_every_course_under_its_own_name(db):
    assert len({specialty.display_name for specialty in Specialty.objects.all()}) == 116


def test_every_md_and_ms_course_has_a_module():
    courses = {(row["name"], row["degree"]) for row in read_rows("specialties.csv")}
    modules = {(row["specialty"], row["degree"]) for row in read_rows("competencies.csv")}

    assert modules == {(name, degree) for name, degree in courses if degree in ("MD", "MS")}


def test_codes_are_unique():
    assert Counter(row["code"] for row in ITEM_ROWS).most_common(1)[0][1] == 1


def test_item_without_a_national_count_is_required_once():
    rows = [row for row in ITEM_ROWS if row["count_source"] != "curriculum"]

    assert {sum(int(row[name]) for name in COUNT_FIELDS) for row in rows} == {1}


def test_module_has_the_specialty_items_and_the_common_items(college):
    codes = import_codes(college, "Paediatrics", "MD")

    assert Counter(code.split("-")[0] for code in codes) == {
        "PE": 74,
        "ACAD": 5,
        "TEACH": 2,
        "AETCOM": 3,
    }


def test_course_without_a_list_gets_the_common_items(college):
    assert len(import_codes(college, "Cardiology", "DM")) == 10


def test_second_import_adds_nothing(college):
    import_codes(college, "Paediatrics", "MD")

    assert len(import_codes(college, "Paediatrics", "MD")) == 84
