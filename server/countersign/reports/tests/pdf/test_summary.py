from dataclasses import replace
from datetime import date

import pytest

from countersign.reports.pdf.logbook import Section
from countersign.reports.tests.pdf.examples import COMPETENCY, ENTRY
from countersign.reports.tests.pdf.reading import extract_text, render_section


def read_summary(**changes):
    return extract_text(render_section(Section.SUMMARY, **changes))


@pytest.mark.parametrize(
    ("count", "expected"),
    [
        (0, "No entry in this period awaits verification"),
        (1, "1 entry in this period still awaits verification"),
        (1200, "1,200 entries in this period still await verification"),
    ],
)
def test_summary_counts_entries_awaiting_verification(count, expected):
    assert expected in read_summary(awaiting_verification_count=count)


def test_training_year_changes_on_the_admission_anniversary():
    days = [date(2025, 1, 1), date(2025, 1, 2), date(2025, 1, 3)]
    text = read_summary(entries=[replace(ENTRY, activity_date=day) for day in days])
    assert "Type Year 1 Year 2 Year 3 Total" in text
    assert "Procedure 1 2 0 3" in text


def test_entry_after_the_course_end_is_counted():
    entry = replace(ENTRY, activity_date=date(2027, 1, 5))
    assert "Procedure 0 0 0 1 1" in read_summary(entries=[entry], end_date=date(2027, 1, 8))


def test_role_totals_exclude_entries_without_a_role():
    entries = [
        ENTRY,
        ENTRY,
        replace(ENTRY, role="assisted"),
        replace(ENTRY, type="seminar", role=""),
    ]
    expected = "Observed 0 0 0 0 Assisted 1 0 0 1 Performed 2 0 0 2 Total 3 0 0 3"
    assert expected in read_summary(entries=entries)


def test_mean_score_excludes_entries_without_a_score():
    entries = [replace(ENTRY, score=score) for score in (4, 5, None)]
    assert "4.5 Mean score" in read_summary(entries=entries)


def test_competency_shows_each_count_against_its_target():
    assert "7 / 5 1 / 2 \N{EN DASH} Incomplete" in read_summary(competencies=[COMPETENCY])


def test_complete_competencies_are_counted():
    complete = replace(COMPETENCY, is_complete=True)
    assert "1 of 2 complete" in read_summary(competencies=[COMPETENCY, complete])


def test_curriculum_count_names_its_source():
    assert "GS-001 · Target from the national curriculum" in read_summary(competencies=[COMPETENCY])


@pytest.mark.parametrize("count_source", ["default", "starter"])
def test_suggested_count_is_not_presented_as_a_national_requirement(count_source):
    text = read_summary(competencies=[replace(COMPETENCY, count_source=count_source)])
    assert "GS-001 · Starter target" in text
    assert "not a national requirement" in text
    assert "national curriculum" not in text
