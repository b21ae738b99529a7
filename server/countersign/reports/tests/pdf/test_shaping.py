"""Compares the renderer's glyphs with those that HarfBuzz gives for the original font file."""

import pytest
import uharfbuzz
from reportlab.pdfbase.pdfmetrics import getFont

from countersign.reports.pdf.fonts import build_noto_typeface
from countersign.reports.pdf.shaping import shape_line
from countersign.reports.pdf.styles import CELL, CELL_STRONG
from countersign.reports.tests.pdf.examples import INDIC_TEXTS

TEXTS = [
    *INDIC_TEXTS.items(),
    ("Devanagari", "र्\N{ZERO WIDTH JOINER}य क्\N{ZERO WIDTH NON-JOINER}ष ट्ठूँ ज़्यादा"),
    ("Bengali", "রোগী।"),
]


def shape_with_harfbuzz(word, script, style):
    """Return each glyph's id, x and y."""
    typeface = build_noto_typeface(f"NotoSans{script}")
    font = uharfbuzz.Font(uharfbuzz.Face(typeface.path.read_bytes()))
    font.set_variations({"wght": style.weight})
    buffer = uharfbuzz.Buffer()
    buffer.add_str(word)
    buffer.guess_segment_properties()
    uharfbuzz.shape(font, buffer)
    scale = style.size * typeface.scale / font.face.upem
    glyphs, advance = [], 0
    for info, position in zip(buffer.glyph_infos, buffer.glyph_positions, strict=True):
        x, y = advance + position.x_offset, position.y_offset
        glyphs.append((info.codepoint, x * scale, y * scale))
        advance += position.x_advance
    return glyphs


def get_positioned_glyphs(line):
    glyphs = []
    for run in line.runs:
        font = getFont(run.font_name)
        for index, glyph in enumerate(run.glyphs):
            x = run.x + font.stringWidth(run.glyphs[:index], run.font_size)
            glyphs.append((font.face.charToGlyph[ord(glyph)], x, run.rise))
    return glyphs


@pytest.mark.parametrize("style", [CELL, CELL_STRONG], ids=["regular", "semibold"])
@pytest.mark.parametrize(("script", "text"), TEXTS, ids=[script for script, _ in TEXTS])
def test_indic_glyphs_and_positions_match_harfbuzz(script, text, style):
    for word in text.split():
        expected = [
            pytest.approx(glyph, abs=0.05) for glyph in shape_with_harfbuzz(word, script, style)
        ]
        assert get_positioned_glyphs(shape_line(word, style)) == expected
