"""Tables that continue over pages. Each row is laid out once, so the cost is linear."""

from bisect import bisect_right
from collections.abc import Sequence
from itertools import accumulate
from typing import NamedTuple

from countersign.reports.pdf import styles
from countersign.reports.pdf.chapter import Chapter
from countersign.reports.pdf.page import Alignment, Frame, measure_height
from countersign.reports.pdf.shaping import Line
from countersign.reports.pdf.wrapping import wrap_text

PADDING = 4
NOTES_GAP = 2
GROUP_HEADING_HEIGHT = 17.5
LABEL_FRAME = Frame(styles.CONTENT_LEFT + PADDING, styles.CONTENT_WIDTH - 2 * PADDING)
# A row that does not fit splits only if this much of it stays on the current page.
MIN_SPLIT_HEIGHT = 110

# A plain string, or paragraphs with their styles. An empty paragraph takes no space.
Cell = str | Sequence[tuple[str, styles.TextStyle]]
Row = Sequence[Cell]


class Column(NamedTuple):
    heading: str
    relative_width: float
    alignment: Alignment = Alignment.LEFT


class Table:
    """A table at the chapter's cursor. The header precedes the first row of every page."""

    def __init__(
        self, chapter: Chapter, columns: Sequence[Column], notes_column_index: int = 0
    ) -> None:
        """A row's notes span from the column at `notes_column_index` to the right edge."""
        self._chapter = chapter
        self._frames = build_frames(columns)
        notes_left = self._frames[notes_column_index].left
        self._notes_frame = Frame(notes_left, styles.CONTENT_RIGHT - PADDING - notes_left)
        self._header = self._wrap_row(
            [[(column.heading, styles.CAPTION_STRONG)] for column in columns]
        )
        self._has_header = False

    def add_row(self, row: Row, *, notes: str = "", group_heading: str = "") -> None:
        """Add `row` with `notes` below it. A `group_heading` is bookmarked and stays with it."""
        cells = self._wrap_row(row)
        note_lines = wrap_cell(notes, self._notes_frame)
        notes_gap = NOTES_GAP if notes else 0
        height = measure_row(cells) + notes_gap + measure_height(note_lines)
        required_height = min(height, MIN_SPLIT_HEIGHT)
        self._ensure_space(required_height + (GROUP_HEADING_HEIGHT if group_heading else 0))
        if group_heading:
            self._add_group_heading(group_heading)
        self._chapter.add_space(PADDING)
        self._add_cells(cells, self._frames)
        self._chapter.add_space(notes_gap)
        self._add_cells([note_lines], [self._notes_frame])
        self._chapter.add_space(PADDING)
        self._chapter.page.add_rule(self._chapter.cursor, 0.35, styles.RULE_GRAY)

    def _wrap_row(self, row: Row) -> list[list[Line]]:
        return [wrap_cell(cell, frame) for cell, frame in zip(row, self._frames, strict=True)]

    def _ensure_space(self, height: float) -> None:
        if not self._has_header:
            self._chapter.ensure_space(measure_row(self._header) + height)
            self._add_header()
        elif height > self._chapter.remaining_height:
            self._chapter.start_page()
            self._add_header()

    def _add_header(self) -> None:
        self._has_header = True
        self._chapter.page.add_rule(self._chapter.cursor, 0.9)
        if any(self._header):
            self._chapter.add_space(PADDING)
            self._position_cells(self._header, self._frames)
            self._chapter.add_space(PADDING)
            self._chapter.page.add_rule(self._chapter.cursor, 0.5)

    def _add_group_heading(self, title: str) -> None:
        chapter = self._chapter
        chapter.add_bookmark(title)
        chapter.page.add_rule(chapter.cursor + 0.5, GROUP_HEADING_HEIGHT - 0.5, styles.LIGHT_GRAY)
        chapter.page.add_text(title, styles.CELL_STRONG, chapter.cursor + 3, LABEL_FRAME)
        chapter.add_space(GROUP_HEADING_HEIGHT)

    def _add_cells(self, cells: list[list[Line]], frames: Sequence[Frame]) -> None:
        chapter = self._chapter
        while any(cells) and max(map(measure_height, cells)) > chapter.remaining_height:
            parts = [split_lines(lines, chapter.remaining_height) for lines in cells]
            self._position_cells([head for head, _ in parts], frames)
            cells = [tail for _, tail in parts]
            chapter.start_page()
            self._add_header()
            chapter.add_space(PADDING)
            chapter.add_paragraph("Continued from the previous page", styles.CAPTION, LABEL_FRAME)
        self._position_cells(cells, frames)

    def _position_cells(self, cells: list[list[Line]], frames: Sequence[Frame]) -> None:
        page, top = self._chapter.page, self._chapter.cursor
        self._chapter.cursor = max(
            page.add_lines(lines, top, frame) for lines, frame in zip(cells, frames, strict=True)
        )


def add_table(
    chapter: Chapter, columns: Sequence[Column], rows: Sequence[Row], empty_message: str = ""
) -> None:
    if not rows:
        chapter.add_paragraph(empty_message, styles.BODY_MUTED)
        return
    table = Table(chapter, columns)
    for row in rows:
        table.add_row(row)
    chapter.add_space(8)


def emphasize_text(text: str) -> Cell:
    return [(text, styles.CELL_STRONG)]


def build_frames(columns: Sequence[Column]) -> list[Frame]:
    scale = styles.CONTENT_WIDTH / sum(column.relative_width for column in columns)
    frames = []
    left = styles.CONTENT_LEFT
    for column in columns:
        width = column.relative_width * scale
        frames.append(Frame(left + PADDING, width - 2 * PADDING, column.alignment))
        left += width
    return frames


def wrap_cell(cell: Cell, frame: Frame) -> list[Line]:
    paragraphs = [(cell, styles.CELL)] if isinstance(cell, str) else cell
    return [line for text, style in paragraphs for line in wrap_text(text, style, frame.width)]


def measure_row(cells: list[list[Line]]) -> float:
    return max(map(measure_height, cells)) + 2 * PADDING


def split_lines(lines: list[Line], max_height: float) -> tuple[list[Line], list[Line]]:
    line_count = bisect_right(list(accumulate(line.height for line in lines)), max_height)
    return lines[:line_count], lines[line_count:]
