"""Conversion of one line of text into positioned glyph runs, with font fallback."""

import unicodedata
from collections.abc import Iterator
from functools import cache, lru_cache
from itertools import groupby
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
DANDAS = "\N{DEVANAGARI DANDA}\N{DEVANAGARI DOUBLE DANDA}"
# Vowel signs and stacked consonants need more room than Latin ascenders and descenders.
INDIC_LEADING_RATIO = 1.6


class Run(NamedTuple):
    """Glyphs of one font at their natural advances, offset from the start of the baseline."""

    font_name: str
    font_size: float
    glyphs: str
    x: float = 0
    rise: float = 0


class Line(NamedTuple):
    text: str
    style: TextStyle
    runs: tuple[Run, ...]
    width: float
    height: float
    has_substitutions: bool  # Whether the glyphs differ from the characters of `text`.


def shape_line(text: str, style: TextStyle) -> Line:
    if get_simple_characters(style.typeface).issuperset(text):
        font = load_font(style.typeface, style.weight)
        run = Run(font.fontName, style.size, text)
        return Line(text, style, (run,), font.stringWidth(text, style.size), style.leading, False)

    runs: list[Run] = []
    width, height = 0.0, style.leading
    for typeface, pairs in groupby(assign_typefaces(text, style.typeface), key=itemgetter(0)):
        segment = "".join(character for _, character in pairs)
        segment_runs, segment_width = shape_segment(segment, typeface, style)
        runs.extend(run._replace(x=width + run.x) for run in segment_runs)
        width += segment_width
        if typeface.is_shaped and typeface is not style.typeface:
            height = max(height, style.size * INDIC_LEADING_RATIO)
    has_substitutions = "".join(run.glyphs for run in runs) != text
    return Line(text, style, tuple(runs), width, height, has_substitutions)


def is_mark(character: str) -> bool:
    return unicodedata.category(character).startswith("M")


def is_invisible(character: str) -> bool:
    """Return whether `character` is a format control or a variation selector."""
    return unicodedata.category(character) == "Cf" or "\ufe00" <= character <= "\ufe0f"


@cache
def get_simple_characters(typeface: Typeface) -> frozenset[str]:
    """Return the characters that `typeface` prints without shaping or substitution."""
    if typeface.is_shaped:
        return frozenset()
    return frozenset(
        character
        for character in get_characters(typeface)
        if not is_mark(character) and not is_invisible(character)
    )


def assign_typefaces(text: str, primary: Typeface) -> Iterator[tuple[Typeface, str]]:
    """Yield each character to print with its typeface; one that none covers is replaced."""
    typeface = primary
    for character in unicodedata.normalize("NFC", text):
        continues_script = is_mark(character) or character in JOINERS or character in DANDAS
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


@lru_cache(maxsize=8192)
def shape_segment(text: str, typeface: Typeface, style: TextStyle) -> tuple[tuple[Run, ...], float]:
    """Return the runs and the width of `text`, all of which `typeface` covers."""
    font = load_font(typeface, style.weight)
    size = style.size * typeface.scale
    if not typeface.is_shaped:
        return (Run(font.fontName, size, text),), font.stringWidth(text, size)

    fragment = (ABag(fontName=font.fontName, fontSize=size), text)
    _, (_, glyphs) = shapeFragWord([0, fragment], features={"liga": False}, force=True)
    # When reportlab draws shaped text itself, two consecutive raised marks leave the rest of the
    # page off its baseline. Each displaced glyph therefore starts a run with its own position.
    runs: list[Run] = []
    points_per_unit = size / 1000
    advance = 0.0
    natural_position = None
    for glyph, metrics in zip(glyphs, glyphs.__shapeData__, strict=True):
        x, rise = advance + metrics.x_offset, metrics.y_offset
        if (x, rise) == natural_position:
            runs[-1] = runs[-1]._replace(glyphs=runs[-1].glyphs + glyph)
        else:
            runs.append(
                Run(font.fontName, size, glyph, x * points_per_unit, rise * points_per_unit)
            )
        natural_position = (x + metrics.width, rise)
        advance += metrics.x_advance
    return tuple(runs), advance * points_per_unit
