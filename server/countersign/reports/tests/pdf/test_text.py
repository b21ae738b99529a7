import re
from dataclasses import replace

import pytest

from countersign.reports.tests.pdf.examples import INDIC_TEXTS, PARTICULARS
from countersign.reports.tests.pdf.reading import (
    extract_actual_text,
    extract_text,
    render_entry,
    render_pdf,
)


@pytest.mark.parametrize(
    "notes",
    [
        "dose <max and >min",
        "I&D &amp; <b>drain</b> <br/>",
        r"(left) \right) 100%",
        "5 µg, ≥ 65, ≤ 2, ± 1, 38 °C",
        "↑ ↓ → ← ↔ ⇒",
        "β-blocker, Δ wave, λ chain",
        "₹500",
        "Na⁺ SpO₂ ①",
    ],
)
def test_notes_print_as_typed(notes):
    assert notes in extract_text(render_entry(notes=notes))


@pytest.mark.parametrize("line_break", ["\n", "\r\n", "\r"])
def test_line_break_starts_a_new_line(line_break):
    [page] = render_entry(notes=f"First step{line_break}Second step")
    assert "First step\nSecond step" in page.extract_text()


def test_note_of_4000_characters_prints_in_full():
    words = [f"w{index:03}" for index in range(800)]
    assert re.findall(r"w\d{3}", extract_text(render_entry(notes=" ".join(words)))) == words


@pytest.mark.parametrize("field_name", ["notes", "diagnosis"])
def test_row_taller_than_a_page_continues_on_the_next_pages(field_name):
    words = [f"w{index:03}" for index in range(150)]
    text = extract_text(render_entry(**{field_name: "\n".join(words)}))
    assert re.findall(r"w\d{3}", text) == words
    assert text.count("Verified by Score Continued from the previous page") == 2


def test_unbroken_word_of_200_characters_prints_in_full():
    assert extract_text(render_entry(title="W" * 200)).count("W") == 200


@pytest.mark.parametrize("character", ["😀", "中", "\x07", "\ue000"])
def test_character_without_a_font_prints_as_a_replacement(character):
    text = extract_text(render_entry(notes=f"before {character} after"))
    assert "before \N{REPLACEMENT CHARACTER} after" in text


@pytest.mark.parametrize("script", INDIC_TEXTS)
def test_indic_note_mixed_with_latin_reads_back_as_typed(script):
    notes = f"Consent from {INDIC_TEXTS[script]} (age 45)"
    assert extract_actual_text(render_entry(notes=notes)) == [notes]


@pytest.mark.parametrize("script", INDIC_TEXTS)
def test_indic_name_is_on_the_cover_and_in_every_header(script):
    name = f"Dr {INDIC_TEXTS[script]}"
    reader = render_pdf(particulars=replace(PARTICULARS, full_name=name), sections=frozenset())
    assert [name in extract_actual_text([page]) for page in reader.pages] == [True] * 4
