from datetime import date

import factory

from countersign.postings.models import DrpPosting, Rotation, RotationKind


class PeriodFactory(factory.django.DjangoModelFactory):
    class Params:
        user = None

    resident = factory.SelfAttribute("user.resident_profile")
    start_date = date(2026, 10, 1)
    end_date = date(2026, 10, 31)


class DrpPostingFactory(PeriodFactory):
    class Meta:
        model = DrpPosting

    district = "Satara"
    facility = "Rural Hospital, Wai"


class RotationFactory(PeriodFactory):
    class Meta:
        model = Rotation

    kind = RotationKind.ROTATION
    unit = "Urology"
