"""Font files, their character coverage and their registration with reportlab."""

from dataclasses import dataclass
from functools import cache
from importlib.resources import files
from importlib.resources.abc import Traversable
from io import BytesIO

import fontpkg
import uharfbuzz
from reportlab.pdfbase.pdfmetrics import registerFont
from reportlab.pdfbase.ttfonts import TTFont

INDIC_SCRIPTS = (
    "Devanagari",
    "Bengali",
    "Gujarati",
    "Gurmukhi",
    "Oriya",
    "Tamil",
    "Telugu",
    "Kannada",
    "Malayalam",
)
# reportlab writes an invalid ToUnicode map for higher code points.
MAX_CODE_POINT = 0xFFFF


@dataclass(frozen=True, eq=False)
class Typeface:
    name: str
    path: Traversable
    is_shaped: bool = False  # Whether HarfBuzz substitutes and positions its glyphs.
    scale: float = 1  # Matches its apparent size to that of SANS.


def build_noto_typeface(name: str, *, is_shaped: bool = False) -> Typeface:
    return Typeface(name, files("manimgx_fonts") / f"{name}[wght].ttf", is_shaped, scale=0.94)


SANS = Typeface("SourceSans3", fontpkg.path("Source Sans 3"))
SERIF = Typeface("SourceSerif4", fontpkg.path("Source Serif 4"), is_shaped=True)
NOTO_SANS = build_noto_typeface("NotoSans")
FALLBACK_TYPEFACES = (
    SANS,
    *(build_noto_typeface(f"NotoSans{script}", is_shaped=True) for script in INDIC_SCRIPTS),
    NOTO_SANS,
    build_noto_typeface("NotoSansSymbols"),
)


@cache
def get_characters(typeface: Typeface) -> frozenset[str]:
    code_points = uharfbuzz.Face(typeface.path.read_bytes()).unicodes
    return frozenset(chr(code) for code in code_points if ord(" ") <= code <= MAX_CODE_POINT)


@cache
def load_font(typeface: Typeface, weight: int) -> TTFont:
    """Register a static instance of `typeface`, because reportlab reads no variable font."""
    face = uharfbuzz.Face(typeface.path.read_bytes())
    subset_input = uharfbuzz.SubsetInput()
    subset_input.keep_everything()
    subset_input.pin_all_axes_to_default(face)
    subset_input.pin_axis_location(face, "wght", weight)
    name = f"{typeface.name}-{weight}"
    font = TTFont(name, BytesIO(uharfbuzz.subset(face, subset_input).blob.data))
    # Instances share their PostScript name, and reportlab keeps one font per name.
    font.face.name = name.encode()
    registerFont(font)
    return font
