"""The rules that the content of every entry meets."""

import re

from countersign.accounts.course import check_not_before_admission
from countersign.core.dates import get_today
from countersign.core.errors import RuleError
from countersign.logbook.models import (
    ACADEMIC_TYPES,
    CLINICAL_TYPES,
    EntryRole,
    EntryType,
    LogEntry,
)

TYPES_BY_FIELD = {
    "role": CLINICAL_TYPES,
    "diagnosis": (*CLINICAL_TYPES, EntryType.CASE_PRESENTATION),
    "participation_type": ACADEMIC_TYPES,
    "citation": (EntryType.JOURNAL_CLUB,),
    "audience": (EntryType.TEACHING,),
}
EMAIL_PATTERN = re.compile(r"\S@\S+\.\w")
LONG_NUMBER_PATTERN = re.compile(r"\d(?:[\s()\u2010-\u2015-]*\d){9}")


def check_entry(entry: LogEntry) -> None:
    if not entry.title:
        raise RuleError("Enter a title or choose a competency.", field="title")
    check_type_specific_fields(entry)
    check_activity_date(entry)
    check_patient_ref(entry.patient_ref)


def check_type_specific_fields(entry: LogEntry) -> None:
    if entry.type in CLINICAL_TYPES and entry.role is None:
        raise RuleError("Choose your role.", field="role")
    for name, entry_types in TYPES_BY_FIELD.items():
        if getattr(entry, name) and entry.type not in entry_types:
            raise RuleError("This does not apply to this type of entry.", field=name)
    if entry.supervision_level and entry.role != EntryRole.PERFORMED:
        raise RuleError("This applies only when you performed it.", field="supervision_level")


def check_activity_date(entry: LogEntry) -> None:
    """A date after `course_end_date` is valid, because an admin may record an extension late."""
    if entry.activity_date > get_today():
        raise RuleError("The date can’t be in the future.", field="activity_date")
    check_not_before_admission(entry.resident, entry.activity_date, field="activity_date")


def check_patient_ref(patient_ref: str) -> None:
    if EMAIL_PATTERN.search(patient_ref):
        message = "An email address could identify the patient. Use a case number, age and sex."
        raise RuleError(message, field="patient_ref")
    if LONG_NUMBER_PATTERN.search(patient_ref):
        message = "A number of 10 or more digits could identify the patient. Use a shorter one."
        raise RuleError(message, field="patient_ref")
