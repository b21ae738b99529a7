from datetime import timedelta
from uuid import UUID

from dateutil.relativedelta import relativedelta
from django.http import HttpRequest, JsonResponse
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from countersign.colleges.models import College
from countersign.core.dates import get_today
from countersign.core.row_level_security import bypass_row_level_security
from countersign.logbook.models import MonthlyVerification
from countersign.logbook.services.month_creation import create_due_months
from countersign.notifications.models import Notification
from countersign.reminders.services import send_college_reminders, send_due_reminders
from dev.message_log import read_messages

MAX_LISTED_MESSAGES = 50


def list_sent_push_messages(request: HttpRequest) -> JsonResponse:
    return JsonResponse(read_messages("push")[:MAX_LISTED_MESSAGES], safe=False)


@csrf_exempt
@require_POST
def resend_reminders(request: HttpRequest) -> JsonResponse:
    """Deletes today's reminders first, because the job sends nothing twice."""
    with bypass_row_level_security():
        Notification.objects.filter(reminder_date=get_today()).delete()
        create_due_months()
        return JsonResponse({"sent_count": send_due_reminders()})


@csrf_exempt
@require_POST
def send_overdue_reminder(request: HttpRequest, resident_id: UUID) -> JsonResponse:
    """Creates a month that is pending for 7 days, and runs the job for that college only."""
    pending_since = get_today() - timedelta(days=7)
    with bypass_row_level_security():
        month = MonthlyVerification.objects.create(
            resident_id=resident_id,
            month=pending_since + relativedelta(months=-1, day=1),
            pending_since=pending_since,
        )
        send_college_reminders(College.objects.get(users=resident_id))
    return JsonResponse({"id": month.id, "month": month.month})
