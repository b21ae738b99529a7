"""Wording of dates and people."""

from datetime import date, datetime

from django.utils.timezone import localtime

from countersign.core.dates import format_date
from countersign.reports.pdf.logbook import Faculty
from countersign.reports.pdf.styles import CAPTION, CELL
from countersign.reports.pdf.table import Cell

DASH = "\N{EN DASH}"


def format_date_range(start_date: date, end_date: date) -> str:
    return f"{format_date(start_date)} to {format_date(end_date)}"


def format_timestamp(value: datetime) -> str:
    local_time = localtime(value)
    return f"{format_date(local_time)}, {local_time:%H:%M %Z}"


def format_choice(value: str) -> str:
    """Return the label of a stored choice: "journal_club" becomes "Journal club"."""
    return value.replace("_", " ").capitalize()


def join_values(*values: str, separator: str = " · ") -> str:
    return separator.join(filter(None, values))


def build_signatory_cell(faculty: Faculty, signed_on: date) -> Cell:
    return [(faculty.name, CELL), (faculty.designation, CAPTION), (format_date(signed_on), CAPTION)]
