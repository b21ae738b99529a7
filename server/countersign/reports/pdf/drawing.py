"""Drawing of laid-out pages on a reportlab canvas, whose vertical axis starts at the bottom."""

from collections.abc import Iterable
from itertools import groupby

from reportlab.graphics.barcode.qr import QrCode
from reportlab.pdfgen.canvas import Canvas

from countersign.reports.pdf.page import Page, PositionedLine, QrLink
from countersign.reports.pdf.styles import BLACK, PAGE_HEIGHT


def draw_page(canvas: Canvas, page: Page) -> None:
    for left, top, width, height, gray in page.rectangles:
        canvas.setFillGray(gray)
        canvas.rect(left, PAGE_HEIGHT - top - height, width, height, stroke=0, fill=1)
    for qr_link in page.qr_links:
        draw_qr_link(canvas, qr_link)
    for has_substitutions, lines in groupby(page.lines, lambda item: item.line.has_substitutions):
        if has_substitutions:
            for line in lines:
                draw_line_with_actual_text(canvas, line)
        else:
            draw_lines(canvas, lines)
    canvas.showPage()


def draw_lines(canvas: Canvas, lines: Iterable[PositionedLine]) -> None:
    text_object = canvas.beginText()
    current_font, current_gray = None, None
    for line, left, baseline in lines:
        if line.style.gray != current_gray:
            current_gray = line.style.gray
            text_object.setFillGray(current_gray)
        for font_name, font_size, glyphs, _, x, rise in line.runs:
            if (font_name, font_size) != current_font:
                current_font = (font_name, font_size)
                text_object.setFont(font_name, font_size)
            text_object.setTextOrigin(left + x, PAGE_HEIGHT - baseline + rise)
            text_object.textOut(glyphs)
    canvas.drawText(text_object)


def draw_line_with_actual_text(canvas: Canvas, positioned_line: PositionedLine) -> None:
    """Attach the typed text to reordered or replaced glyphs, for search and copy."""
    encoded_text = positioned_line.line.text.encode("utf-16-be").hex()
    canvas.addLiteral(f"/Span <</ActualText <feff{encoded_text}>>> BDC")
    draw_lines(canvas, [positioned_line])
    canvas.addLiteral("EMC")


def draw_qr_link(canvas: Canvas, qr_link: QrLink) -> None:
    url, left, top, size = qr_link
    bottom = PAGE_HEIGHT - top - size
    canvas.setFillGray(BLACK)
    QrCode(url, width=size, height=size, qrLevel="M", qrBorder=0).drawOn(canvas, left, bottom)
    canvas.linkURL(url, (left, bottom, left + size, bottom + size))
