from datetime import date, datetime, time, timedelta
from random import Random
from unittest.mock import patch

from django.utils import timezone

from countersign.accounts.models import ResidentProfile, User
from countersign.core.dates import get_month_start, get_today, get_week_start
from countersign.curriculum.models import CompetencyCategory, CompetencyItem
from countersign.logbook.models import (
    EntryAction,
    EntryEvent,
    EntryRole,
    EntryStatus,
    EntryType,
    LogEntry,
    ParticipationType,
)
from countersign.reviews.models import Feedback
from dev.demo import activities

ENTRY_PROBABILITY = 0.55
MISSING_WEEK_PROBABILITY = 0.025
REVIEW_BACKLOG_DAYS = 16
# These residents have a backlog only in this month, so that last month is ready to sign off.
UP_TO_DATE_RESIDENT_NAMES = {"Dr. Farah Ali", "Dr. Harpreet Gill", "Dr. Ananya Mohanty"}


def create_demo_entries(resident: ResidentProfile, random: Random) -> None:
    """Fills the course of `resident`: verified entries, then a backlog that awaits review."""
    guide = User.objects.get(guided_residents=resident)
    module = {item.title: item for item in resident.specialty.competency_items.all()}
    entries = [build_entry(resident, day, module, random) for day in pick_dates(resident, random)]
    backlog_start = get_today() - timedelta(days=REVIEW_BACKLOG_DAYS)
    if resident.user.full_name in UP_TO_DATE_RESIDENT_NAMES:
        backlog_start = max(backlog_start, get_month_start(get_today()))
    draft, returned_entry = entries[-2], entries[-4]
    events: list[EntryEvent] = []
    feedback: list[Feedback] = []

    for entry in entries:
        if entry is draft:
            continue
        events.append(mark_submitted(entry))
        if entry is returned_entry:
            events.append(mark_returned(entry, guide))
        elif entry.activity_date < backlog_start:
            events.append(mark_verified(entry, guide, random.choice([3, 3, 4, 4, 4, 5])))
            feedback.append(build_feedback(events[-1], random))

    insert_entries(entries, events)
    Feedback.objects.bulk_create(feedback)


def insert_entries(entries: list[LogEntry], events: list[EntryEvent]) -> None:
    # `auto_now` would replace each entry's `updated_at` with the current time.
    with patch.object(LogEntry._meta.get_field("updated_at"), "auto_now", new=False):
        LogEntry.objects.bulk_create(entries)
    EntryEvent.objects.bulk_create(events)


def pick_dates(resident: ResidentProfile, random: Random) -> list[date]:
    today = get_today()
    day_count = (today - resident.admission_date).days
    days = [resident.admission_date + timedelta(days=offset) for offset in range(day_count)]
    week_starts = sorted({get_week_start(day) for day in days})
    missing_weeks = {week for week in week_starts if random.random() < MISSING_WEEK_PROBABILITY}
    working_days = [day for day in days if get_week_start(day) not in missing_weeks]
    return [*(day for day in working_days if random.random() < ENTRY_PROBABILITY), today]


def build_entry(
    resident: ResidentProfile, day: date, module: dict[str, CompetencyItem], random: Random
) -> LogEntry:
    logged_at = timezone.make_aware(datetime.combine(day, time(17, random.randrange(60))))
    entry = LogEntry(
        resident=resident,
        activity_date=day,
        week_start=get_week_start(day),
        created_at=min(logged_at, timezone.now()),
    )
    entry.updated_at = entry.created_at
    specialty_name = resident.specialty.name
    if random.random() < 0.7:
        case = random.choice(activities.CLINICAL_CASES[specialty_name])
        entry.title, entry.diagnosis, entry.notes = case
        entry.competency = module[case.title]
        is_diagnostic = module[case.title].category == CompetencyCategory.DIAGNOSTIC
        entry.type = EntryType.DIAGNOSTIC if is_diagnostic else EntryType.PROCEDURE
        elapsed_years = (day - resident.admission_date).days / 365
        [entry.role] = random.choices(EntryRole.values, weights=[1, 1.5, 3 * elapsed_years])
        age = random.choice(activities.PATIENT_AGES[specialty_name])
        entry.patient_ref = f"Case {random.randrange(100, 999)}, {age} y"
    else:
        entry_type, entry.title = random.choice(activities.SESSIONS[specialty_name])
        entry.type = entry_type
        entry.competency = module.get(str(entry_type.label))
        if entry_type == EntryType.TEACHING:
            entry.audience = "Interns"
        else:
            entry.participation_type = random.choice(ParticipationType.values)
    return entry


def build_event(entry: LogEntry, action: EntryAction, actor: User, delay_hours: int) -> EntryEvent:
    entry.revision += 1
    entry.updated_at = min(entry.created_at + timedelta(hours=delay_hours), timezone.now())
    return EntryEvent(
        entry=entry,
        resident=entry.resident,
        action=action,
        actor=actor,
        actor_name=actor.full_name,
        actor_role_label=actor.get_role_display(),
        created_at=entry.updated_at,
    )


def mark_submitted(entry: LogEntry) -> EntryEvent:
    entry.status = EntryStatus.SUBMITTED
    entry.submitted_at = entry.created_at
    return build_event(entry, EntryAction.SUBMITTED, entry.resident.user, delay_hours=0)


def mark_returned(entry: LogEntry, guide: User) -> EntryEvent:
    entry.status = EntryStatus.RETURNED
    entry.notes = ""
    event = build_event(entry, EntryAction.RETURNED, guide, delay_hours=17)
    event.reason = activities.RETURN_COMMENT
    return event


def mark_verified(entry: LogEntry, guide: User, score: int) -> EntryEvent:
    event = build_event(entry, EntryAction.VERIFIED, guide, delay_hours=70)
    entry.status = EntryStatus.VERIFIED
    entry.score = score
    entry.verified_at = event.created_at
    entry.verified_by = guide
    entry.verifier_name = guide.full_name
    entry.verifier_designation = guide.designation
    return event


def build_feedback(event: EntryEvent, random: Random) -> Feedback:
    return Feedback(
        resident=event.resident,
        entry=event.entry,
        event=event,
        faculty=event.actor,
        faculty_name=event.actor_name,
        faculty_role_label=event.actor_role_label,
        score=event.entry.score,
        strengths=random.choice(activities.STRENGTHS),
        improvements=random.choice(activities.IMPROVEMENTS),
        created_at=event.created_at,
    )
