from collections.abc import Iterable, Iterator
from datetime import date

from dateutil.relativedelta import relativedelta

from countersign.accounts.models import ResidentProfile
from countersign.core.dates import get_month_start, get_today
from countersign.core.row_level_security import bypass_row_level_security
from countersign.logbook.models import MonthlyVerification


def iterate_elapsed_months(resident: ResidentProfile) -> Iterator[date]:
    current_month = get_month_start(get_today())
    month = get_month_start(resident.admission_date)
    while month < current_month and month <= resident.course_end_date:
        yield month
        month += relativedelta(months=1)


def create_elapsed_months(residents: Iterable[ResidentProfile]) -> None:
    """Creates the finished months of newly approved `residents`, without a `pending_since`."""
    verifications = [
        MonthlyVerification(resident_id=resident.pk, month=month)
        for resident in residents
        for month in iterate_elapsed_months(resident)
    ]
    with bypass_row_level_security():
        MonthlyVerification.objects.bulk_create(
            verifications, batch_size=2_000, ignore_conflicts=True
        )
