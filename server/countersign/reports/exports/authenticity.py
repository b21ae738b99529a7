"""The public page that an export's QR code opens."""

from http import HTTPStatus

from django.db.models import Sum
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe

from countersign.core.row_level_security import bypass_row_level_security
from countersign.logbook.models import LogEntry
from countersign.reports.models import LogbookExport

TEMPLATE_NAME = "reports/authenticity.html"


def has_reopened_entry(export: LogbookExport) -> bool:
    """Reopening is the only change that a verified entry allows, and it increases `revision`."""
    entries = LogEntry.objects.filter(resident_id=export.resident_id, id__any=export.entry_ids)
    revision_total: int = entries.aggregate(total=Sum("revision", default=0))["total"]
    return revision_total != export.revision_total


@require_safe
@never_cache
def show_authenticity_page(request: HttpRequest, token: str) -> HttpResponse:
    with bypass_row_level_security():
        export = LogbookExport.objects.filter(token=token).first()
        if export is None:
            return render(request, TEMPLATE_NAME, {"state": "unknown"}, status=HTTPStatus.NOT_FOUND)
        if export.revoked_at:
            return render(request, TEMPLATE_NAME, {"state": "revoked"}, status=HTTPStatus.GONE)
        state = "reopened" if has_reopened_entry(export) else "valid"
    return render(request, TEMPLATE_NAME, {"state": state, "export": export})
