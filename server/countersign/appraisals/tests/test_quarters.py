from datetime import date

import pytest

from countersign.appraisals.quarters import Quarter, get_quarter, iterate_quarters, shift_quarter


@pytest.mark.parametrize(
    ("number", "start_date", "end_date"),
    [
        (1, date(2027, 1, 1), date(2027, 3, 31)),
        (2, date(2027, 4, 1), date(2027, 6, 30)),
        (3, date(2027, 7, 1), date(2027, 9, 30)),
        (4, date(2027, 10, 1), date(2027, 12, 31)),
    ],
)
def test_quarter_spans_three_calendar_months(number, start_date, end_date):
    quarter = Quarter(2027, number)

    assert (quarter.start_date, quarter.end_date) == (start_date, end_date)
    assert get_quarter(start_date) == get_quarter(end_date) == quarter


def test_label_names_the_months():
    assert Quarter(2027, 1).label == "Q1 2027 · Jan–Mar"


def test_negative_shift_crosses_a_year_end():
    assert shift_quarter(Quarter(2027, 1), -1) == Quarter(2026, 4)


def test_iteration_includes_both_bounds():
    quarters = iterate_quarters(Quarter(2026, 3), Quarter(2027, 1))

    assert list(quarters) == [Quarter(2026, 3), Quarter(2026, 4), Quarter(2027, 1)]
