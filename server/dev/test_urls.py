"""Routes with which end-to-end tests arrange their data. Only the temporary server has them."""

import json
from io import StringIO

from django.core.management import call_command
from django.http import HttpRequest, JsonResponse
from django.urls import path
from django.views.decorators.csrf import csrf_exempt

from countersign.accounts.models import User
from countersign.core.row_level_security import bypass_row_level_security
from dev import urls
from dev.entry_routes import create_verified_entries
from dev.month_routes import create_last_month
from dev.reminder_routes import send_overdue_reminder
from dev.sample_college import create_sample_college
from dev.screen_routes import create_demo_sessions, create_empty_college_sessions


@csrf_exempt
def create_college(request: HttpRequest) -> JsonResponse:
    with bypass_row_level_security():
        college = create_sample_college()
    return JsonResponse(
        {
            name: {"id": record.id, "email": record.email}
            if isinstance(record, User)
            else {"id": record.id}
            for name, record in vars(college).items()
        }
    )


@csrf_exempt
def run_create_college(request: HttpRequest) -> JsonResponse:
    """Runs `manage.py create_college` with the list of arguments in the JSON body."""
    output = StringIO()
    with bypass_row_level_security():
        call_command("create_college", *json.loads(request.body), stdout=output)
    return JsonResponse({"output": output.getvalue()})


urlpatterns = [
    *urls.urlpatterns,
    path("dev/colleges", create_college),
    path("dev/commands/create-college", run_create_college),
    path("dev/residents/<uuid:resident_id>/entries", create_verified_entries),
    path("dev/residents/<uuid:resident_id>/last-month", create_last_month),
    path("dev/residents/<uuid:resident_id>/overdue-reminder", send_overdue_reminder),
    path("dev/screens/demo", create_demo_sessions),
    path("dev/screens/empty", create_empty_college_sessions),
]

handler400 = urls.handler400
handler404 = urls.handler404
handler500 = urls.handler500
