import factory
from django.utils import timezone

from countersign.core.dates import get_today, get_week_start
from countersign.logbook.models import CLINICAL_TYPES, LogEntry


class EntryFactory(factory.django.DjangoModelFactory):
    """Creates an entry of the resident `user`. A verified one is verified by their guide."""

    class Meta:
        model = LogEntry

    class Params:
        user = None
        is_draft = factory.LazyAttribute(lambda entry: entry.status == "draft")
        is_verified = factory.LazyAttribute(lambda entry: entry.status == "verified")

    resident = factory.SelfAttribute("user.resident_profile")
    type = "procedure"
    title = "Open appendicectomy"
    role = factory.LazyAttribute(
        lambda entry: "performed" if entry.type in CLINICAL_TYPES else None
    )
    activity_date = factory.LazyFunction(get_today)
    week_start = factory.LazyAttribute(lambda entry: get_week_start(entry.activity_date))
    status = "submitted"
    submitted_at = factory.Maybe("is_draft", None, factory.LazyFunction(timezone.now))
    score = factory.Maybe("is_verified", 4, None)
    verified_at = factory.Maybe("is_verified", factory.LazyFunction(timezone.now), None)
    verified_by = factory.Maybe("is_verified", factory.SelfAttribute("resident.guide"), None)
    verifier_name = factory.SelfAttribute("verified_by.full_name", default="")
    verifier_designation = factory.SelfAttribute("verified_by.designation", default="")
