"""Finds weeks without an entry with one index lookup per week, instead of reading every entry."""

from datetime import date
from typing import Any
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db.backends.base.base import BaseDatabaseWrapper
from django.db.models import DateField, Func, OuterRef, Subquery, Value
from django.db.models.functions import Least
from django.db.models.lookups import IsNull
from django.db.models.sql.compiler import SQLCompiler

from countersign.accounts.models import ResidentProfile
from countersign.reports.selectors.entry_figures import COUNTED_ENTRIES

# `week` is the alias that the SQL of MatchingWeekStarts gives each generated week.
WEEK_START = Func(template="week.start_date", output_field=DateField())
WEEK_ENTRIES = COUNTED_ENTRIES.filter(resident_id=OuterRef("pk"), week_start=WEEK_START)
# The planner would turn NOT EXISTS into a join that reads every entry of the resident.
IS_EMPTY_WEEK = IsNull(Subquery(WEEK_ENTRIES.values("week_start")[:1]), True)


class MatchingWeekStarts(Func):
    """The Mondays of the weeks between two dates that meet a condition on WEEK_START, in order."""

    arity = 3
    output_field = ArrayField(DateField())

    def as_postgresql(
        self, compiler: SQLCompiler, connection: BaseDatabaseWrapper
    ) -> tuple[str, list[Any]]:
        arguments = [compiler.compile(argument) for argument in self.get_source_expressions()]
        start_date, end_date, condition = (sql for sql, _ in arguments)
        sql = f"""ARRAY(
            SELECT week.start_date FROM (
                SELECT generate_series(
                    date_trunc('week', {start_date}::timestamp), {end_date}::timestamp, '1 week'
                )::date AS start_date
            ) week
            WHERE {condition} ORDER BY week.start_date
        )"""
        return sql, [value for _, parameters in arguments for value in parameters]


def find_empty_weeks(resident_ids: list[UUID], end_date: date) -> dict[UUID, list[date]]:
    """Returns the Monday of each week of a resident's course, up to `end_date`, with no entry."""
    last_day = Least("course_end_date", Value(end_date))
    week_starts = MatchingWeekStarts("admission_date", last_day, IS_EMPTY_WEEK)
    return dict(ResidentProfile.objects.filter(pk__any=resident_ids).values_list("pk", week_starts))
