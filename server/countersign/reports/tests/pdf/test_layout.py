from dataclasses import replace
from itertools import combinations

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st
from reportlab.lib.units import mm

from countersign.reports.pdf import styles
from countersign.reports.pdf.document import build_chapters
from countersign.reports.pdf.logbook import Faculty
from countersign.reports.pdf.wrapping import wrap_text
from countersign.reports.tests.pdf.examples import ENTRY, FULL_LOGBOOK, INDIC_TEXTS, PARTICULARS

ARBITRARY_TEXT = st.text(
    st.characters(codec="utf-8")
    | st.characters(min_codepoint=0x900, max_codepoint=0xD7F)
    | st.sampled_from(" \n\N{ZERO WIDTH JOINER}"),
    max_size=200,
)


@pytest.fixture(params=["Lakshminarayana ", "W", "A\n", INDIC_TEXTS["Malayalam"]])
def pages_with_longest_values(request):
    value = (request.param * 200)[:200]
    faculty = Faculty(name=value, designation=value)
    particulars = replace(
        PARTICULARS, full_name=value, college=value, department=value, guide=faculty, hod=faculty
    )
    entry = replace(ENTRY, title=value, diagnosis=value, verifier=faculty, notes=value * 20)
    chapters = build_chapters(replace(FULL_LOGBOOK, particulars=particulars, entries=[entry] * 2))
    return [page for chapter in chapters for page in chapter.pages]


def is_overlapping(first, second):
    return (
        abs(first.baseline - second.baseline) < min(first.line.style.size, second.line.style.size)
        and first.left < second.left + second.line.width
        and second.left < first.left + first.line.width
    )


def test_longest_values_stay_inside_the_margins(pages_with_longest_values):
    lines = [line for page in pages_with_longest_values for line in page.lines]
    assert min(left for _, left, _ in lines) >= 30 * mm
    assert max(left + line.width for line, left, _ in lines) <= styles.CONTENT_RIGHT + 0.01
    assert max(baseline for _, _, baseline in lines) <= styles.CONTENT_BOTTOM


def test_longest_values_do_not_overlap(pages_with_longest_values):
    overlapping_texts = [
        (first.line.text, second.line.text)
        for page in pages_with_longest_values
        for first, second in combinations(page.lines, 2)
        if is_overlapping(first, second)
    ]
    assert overlapping_texts == []


def test_name_that_fills_the_page_header_is_rejected():
    particulars = replace(PARTICULARS, full_name="W" * 2000)
    with pytest.raises(ValueError, match=r"full_name \(2000 characters\)"):
        build_chapters(replace(FULL_LOGBOOK, particulars=particulars))


def test_long_indic_word_breaks_between_syllables():
    lines = wrap_text("क्षि" * 50, styles.CELL, 60)
    assert len(lines) > 1
    assert {line.text.replace("क्षि", "") for line in lines} == {""}


@pytest.mark.parametrize("style", [styles.CELL, styles.PROSE], ids=["sans", "serif"])
def test_blank_line_and_indentation_are_kept(style):
    assert [line.text for line in wrap_text("a\n\n  b", style, 60)] == ["a", "", "  b"]


@settings(deadline=None, derandomize=True)
@given(ARBITRARY_TEXT, st.sampled_from([styles.CELL, styles.PROSE]))
def test_wrapping_keeps_every_non_whitespace_character(text, style):
    wrapped_text = "".join(line.text for line in wrap_text(text, style, 60))
    assert "".join(wrapped_text.split()) == "".join(text.split())
