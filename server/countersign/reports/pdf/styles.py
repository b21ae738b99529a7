"""Page geometry and text styles. Lengths are points; vertical positions start at the top."""

from dataclasses import dataclass

from reportlab.lib.pagesizes import A4
from reportlab.lib.units import mm

from countersign.reports.pdf.fonts import SANS, SERIF, Typeface

PAGE_WIDTH, PAGE_HEIGHT = A4
CONTENT_LEFT = 30 * mm  # Includes the binding margin.
CONTENT_RIGHT = PAGE_WIDTH - 18 * mm
CONTENT_WIDTH = CONTENT_RIGHT - CONTENT_LEFT
CONTENT_BOTTOM = PAGE_HEIGHT - 23 * mm
HEADER_TOP = 13 * mm
FOOTER_TOP = PAGE_HEIGHT - 17 * mm

BLACK = 0.0
DARK_GRAY = 0.28
RULE_GRAY = 0.62
LIGHT_GRAY = 0.93


@dataclass(frozen=True, eq=False)
class TextStyle:
    typeface: Typeface
    size: float
    leading: float
    weight: int = 400
    gray: float = BLACK


COVER_TITLE = TextStyle(SERIF, 52, 62, weight=600)
CERTIFICATE_TITLE = TextStyle(SERIF, 32, 60, weight=600)
CERTIFICATE_NAME = TextStyle(SERIF, 18, 24, weight=600)
TITLE = TextStyle(SERIF, 22, 28, weight=600)
HEADING = TextStyle(SERIF, 13, 18, weight=600)
SMALL_HEADING = TextStyle(SERIF, 10, 13, weight=600)
PROSE = TextStyle(SERIF, 12.5, 20)
BODY = TextStyle(SANS, 10.5, 15)
BODY_MUTED = TextStyle(SANS, 10.5, 15, gray=DARK_GRAY)
CELL = TextStyle(SANS, 9, 11.5)
CELL_STRONG = TextStyle(SANS, 9, 11.5, weight=600)
CAPTION = TextStyle(SANS, 8.25, 11.5, gray=DARK_GRAY)
CAPTION_STRONG = TextStyle(SANS, 8.25, 11.5, weight=600)
