"""A laid-out page. Drawing waits until the page count and every page number are known."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from enum import Enum
from typing import NamedTuple

from countersign.reports.pdf.shaping import Line
from countersign.reports.pdf.styles import BLACK, CONTENT_LEFT, CONTENT_WIDTH, TextStyle
from countersign.reports.pdf.wrapping import wrap_text


class Alignment(float, Enum):
    """The share of a line's free width that lies to its left."""

    LEFT = 0.0
    CENTER = 0.5
    RIGHT = 1.0


class Frame(NamedTuple):
    """A horizontal extent of the page."""

    left: float = CONTENT_LEFT
    width: float = CONTENT_WIDTH
    alignment: Alignment = Alignment.LEFT


CONTENT_FRAME = Frame()
CENTERED_FRAME = Frame(alignment=Alignment.CENTER)
RIGHT_ALIGNED_FRAME = Frame(alignment=Alignment.RIGHT)


class PositionedLine(NamedTuple):
    line: Line
    left: float
    baseline: float


class Rectangle(NamedTuple):
    left: float
    top: float
    width: float
    height: float
    gray: float = BLACK


class QrLink(NamedTuple):
    url: str
    left: float
    top: float
    size: float


@dataclass
class Page:
    lines: list[PositionedLine] = field(default_factory=list)
    rectangles: list[Rectangle] = field(default_factory=list)
    qr_links: list[QrLink] = field(default_factory=list)

    def add_lines(self, lines: Iterable[Line], top: float, frame: Frame) -> float:
        """Stack `lines` from `top` and return the position below them."""
        for line in lines:
            left = frame.left + (frame.width - line.width) * frame.alignment
            baseline = top + line.style.leading / 2 + line.style.size / 3
            self.lines.append(PositionedLine(line, left, baseline))
            top += line.height
        return top

    def add_text(
        self, text: str, style: TextStyle, top: float, frame: Frame = CONTENT_FRAME
    ) -> float:
        """Wrap `text` in `frame` and return the position below it."""
        return self.add_lines(wrap_text(text, style, frame.width), top, frame)

    def add_rule(
        self, top: float, thickness: float, gray: float = BLACK, frame: Frame = CONTENT_FRAME
    ) -> None:
        self.rectangles.append(Rectangle(frame.left, top, frame.width, thickness, gray))

    def add_border(self, bounds: Rectangle, thickness: float) -> None:
        self.rectangles += [
            bounds._replace(height=thickness),
            bounds._replace(width=thickness),
            bounds._replace(top=bounds.top + bounds.height - thickness, height=thickness),
            bounds._replace(left=bounds.left + bounds.width - thickness, width=thickness),
        ]


def measure_height(lines: Iterable[Line]) -> float:
    return sum(line.height for line in lines)
