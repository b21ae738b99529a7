from functools import partial

import pytest

from countersign.appraisals.models import Appraisal
from countersign.appraisals.services import create_appraisal, update_appraisal
from countersign.appraisals.tests.factories import SCORES, AppraisalFactory
from countersign.core.errors import ConflictError, RuleError
from countersign.core.tests.concurrency import run_overlapping
from countersign.notifications.models import Notification

pytestmark = pytest.mark.django_db(transaction=True)


def test_two_simultaneous_appraisals_leave_one(college):
    values = {"year": 2026, "quarter": 4, "status": "submitted", **SCORES}
    creation = partial(create_appraisal, resident_id=college.resident.id, **values)

    with pytest.raises(RuleError, match="already has a submitted appraisal"):
        run_overlapping(college.hod, creation, college.hod, creation)

    assert Appraisal.objects.count() == 1


def test_two_simultaneous_submissions_of_a_draft_alert_once(college):
    draft = AppraisalFactory(user=college.resident, status="draft")
    submission = partial(update_appraisal, appraisal_id=draft.id, status="submitted")

    with pytest.raises(ConflictError):
        run_overlapping(college.hod, submission, college.hod, submission)

    assert Notification.objects.count() == 1
