"""Calendar quarters."""

from collections.abc import Iterator
from datetime import date
from typing import NamedTuple

from countersign.core.dates import get_month_end

MONTHS_PER_QUARTER = 3


class Quarter(NamedTuple):
    year: int
    number: int

    @property
    def start_date(self) -> date:
        return date(self.year, (self.number - 1) * MONTHS_PER_QUARTER + 1, 1)

    @property
    def end_date(self) -> date:
        return get_month_end(date(self.year, self.number * MONTHS_PER_QUARTER, 1))

    @property
    def name(self) -> str:
        return f"Q{self.number} {self.year}"

    @property
    def month_range(self) -> str:
        return f"{self.start_date:%b}–{self.end_date:%b}"

    @property
    def label(self) -> str:
        """The name that users see, with the first and last month."""
        return f"{self.name} · {self.month_range}"


def get_quarter(day: date) -> Quarter:
    return Quarter(day.year, (day.month - 1) // MONTHS_PER_QUARTER + 1)


def shift_quarter(quarter: Quarter, quarter_count: int) -> Quarter:
    year_count, index = divmod(quarter.number - 1 + quarter_count, 4)
    return Quarter(quarter.year + year_count, index + 1)


def iterate_quarters(first: Quarter, last: Quarter) -> Iterator[Quarter]:
    """Yields the quarters from `first` to `last`, both inclusive."""
    quarter = first
    while quarter <= last:
        yield quarter
        quarter = shift_quarter(quarter, 1)
