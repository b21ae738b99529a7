"""A sequence of pages that content fills from top to bottom."""

from typing import NamedTuple

from countersign.reports.pdf.page import CONTENT_FRAME, Frame, Page
from countersign.reports.pdf.styles import CONTENT_BOTTOM, HEADING, TITLE, TextStyle
from countersign.reports.pdf.wrapping import wrap_text

# A heading moves to the next page unless its introduction and first table row can follow it.
MIN_HEADING_SPACE = 150


class Bookmark(NamedTuple):
    title: str
    page_index: int  # Within the chapter.
    top: float
    is_in_contents: bool


class Chapter:
    def __init__(self, title: str, content_top: float, number: int | None = None) -> None:
        self.title = title
        self.number = number
        self.content_top = content_top
        self.cursor = content_top
        self.pages = [Page()]
        self.bookmarks: list[Bookmark] = []

    @property
    def page(self) -> Page:
        return self.pages[-1]

    @property
    def remaining_height(self) -> float:
        return CONTENT_BOTTOM - self.cursor

    def start_page(self) -> None:
        self.pages.append(Page())
        self.cursor = self.content_top

    def ensure_space(self, height: float) -> None:
        if height > self.remaining_height:
            self.start_page()

    def add_space(self, height: float) -> None:
        self.cursor += height

    def add_paragraph(self, text: str, style: TextStyle, frame: Frame = CONTENT_FRAME) -> None:
        for line in wrap_text(text, style, frame.width):
            self.ensure_space(line.height)
            self.cursor = self.page.add_lines([line], self.cursor, frame)
        self.add_space(6)

    def add_title(self) -> None:
        self.add_space(8)
        self.add_paragraph(f"{self.number}   {self.title}" if self.number else self.title, TITLE)
        self.add_space(4)

    def add_heading(self, title: str) -> None:
        self.add_space(12)
        self.ensure_space(MIN_HEADING_SPACE)
        self.add_bookmark(title, is_in_contents=True)
        self.add_paragraph(title, HEADING)

    def add_bookmark(self, title: str, *, is_in_contents: bool = False) -> None:
        self.bookmarks.append(Bookmark(title, len(self.pages) - 1, self.cursor, is_in_contents))
