"""Small generated documents for demo data and tests."""

from io import BytesIO
from typing import Any

from PIL import Image, ImageDraw
from reportlab.lib.pagesizes import A4
from reportlab.pdfgen.canvas import Canvas

INK_COLOR = "#0C2C66"


def build_pdf(title: str = "Sample document") -> bytes:
    output = BytesIO()
    canvas = Canvas(output, pagesize=A4, invariant=True)
    canvas.setTitle(title)
    canvas.setFont("Helvetica-Bold", 16)
    canvas.drawCentredString(A4[0] / 2, A4[1] * 2 / 3, title)
    canvas.save()
    return output.getvalue()


def build_image(
    image_format: str = "JPEG", title: str = "Sample certificate", **save_options: Any
) -> bytes:
    """Returns an 840 by 594 pixel image of a framed `title`."""
    image = Image.new("RGB", (840, 594), "#FFFDF5")
    drawing = ImageDraw.Draw(image)
    drawing.rectangle((24, 24, 816, 570), outline=INK_COLOR, width=6)
    drawing.text((420, 297), title, fill=INK_COLOR, anchor="mm", font_size=36)
    output = BytesIO()
    image.save(output, image_format, **save_options)
    return output.getvalue()
