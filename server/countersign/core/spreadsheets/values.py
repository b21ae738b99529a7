"""Parses the text of a cell as a number, date or batch year."""

import re
import unicodedata
from datetime import date, timedelta
from decimal import Decimal

from dateutil.parser import parserinfo

from countersign.core.spreadsheets.errors import CellError
from countersign.core.spreadsheets.text import quote_text

WHOLE_NUMBER = re.compile(r"(\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:\.0{1,2})?")
EXPONENT_NUMBER = re.compile(r"\d(?:\.(?P<fraction>\d+))?e\+?(?P<exponent>\d{1,2})", re.IGNORECASE)
BATCH = re.compile(
    r"(?:[a-z]+[ -]?)?(?P<year>\d{4})(?: ?(?:[-\u2013\u2014/]|to) ?(?:\d{2}|\d{4}))?(?: batch)?",
    re.IGNORECASE,
)

TIME_SUFFIX = re.compile(r"[ T]\d{1,2}:\d{2}.*")
ORDINAL_SUFFIX = re.compile(r"(?<=\d)(?:st|nd|rd|th)\b", re.IGNORECASE)
DATE_SEPARATORS = re.compile(r"[-\u2013/.,' ]+")
YEAR_FIRST_DATE = re.compile(r"(?P<year>\d{4}) (?P<month>\w{1,9}) (?P<day>\d{1,2})")
DAY_FIRST_DATE = re.compile(r"(?P<day>\d{1,2}) (?P<month>\w{1,9}) (?P<year>\d{4}|\d{2})")
MONTH_NAME_FIRST_DATE = re.compile(r"(?P<month>[A-Za-z]+) (?P<day>\d{1,2}) (?P<year>\d{4})")
# A date cell that lost its format shows the number of days since this date.
SERIAL_DATE_EPOCH = date(1899, 12, 30)
SERIAL_DATE = re.compile(r"[45]\d{4}")


def normalize_number(text: str) -> str:
    """Undoes a spreadsheet's formatting of a whole number. Other text is returned unchanged."""
    ascii_text = unicodedata.normalize("NFKC", text)
    if match := WHOLE_NUMBER.fullmatch(ascii_text):
        return match[1].replace(",", "")
    if match := EXPONENT_NUMBER.fullmatch(ascii_text):
        if len(match["fraction"] or "") < int(match["exponent"]):
            raise CellError(
                f"The spreadsheet shortened the number to {quote_text(text)}. "
                "Format the column as Text and type it again."
            )
        return f"{Decimal(ascii_text).normalize():f}"
    return text


def parse_count(text: str) -> int:
    digits = normalize_number(text)
    if not digits.isdecimal():
        raise CellError(f"{quote_text(text)} is not a whole number.")
    return int(digits)


def parse_batch_year(text: str) -> int:
    """Returns the first year of a batch such as "2024", "2024-25" or "Batch 2024-2027"."""
    match = BATCH.fullmatch(normalize_number(text))
    if match is None:
        raise CellError(f"{quote_text(text)} is not a year. Write it like 2024 or 2024-25.")
    return int(match["year"])


def parse_date(text: str, *, is_order_uncertain: bool = False) -> date:
    """Parses a day-first, ISO or serial date.

    With `is_order_uncertain`, refuses a date that has another meaning when read month first.
    """
    if SERIAL_DATE.fullmatch(serial := text.removesuffix(".0")):
        return SERIAL_DATE_EPOCH + timedelta(days=int(serial))
    match = _match_date(text)
    result = _create_date(match["year"], match["month"], match["day"]) if match else None
    if result is None:
        raise CellError(
            f"{quote_text(text)} is not a day-first date. Write it like 25/08/2024 or 25 Aug 2024."
        )
    if is_order_uncertain and _parse_month_first(text) not in (None, result):
        raise CellError(
            f"{quote_text(text)} is unclear, because other dates in this file have the month "
            "first. Write it like 25 Aug 2024."
        )
    return result


def is_month_first_date(text: str) -> bool:
    """Returns whether `text` is a numeric date that is valid only with the month first."""
    result = _parse_month_first(text)
    return result is not None and result.day > 12


def _parse_month_first(text: str) -> date | None:
    match = _match_date(text)
    if match is None or match.re is not DAY_FIRST_DATE or not match["month"].isdecimal():
        return None
    return _create_date(match["year"], month=match["day"], day=match["month"])


def _match_date(text: str) -> re.Match[str] | None:
    date_text = ORDINAL_SUFFIX.sub("", TIME_SUFFIX.sub("", unicodedata.normalize("NFKC", text)))
    parts = DATE_SEPARATORS.sub(" ", date_text).strip()
    return (
        YEAR_FIRST_DATE.fullmatch(parts)
        or DAY_FIRST_DATE.fullmatch(parts)
        or MONTH_NAME_FIRST_DATE.fullmatch(parts)
    )


def _create_date(year: str, month: str, day: str) -> date | None:
    # dateutil's parse() is not used: it swaps an impossible day and month, and fills in gaps.
    month_number = int(month) if month.isdecimal() else parserinfo().month(month)
    if month_number is None:
        return None
    try:
        return date(int(year if len(year) == 4 else f"20{year}"), month_number, int(day))
    except ValueError:
        return None
