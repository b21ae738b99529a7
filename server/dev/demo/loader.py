from random import Random

from django.db import transaction

from countersign.curriculum.dataset import load_specialties
from dev.demo.admin_log import create_demo_admin_log
from dev.demo.appraisals import create_demo_appraisals
from dev.demo.attachments import create_demo_attachment
from dev.demo.college import create_demo_college
from dev.demo.entries import create_demo_entries
from dev.demo.months import create_demo_months
from dev.demo.notifications import create_demo_notifications
from dev.demo.postings import create_demo_postings
from dev.demo.thesis import create_demo_thesis_items

RANDOM_SEED = 2023


@transaction.atomic
def load_demo_data() -> None:
    """Creates a fictional college whose records are dated relative to today."""
    random = Random(RANDOM_SEED)
    load_specialties()
    linked_residents = create_demo_college()
    create_demo_admin_log()
    create_demo_thesis_items(linked_residents)
    for resident in linked_residents:
        create_demo_entries(resident, random)
        create_demo_postings(resident)
    create_demo_attachment(linked_residents[0])
    create_demo_months(random)
    create_demo_appraisals(linked_residents, random)
    create_demo_notifications(linked_residents)
