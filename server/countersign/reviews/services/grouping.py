from collections import defaultdict
from collections.abc import Iterable
from typing import TypeVar
from uuid import UUID

from countersign.logbook.models import LogEntry, MonthlyVerification

Record = TypeVar("Record", LogEntry, MonthlyVerification)


def group_by_resident(records: Iterable[Record]) -> defaultdict[UUID, list[Record]]:
    groups: defaultdict[UUID, list[Record]] = defaultdict(list)
    for record in records:
        groups[record.resident_id].append(record)
    return groups
