from countersign.logbook.models.choices import (
    ACADEMIC_TYPES,
    CLINICAL_TYPES,
    EntryAction,
    EntryRole,
    EntryStatus,
    EntryType,
    ParticipationType,
    SupervisionLevel,
)
from countersign.logbook.models.entries import EntryEvent, LogEntry
from countersign.logbook.models.months import (
    MonthAction,
    MonthEvent,
    MonthlyVerification,
    MonthStatus,
)

__all__ = [
    "ACADEMIC_TYPES",
    "CLINICAL_TYPES",
    "EntryAction",
    "EntryEvent",
    "EntryRole",
    "EntryStatus",
    "EntryType",
    "LogEntry",
    "MonthAction",
    "MonthEvent",
    "MonthStatus",
    "MonthlyVerification",
    "ParticipationType",
    "SupervisionLevel",
]
