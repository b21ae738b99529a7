"""The entry point of the PDF renderer."""

from threading import Lock
from typing import IO

from reportlab.lib.pagesizes import A4
from reportlab.pdfgen.canvas import Canvas

from countersign.reports.pdf.chapter import Chapter
from countersign.reports.pdf.chapters import (
    appraisals,
    certificate,
    contents,
    cover,
    entries,
    particulars,
    postings,
    sign_offs,
    summary,
    thesis,
)
from countersign.reports.pdf.drawing import draw_page
from countersign.reports.pdf.logbook import Logbook, Section
from countersign.reports.pdf.margins import add_footer, add_header
from countersign.reports.pdf.page import Page
from countersign.reports.pdf.styles import PAGE_HEIGHT

SECTION_WRITERS = {
    Section.SUMMARY: summary.add_summary,
    Section.POSTINGS: postings.add_postings,
    Section.ACADEMIC_SESSIONS: entries.add_academic_sessions,
    Section.PROCEDURES: entries.add_procedures,
    Section.TEACHING: entries.add_teaching,
    Section.THESIS: thesis.add_thesis,
    Section.APPRAISALS: appraisals.add_appraisals,
    Section.SIGN_OFFS: sign_offs.add_sign_offs,
}

# reportlab's fonts are process-wide and serve one document at a time. Rendering is CPU-bound
# Python, so threads lose no throughput when serialised.
_render_lock = Lock()


def write_logbook_pdf(logbook: Logbook, output: IO[bytes]) -> None:
    """Write `logbook` to `output` as a PDF and leave `output` open. Thread-safe."""
    with _render_lock:
        chapters = build_chapters(logbook)
        page_count = sum(len(chapter.pages) for chapter in chapters)
        canvas = create_canvas(logbook, output)
        for chapter in chapters:
            for page_index, page in enumerate(chapter.pages):
                is_cover = chapter is chapters[0]
                if not is_cover:
                    add_header(page, logbook.particulars)
                caption = "Countersign" if is_cover else chapter.title
                add_footer(page, caption, canvas.getPageNumber(), page_count)
                add_outline_entries(canvas, chapter, page_index)
                draw_page(canvas, page)
        canvas.save()


def build_chapters(logbook: Logbook) -> list[Chapter]:
    content_top = add_header(Page(), logbook.particulars)

    front_matter = []
    for title, add_content in (
        ("Cover", cover.add_cover),
        ("Certificate", certificate.add_certificate),
        ("Particulars", particulars.add_particulars),
    ):
        chapter = Chapter(title, content_top)
        add_content(chapter, logbook)
        front_matter.append(chapter)

    body = []
    selected_sections = [section for section in Section if section in logbook.sections]
    for number, section in enumerate(selected_sections, start=1):
        chapter = Chapter(contents.SECTION_TITLES[section], content_top, number)
        chapter.add_title()
        SECTION_WRITERS[section](chapter, logbook)
        body.append(chapter)

    contents_chapter = Chapter("Contents", content_top)
    chapters = [*front_matter, contents_chapter, *body]
    contents.add_contents(contents_chapter, chapters, logbook)
    return chapters


def create_canvas(logbook: Logbook, output: IO[bytes]) -> Canvas:
    canvas = Canvas(output, pagesize=A4, lang="en-IN")
    canvas.setTitle(f"Logbook of {logbook.particulars.full_name}")
    canvas.setAuthor(logbook.particulars.full_name)
    canvas.setSubject(logbook.particulars.course)
    canvas.setCreator("Countersign")
    canvas.showOutline()
    return canvas


def add_outline_entries(canvas: Canvas, chapter: Chapter, page_index: int) -> None:
    page_key = f"page-{canvas.getPageNumber()}"
    if page_index == 0:
        canvas.bookmarkPage(page_key)
        canvas.addOutlineEntry(chapter.title, page_key)
    for index, bookmark in enumerate(chapter.bookmarks):
        if bookmark.page_index == page_index:
            key = f"{page_key}-{index}"
            canvas.bookmarkPage(key, fit="FitH", top=PAGE_HEIGHT - bookmark.top)
            canvas.addOutlineEntry(bookmark.title, key, level=1)
