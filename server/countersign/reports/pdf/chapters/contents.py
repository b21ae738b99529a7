from collections.abc import Sequence

from countersign.reports.pdf import styles
from countersign.reports.pdf.chapter import Chapter
from countersign.reports.pdf.logbook import Logbook, Section
from countersign.reports.pdf.page import RIGHT_ALIGNED_FRAME, Frame

SECTION_TITLES = {
    Section.SUMMARY: "Summary",
    Section.POSTINGS: "Rotations and DRP",
    Section.ACADEMIC_SESSIONS: "Academic sessions",
    Section.PROCEDURES: "Procedures and diagnostics",
    Section.TEACHING: "Teaching",
    Section.THESIS: "Thesis, research and certificates",
    Section.APPRAISALS: "Appraisals and AETCOM",
    Section.SIGN_OFFS: "Monthly sign-offs",
}
TITLE_FRAME = Frame(left=styles.CONTENT_LEFT + 24)


def add_contents(contents: Chapter, chapters: Sequence[Chapter], logbook: Logbook) -> None:
    """List `chapters`, the whole book. Its titles are constants and always fit one page."""
    contents.add_title()
    cover, *other_chapters = chapters
    page_number = len(cover.pages) + 1
    for chapter in other_chapters:
        if chapter is not contents:
            add_chapter_lines(contents, chapter, page_number)
        page_number += len(chapter.pages)
    contents.page.add_rule(contents.cursor, 0.35, styles.RULE_GRAY)

    omitted = [SECTION_TITLES[section] for section in Section if section not in logbook.sections]
    if omitted:
        contents.add_space(16)
        contents.add_paragraph(f"Left out of this export: {'; '.join(omitted)}.", styles.BODY_MUTED)


def add_chapter_lines(contents: Chapter, chapter: Chapter, page_number: int) -> None:
    contents.page.add_rule(contents.cursor, 0.35, styles.RULE_GRAY)
    contents.add_space(9)
    if chapter.number:
        contents.page.add_text(str(chapter.number), styles.HEADING, contents.cursor)
    add_line(contents, chapter.title, page_number, styles.HEADING)
    for bookmark in chapter.bookmarks:
        if bookmark.is_in_contents:
            add_line(contents, bookmark.title, page_number + bookmark.page_index, styles.BODY)
    contents.add_space(8)


def add_line(contents: Chapter, title: str, page_number: int, style: styles.TextStyle) -> None:
    contents.page.add_text(title, style, contents.cursor, TITLE_FRAME)
    contents.page.add_text(str(page_number), style, contents.cursor, RIGHT_ALIGNED_FRAME)
    contents.add_space(style.leading + 1)
