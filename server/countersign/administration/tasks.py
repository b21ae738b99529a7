from calendar import MONDAY

from celery import shared_task
from django.db import transaction
from django.db.models import Exists, OuterRef

from countersign.administration.college.selectors import get_departments_without_hod
from countersign.administration.notices import Notice, send_notices
from countersign.administration.people.selectors import PeopleGroup, count_groups, filter_people
from countersign.colleges.models import College
from countersign.core.dates import get_today
from countersign.core.locks import acquire_locks
from countersign.core.text import format_count
from countersign.notifications.models import Notification, NotificationKind
from countersign.reminders.colleges import run_for_each_college
from countersign.reminders.schedule import is_reminder_hour

REMINDER_TITLE = "Your college needs your attention"


@shared_task
def send_admin_reminders() -> None:
    if is_reminder_hour():
        run_for_each_college(remind_college_admins)


@transaction.atomic
def remind_college_admins(college: College) -> None:
    """Sends once a day while someone waits for approval, and on Mondays for a vacancy alone."""
    acquire_locks([f"admin-reminder:{college.id}"])
    today = get_today()
    counts = count_groups(filter_people(college.id))
    if counts[PeopleGroup.WAITING] == 0 and today.weekday() != MONDAY:
        return
    department_count = get_departments_without_hod(college.id).count()
    sentences = [
        f"{format_count(count, singular, plural)} {predicate}."
        for count, singular, plural, predicate in [
            (counts[PeopleGroup.WAITING], "person is", "people are", "waiting for approval"),
            (counts[PeopleGroup.WITHOUT_GUIDE], "resident has", "residents have", "no guide"),
            (department_count, "department has", "departments have", "no head"),
        ]
        if count
    ]
    sent_today = Notification.objects.filter(
        user=OuterRef("id"), kind=NotificationKind.ACCOUNT, reminder_date=today
    )
    admins = filter_people(college.id, PeopleGroup.ADMINS).exclude(Exists(sent_today))
    if sentences and admins:
        send_notices(
            Notice(admins, REMINDER_TITLE, " ".join(sentences), "/overview", reminder_date=today)
        )
