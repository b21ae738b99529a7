from concurrent.futures import ThreadPoolExecutor
from datetime import date, datetime
from threading import Barrier
from unittest.mock import Mock

import pytest
from django.core.management import CommandError, call_command
from django.db import connection
from django.test.utils import CaptureQueriesContext

from config import celery_app
from countersign.logbook.models import MonthlyVerification
from countersign.logbook.tests.month_factories import MonthFactory
from countersign.notifications.models import Notification, OutgoingEmail
from countersign.notifications.tests.servers import configure_smtp, reserve_port
from countersign.reminders import services
from countersign.reminders.scope import load_scope
from countersign.reminders.tasks import run_reminder_job
from dev.people import CollegeBuilder


@pytest.fixture
def kind():
    return "month_overdue"


def test_overdue_month_reaches_inbox_push_and_email(
    college, create_client, django_capture_on_commit_callbacks, mailoutbox, settings
):
    month = MonthFactory(user=college.resident, pending_since=date(2027, 1, 1))
    MonthFactory(user=college.unlinked_resident, status="done")
    client = create_client(college.hod)
    client.put("/api/device-token", {"token": "phone", "platform": "android"})

    with django_capture_on_commit_callbacks(execute=True):
        call_command("send_reminders")

    [inbox_item] = client.get("/api/notifications").json()["results"]
    [email] = mailoutbox
    assert client.get("/api/push-messages").json() == [inbox_item]
    assert email.subject == inbox_item["title"] == "1 monthly verification overdue"
    assert email.to == [college.hod.email]
    assert email.body == (
        "Dear Dr. Kavita Shah,\n\n"
        "Pending for 7 days or more.\n\n"
        "- Dr. Meera Nair: December 2026\n\n"
        f"Open in Countersign:\n{settings.APP_URL}/months/{month.id}"
    )


def test_second_run_of_a_day_sends_nothing(college, send_on):
    MonthFactory(user=college.resident)
    send_on("2027-04-05")
    assert Notification.objects.values("kind").distinct().count() == 4

    assert services.send_due_reminders() == 0


@pytest.mark.django_db(transaction=True)
def test_concurrent_runs_send_one_reminder(college, mailoutbox):
    MonthFactory(user=college.resident)
    barrier = Barrier(2)

    def send_reminders(_index):
        barrier.wait()
        try:
            return services.send_due_reminders()
        finally:
            connection.close()

    with ThreadPoolExecutor(2) as executor:
        sent_counts = sorted(executor.map(send_reminders, range(2)))

    assert sent_counts == [0, 1]
    assert len(mailoutbox) == 1


@pytest.mark.parametrize(
    ("now", "expected_count"), [("2027-01-31T18:29Z", 0), ("2027-01-31T18:30Z", 2)]
)
def test_months_are_created_at_midnight_in_india(college, time_machine, now, expected_count):
    time_machine.move_to(datetime.fromisoformat(now))

    run_reminder_job()

    assert MonthlyVerification.objects.filter(month=date(2027, 1, 1)).count() == expected_count


@pytest.mark.parametrize(
    ("now", "expected_days"), [("2027-01-07T18:29Z", []), ("2027-01-07T18:30Z", ["2027-01-08"])]
)
def test_reminder_day_starts_at_midnight_in_india(
    college, time_machine, list_reminder_days, now, expected_days
):
    time_machine.move_to(datetime.fromisoformat(now))

    call_command("send_reminders")

    assert list_reminder_days(college.hod) == expected_days


@pytest.mark.parametrize(
    ("local_time", "expected_count"), [("07:59", 0), ("08:00", 1), ("19:59", 1), ("20:00", 0)]
)
def test_scheduled_job_sends_only_in_daytime(college, time_machine, local_time, expected_count):
    time_machine.move_to(datetime.fromisoformat(f"2027-01-08T{local_time}+05:30"))

    run_reminder_job()

    assert Notification.objects.count() == expected_count


def test_mail_outage_of_several_days_leaves_one_email_per_kind(college, send_on, settings):
    with reserve_port() as closed_port:
        configure_smtp(settings, closed_port)
        send_on("2027-01-05", "2027-01-07")

    assert Notification.objects.count() == 3
    assert OutgoingEmail.objects.get().subject == "2 appraisals to submit"


def test_command_reports_a_mail_outage(college, settings):
    with reserve_port() as closed_port:
        configure_smtp(settings, closed_port)
        with pytest.raises(CommandError, match="The emails stay queued"):
            call_command("send_reminders")

    assert OutgoingEmail.objects.get().recipient == college.hod.email


def test_error_in_one_college_does_not_stop_another(college, other_college, monkeypatch):
    def load_scope_or_raise(loaded_college):
        if loaded_college == college.hod.college:
            raise RuntimeError
        return load_scope(loaded_college)

    monkeypatch.setattr(services, "load_scope", load_scope_or_raise)

    with pytest.raises(ExceptionGroup):
        run_reminder_job()

    assert Notification.objects.get().user == other_college.hod


def test_log_names_the_college_that_failed(college, monkeypatch, caplog):
    monkeypatch.setattr(services, "load_scope", Mock(side_effect=RuntimeError))

    with pytest.raises(ExceptionGroup):
        run_reminder_job()

    assert f"Reminders of college {college.hod.college_id} failed." in caplog.messages


def test_query_count_does_not_grow_with_residents(db, time_machine):
    time_machine.move_to(datetime.fromisoformat("2027-04-01T08:00+05:30"))
    colleges = []
    for resident_count in (1, 6):
        builder = CollegeBuilder(f"College {resident_count}", f"{resident_count}.example.edu")
        department = builder.create_department("General Surgery", "MS")
        hod = builder.create_user("Head", "hod", department)
        for index in range(resident_count):
            resident = builder.create_resident(f"R {index}", department, date(2026, 1, 1), hod)
            MonthFactory(user=resident)
        colleges.append(builder.college)
    time_machine.move_to(datetime.fromisoformat("2027-04-05T08:00+05:30"))

    query_counts = []
    for college in colleges:
        with CaptureQueriesContext(connection) as queries:
            services.send_college_reminders(college)
        query_counts.append(len(queries))

    assert query_counts[0] == query_counts[1]


def test_beat_schedule_names_registered_tasks(settings):
    scheduled_tasks = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    celery_app.autodiscover_tasks(force=True)

    assert scheduled_tasks <= set(celery_app.tasks)
