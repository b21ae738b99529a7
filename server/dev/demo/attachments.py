import math
from io import BytesIO

from django.core.files.base import ContentFile
from PIL import Image, ImageDraw

from countersign.accounts.models import ResidentProfile
from countersign.core.dates import get_today
from countersign.core.uploads.validation import validate_upload
from countersign.logbook.models import EntryRole, EntryStatus, EntryType
from countersign.logbook.services.attachments import set_attachment
from countersign.logbook.services.entries import create_entry, update_entry

# ECG paper runs at 25 mm/s, so a beat of 20 mm is 75 beats a minute.
PIXELS_PER_MM = 16
WIDTH_MM, HEIGHT_MM, BASELINE_MM, BEAT_MM = 80, 40, 25, 20
# The position within a beat, height and width, in mm, of the P, Q, R, S and T waves.
WAVES = [(4, 1.3, 0.8), (7.2, -1, 0.2), (7.8, 12, 0.3), (8.5, -2.5, 0.25), (14, 3, 1.4)]


def get_trace_offset(position_mm: float) -> float:
    return sum(
        height * math.exp(-(((position_mm % BEAT_MM - centre) / width) ** 2))
        for centre, height, width in WAVES
    )


def draw_rhythm_strip() -> bytes:
    image = Image.new("RGB", (WIDTH_MM * PIXELS_PER_MM, HEIGHT_MM * PIXELS_PER_MM), "#FFF7F5")
    canvas = ImageDraw.Draw(image)
    for step_mm, colour in [(1, "#F9D9D4"), (5, "#EFA9A0")]:
        for offset in range(0, image.width, step_mm * PIXELS_PER_MM):
            canvas.line([(offset, 0), (offset, image.height)], colour, width=2)
            canvas.line([(0, offset), (image.width, offset)], colour, width=2)
    points = [
        (x, (BASELINE_MM - get_trace_offset(x / PIXELS_PER_MM)) * PIXELS_PER_MM)
        for x in range(image.width)
    ]
    canvas.line(points, "#1B1B1B", width=4, joint="curve")
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def create_demo_attachment(resident: ResidentProfile) -> None:
    """Submits an entry of `resident` with a drawn ECG."""
    entry = create_entry(
        resident.user,
        type=EntryType.DIAGNOSTIC,
        role=EntryRole.PERFORMED,
        activity_date=get_today(),
        title="Pre-operative ECG",
        patient_ref="Case 231, 58 M",
        notes="Sinus rhythm at 75 a minute with no ST changes. Discussed with the anaesthetist.",
    )
    upload = validate_upload(ContentFile(draw_rhythm_strip(), "Lead II rhythm strip.png"))
    set_attachment(resident.user, entry.id, file=upload)
    update_entry(resident.user, entry.id, status=EntryStatus.SUBMITTED)
