"""Arranges a long logbook for the app's benchmark."""

from datetime import timedelta
from random import Random
from uuid import UUID

from django.http import HttpRequest, JsonResponse
from django.views.decorators.csrf import csrf_exempt

from countersign.accounts.models import ResidentProfile, User
from countersign.colleges.models import College
from countersign.core.dates import get_today
from countersign.core.row_level_security import bypass_row_level_security
from countersign.curriculum.dataset import import_curriculum_module
from countersign.logbook.models import LogEntry
from dev.demo.entries import build_entry, mark_submitted, mark_verified


@csrf_exempt
def create_verified_entries(request: HttpRequest, resident_id: UUID) -> JsonResponse:
    """Imports the resident's module and spreads `entry_count` entries over their course."""
    entry_count = int(request.GET["entry_count"])
    random = Random(entry_count)
    with bypass_row_level_security():
        resident = ResidentProfile.objects.get(pk=resident_id)
        guide = User.objects.get(guided_residents=resident)
        college = College.objects.get(users=resident.user)
        import_curriculum_module(college.id, resident.specialty)
        items = resident.specialty.competency_items.filter(college=college)
        module = {item.title: item for item in items}
        day_count = (get_today() - resident.admission_date).days
        entries = []
        for index in range(entry_count):
            day = resident.admission_date + timedelta(days=index * day_count // entry_count)
            entry = build_entry(resident, day, module, random)
            mark_submitted(entry)
            mark_verified(entry, guide, score=4)
            entries.append(entry)
        LogEntry.objects.bulk_create(entries)
    return JsonResponse({"entry_count": len(entries)})
