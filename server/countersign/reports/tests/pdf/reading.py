"""Renders a logbook and reads it back with pypdf."""

from dataclasses import replace
from io import BytesIO

from pypdf import PdfReader

from countersign.reports.pdf.document import write_logbook_pdf
from countersign.reports.pdf.logbook import SECTION_BY_ENTRY_TYPE
from countersign.reports.tests.pdf.examples import ENTRY, LOGBOOK

FRONT_MATTER_PAGE_COUNT = 4


def render_pdf(logbook=LOGBOOK, **changes):
    output = BytesIO()
    write_logbook_pdf(replace(logbook, **changes), output)
    return PdfReader(output, strict=True)


def render_section(section, **changes):
    return render_pdf(sections=frozenset({section}), **changes).pages[FRONT_MATTER_PAGE_COUNT:]


def render_entry(**changes):
    entry = replace(ENTRY, **changes)
    return render_section(SECTION_BY_ENTRY_TYPE[entry.type], entries=[entry])


def extract_text(pages):
    """Return the characters of the printed glyphs, with whitespace collapsed."""
    return " ".join(word for page in pages for word in page.extract_text().split())


def extract_actual_text(pages):
    """Return the ActualText spans, which viewers use for search and copy and pypdf ignores."""
    return [
        operands[1]["/ActualText"]
        for page in pages
        for operands, operator in page.get_contents().operations
        if operator == b"BDC"
    ]
