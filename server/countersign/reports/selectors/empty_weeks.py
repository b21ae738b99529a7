"""Finds weeks without an entry with one index lookup per week, instead of reading every entry."""

from datetime import date
from uuid import UUID

from countersign.core.sql import fetch_rows

# The conditions on `entry` are those of COUNTED_ENTRIES. The planner would turn NOT EXISTS into a
# join that reads every entry of the resident.
SELECT_EMPTY_WEEKS = """
SELECT profile.user_id, ARRAY(
    SELECT week.start_date
    FROM (
        SELECT generate_series(
            date_trunc('week', profile.admission_date::timestamp),
            least(profile.course_end_date, %(end_date)s)::timestamp,
            '1 week'
        )::date AS start_date
    ) week
    WHERE (
        SELECT entry.week_start FROM logbook_logentry entry
        WHERE entry.resident_id = profile.user_id AND entry.week_start = week.start_date
            AND entry.status <> 'draft' AND entry.withdrawn_at IS NULL
        LIMIT 1
    ) IS NULL
    ORDER BY week.start_date
)
FROM accounts_residentprofile profile
WHERE profile.user_id = ANY(%(resident_ids)s::uuid[])
"""


def find_empty_weeks(resident_ids: list[UUID], end_date: date) -> dict[UUID, list[date]]:
    """Returns the Monday of each week of a resident's course, up to `end_date`, with no entry."""
    parameters = {"resident_ids": resident_ids, "end_date": end_date}
    return dict(fetch_rows(SELECT_EMPTY_WEEKS, parameters))
