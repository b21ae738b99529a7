import hashlib
from collections.abc import Iterable
from io import BytesIO
from urllib.parse import urljoin
from uuid import UUID

from django.urls import reverse
from django.utils import timezone

from countersign.accounts.models import User
from countersign.core.errors import AccessDeniedError, RuleError
from countersign.logbook.models import EntryStatus
from countersign.reports.exports.pdf_content import build_logbook
from countersign.reports.exports.selection import Selection
from countersign.reports.models import REGISTRATION_SUFFIX_LENGTH, LogbookExport, generate_token
from countersign.reports.pdf.document import write_logbook_pdf


def build_authenticity_url(server_url: str, token: str) -> str:
    return urljoin(server_url, reverse("export-authenticity", args=[token]))


def export_logbook(
    exporter: User, selection: Selection, sections: Iterable[str], server_url: str
) -> bytes:
    """Returns the PDF, and records what its authenticity page shows."""
    # The page vouches for the college, which an unapproved resident has only claimed.
    if selection.resident.user.approved_at is None:
        raise RuleError("You can export the logbook once your college has approved your profile.")

    verified_entries = list(
        selection.get_entries()
        .filter(status=EntryStatus.VERIFIED)
        .prefetch_related("competency")
        .order_by("activity_date", "created_at", "id")
    )
    token = generate_token()
    authenticity_url = build_authenticity_url(server_url, token)
    logbook = build_logbook(selection, verified_entries, sections, authenticity_url)
    output = BytesIO()
    write_logbook_pdf(logbook, output)
    content = output.getvalue()

    LogbookExport.objects.create(
        created_at=logbook.exported_at,
        resident=selection.resident,
        exporter=exporter,
        exporter_name=exporter.full_name,
        token=token,
        start_date=logbook.start_date,
        end_date=logbook.end_date,
        college_name=logbook.particulars.college,
        registration_suffix=logbook.particulars.registration_no[-REGISTRATION_SUFFIX_LENGTH:],
        entry_count=len(verified_entries),
        entry_ids=[entry.id for entry in verified_entries],
        revision_total=sum(entry.revision for entry in verified_entries),
        sha256=hashlib.sha256(content).hexdigest(),
    )
    return content


def revoke_export(resident: User, export_id: UUID) -> None:
    exports = LogbookExport.objects.filter(id=export_id, resident_id=resident.id)
    if not exports.exists():
        raise AccessDeniedError
    exports.filter(revoked_at=None).update(revoked_at=timezone.now())
