from django.http import HttpRequest, JsonResponse
from django.urls import path

from config import urls
from dev.message_log import read_messages
from dev.reminder_routes import list_sent_push_messages, resend_reminders

MAX_LISTED_EMAILS = 50


def list_sent_emails(request: HttpRequest) -> JsonResponse:
    emails = read_messages("emails")
    if recipient := request.GET.get("recipient"):
        emails = [email for email in emails if email["recipient"] == recipient]
    return JsonResponse(emails[:MAX_LISTED_EMAILS], safe=False)


urlpatterns = [
    *urls.urlpatterns,
    path("dev/emails", list_sent_emails),
    path("dev/push-messages", list_sent_push_messages),
    path("dev/reminder-job", resend_reminders),
]

handler400 = urls.handler400
handler404 = urls.handler404
handler500 = urls.handler500
