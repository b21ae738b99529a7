import factory
from django.utils import timezone

from countersign.accounts.selectors import find_hod
from countersign.appraisals.models import Appraisal

SCORES = {"knowledge": 4, "skills": 3, "attitude": 5, "communication": 2, "aetcom_score": 4}


class AppraisalFactory(factory.django.DjangoModelFactory):
    """Creates an appraisal of the resident `user` by their HOD; by default a submitted Q4 2026."""

    class Meta:
        model = Appraisal

    class Params:
        user = None
        is_draft = factory.LazyAttribute(lambda appraisal: appraisal.status == "draft")

    resident = factory.SelfAttribute("user.resident_profile")
    hod = factory.LazyAttribute(lambda appraisal: find_hod(appraisal.user.department_id))
    hod_name = factory.SelfAttribute("hod.full_name")
    year = 2026
    quarter = 4
    knowledge = skills = attitude = communication = aetcom_score = 3
    status = "submitted"
    submitted_at = factory.Maybe("is_draft", None, factory.LazyFunction(timezone.now))
