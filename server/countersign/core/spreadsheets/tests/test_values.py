from datetime import date

import pytest

from countersign.core.spreadsheets.errors import CellError
from countersign.core.spreadsheets.values import (
    is_month_first_date,
    normalize_number,
    parse_batch_year,
    parse_count,
    parse_date,
)


@pytest.mark.parametrize(
    "text",
    [
        "01/08/2024",
        "1/8/24",
        "01.08.2024",
        "1-Aug-24",
        "1st August, 2024",
        "Aug 1, 2024",
        "2024-08-01",
        "2024/08/01",
        "2024-08-01 00:00:00",
        "45505",
    ],
)
def test_date_is_read_day_first(text):
    assert parse_date(text) == date(2024, 8, 1)


@pytest.mark.parametrize("text", ["08/25/2024", "31/02/2024", "Aug 2024", "Aug-24", "2024", "n/a"])
def test_impossible_or_partial_date_is_refused(text):
    with pytest.raises(CellError, match="is not a day-first date"):
        parse_date(text)


def test_ambiguous_date_is_refused_when_the_order_is_uncertain():
    with pytest.raises(CellError, match="month first"):
        parse_date("8/1/2024", is_order_uncertain=True)


@pytest.mark.parametrize(("text", "day"), [("8/8/2024", 8), ("25/8/2024", 25), ("2024-08-01", 1)])
def test_unambiguous_date_is_read_when_the_order_is_uncertain(text, day):
    assert parse_date(text, is_order_uncertain=True) == date(2024, 8, day)


@pytest.mark.parametrize(
    ("text", "expected"),
    [("9/25/2023", True), ("25/9/2023", False), ("8/1/2024", False), ("", False)],
)
def test_month_first_date_is_detected(text, expected):
    assert is_month_first_date(text) is expected


@pytest.mark.parametrize(
    "text", ["2024", "2024.0", "2024-25", "2024 \u2013 2027", "2024/25", "Batch 2024", "2024 batch"]
)
def test_batch_is_its_first_year(text):
    assert parse_batch_year(text) == 2024


@pytest.mark.parametrize("text", ["24", "second year", "20245"])
def test_batch_without_a_year_is_refused(text):
    with pytest.raises(CellError, match="is not a year"):
        parse_batch_year(text)


@pytest.mark.parametrize(
    "text", ["9876543211.0", "9,876,543,211", "9,87,65,43,211", "9.876543211E+09"]
)
def test_number_formatting_is_removed(text):
    assert normalize_number(text) == "9876543211"


def test_rounded_exponent_number_is_refused():
    with pytest.raises(CellError, match="shortened the number"):
        normalize_number("9.88E+09")


@pytest.mark.parametrize("text", ["2.5", "-1", "1,5", "1.000", "5-10", "NaN", "#REF!"])
def test_count_must_be_a_whole_number(text):
    with pytest.raises(CellError, match="is not a whole number"):
        parse_count(text)
