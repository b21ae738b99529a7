from datetime import date

import factory
from dateutil.relativedelta import relativedelta
from django.utils import timezone

from countersign.accounts.selectors import find_hod
from countersign.logbook.models import MonthlyVerification


class MonthFactory(factory.django.DjangoModelFactory):
    """Creates a month of the resident `user`. A done one is verified by their HOD."""

    class Meta:
        model = MonthlyVerification

    class Params:
        user = None
        is_done = factory.LazyAttribute(lambda month: month.status == "done")

    resident = factory.SelfAttribute("user.resident_profile")
    month = date(2026, 12, 1)
    status = "pending"
    pending_since = factory.LazyAttribute(lambda month: month.month + relativedelta(months=1))
    done_at = factory.Maybe("is_done", factory.LazyFunction(timezone.now), None)
    hod = factory.Maybe(
        "is_done", factory.LazyAttribute(lambda month: find_hod(month.user.department_id)), None
    )
    hod_name = factory.SelfAttribute("hod.full_name", default="")
