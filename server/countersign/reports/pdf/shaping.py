"""Conversion of one line of text into positioned glyph runs, with font fallback."""

import re
import unicodedata
from collections.abc import Iterator
from functools import cache, lru_cache
from itertools import groupby
from math import isclose
from operator import itemgetter
from typing import NamedTuple

from reportlab.lib.abag import ABag
from reportlab.pdfbase.ttfonts import shapeFragWord

from countersign.reports.pdf.fonts import (
    FALLBACK_TYPEFACES,
    NOTO_SANS,
    Typeface,
    get_characters,
    load_font,
)
from countersign.reports.pdf.styles import TextStyle

REPLACEMENT_CHARACTER = "\N{REPLACEMENT CHARACTER}"
JOINERS = "\N{ZERO WIDTH JOINER}\N{ZERO WIDTH NON-JOINER}"
# These belong to no single script, so they stay in the font of the preceding letter.
SCRIPT_NEUTRAL_CHARACTERS = f" {JOINERS}\N{DEVANAGARI DANDA}\N{DEVANAGARI DOUBLE DANDA}"
WORD_WITH_SPACE = re.compile(r"[^ ]+ ?| ")
# Vowel signs and stacked consonants need more room than Latin ascenders and descenders.
INDIC_LEADING_RATIO = 1.6
UNITS_PER_EM = 1000


class Run(NamedTuple):
    """Glyphs of one font at their natural advances, offset from the start of the baseline."""

    font_name: str
    font_size: float
    glyphs: str
    width: float
    x: float = 0
    rise: float = 0


class Line(NamedTuple):
    text: str
    style: TextStyle
    runs: tuple[Run, ...]
    width: float
    height: float

    @property
    def has_substitutions(self) -> bool:
        """Whether the glyphs differ from the characters of `text`."""
        return "".join([run.glyphs for run in self.runs]) != self.text


def shape_line(text: str, style: TextStyle) -> Line:
    if not style.typeface.is_shaped and get_simple_characters(style.typeface).issuperset(text):
        return shape_segment(text, style.typeface, style)
    words = [shape_word(word, style) for word in WORD_WITH_SPACE.findall(text)]
    return join_parts(words, text, style)


@lru_cache(maxsize=16384)
def shape_word(word: str, style: TextStyle) -> Line:
    segments = [
        shape_segment("".join(character for _, character in pairs), typeface, style)
        for typeface, pairs in groupby(assign_typefaces(word, style.typeface), key=itemgetter(0))
    ]
    return join_parts(segments, word, style)


def shape_segment(text: str, typeface: Typeface, style: TextStyle) -> Line:
    """Shape `text`, all of which `typeface` covers."""
    font = load_font(typeface, style.weight)
    size = style.size * typeface.scale
    if not typeface.is_shaped:
        run = Run(font.fontName, size, text, font.stringWidth(text, size))
        return Line(text, style, (run,), run.width, style.leading)

    fragment = (ABag(fontName=font.fontName, fontSize=size), text)
    _, (_, glyphs) = shapeFragWord([0, fragment], features={"liga": False}, force=True)
    # reportlab's own drawing of shaped text loses track of the text rise after two consecutive
    # displaced marks, so each displaced glyph starts a run with an explicit position.
    runs: list[Run] = []
    scale = size / UNITS_PER_EM
    width = 0.0
    for glyph, metrics in zip(glyphs, glyphs.__shapeData__, strict=True):
        x, rise = width + metrics.x_offset * scale, metrics.y_offset * scale
        append_run(runs, Run(font.fontName, size, glyph, metrics.width * scale, x, rise))
        width += metrics.x_advance * scale
    is_indic = typeface is not style.typeface
    height = max(style.leading, style.size * INDIC_LEADING_RATIO) if is_indic else style.leading
    return Line(text, style, tuple(runs), width, height)


def join_parts(parts: list[Line], text: str, style: TextStyle) -> Line:
    runs: list[Run] = []
    line_width = 0.0
    for part in parts:
        for font_name, font_size, glyphs, width, x, rise in part.runs:
            append_run(runs, Run(font_name, font_size, glyphs, width, line_width + x, rise))
        line_width += part.width
    return Line(
        text,
        style,
        tuple(runs),
        line_width,
        max((part.height for part in parts), default=style.leading),
    )


def append_run(runs: list[Run], run: Run) -> None:
    """Append `run`, or extend the last run if `run` starts where it ends."""
    if runs:
        font_name, font_size, glyphs, width, x, rise = runs[-1]
        if font_name == run.font_name and rise == run.rise and isclose(x + width, run.x):
            runs[-1] = Run(font_name, font_size, glyphs + run.glyphs, width + run.width, x, rise)
            return
    runs.append(run)


def is_mark(character: str) -> bool:
    return unicodedata.category(character).startswith("M")


def is_invisible(character: str) -> bool:
    """Return whether `character` is a format control or a variation selector."""
    return unicodedata.category(character) == "Cf" or "\ufe00" <= character <= "\ufe0f"


@cache
def get_simple_characters(typeface: Typeface) -> frozenset[str]:
    """Return the characters of `typeface` that print independently of their neighbours."""
    return frozenset(
        character
        for character in get_characters(typeface)
        if not is_mark(character) and not is_invisible(character)
    )


def assign_typefaces(text: str, primary: Typeface) -> Iterator[tuple[Typeface, str]]:
    """Yield each character to print with its typeface; one that none covers is replaced."""
    typeface = primary
    for character in unicodedata.normalize("NFC", text):
        continues_script = is_mark(character) or character in SCRIPT_NEUTRAL_CHARACTERS
        if continues_script and typeface.is_shaped and character in get_characters(typeface):
            yield typeface, character
        elif not is_invisible(character):
            typeface, printed_character = find_typeface(character, primary)
            yield typeface, printed_character


def find_typeface(character: str, primary: Typeface) -> tuple[Typeface, str]:
    for typeface in (primary, *FALLBACK_TYPEFACES):
        if character in get_characters(typeface):
            return typeface, character
    return (primary, " ") if character.isspace() else (NOTO_SANS, REPLACEMENT_CHARACTER)
