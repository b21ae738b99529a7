from django.db import models


class EntryType(models.TextChoices):
    CASE_PRESENTATION = "case_presentation", "Case presentation"
    JOURNAL_CLUB = "journal_club", "Journal club"
    SEMINAR = "seminar"
    GRAND_ROUNDS = "grand_rounds", "Grand rounds"
    TEACHING = "teaching"
    PROCEDURE = "procedure"
    DIAGNOSTIC = "diagnostic"


CLINICAL_TYPES = (EntryType.PROCEDURE, EntryType.DIAGNOSTIC)
ACADEMIC_TYPES = (
    EntryType.CASE_PRESENTATION,
    EntryType.JOURNAL_CLUB,
    EntryType.SEMINAR,
    EntryType.GRAND_ROUNDS,
)


class EntryRole(models.TextChoices):
    OBSERVED = "observed"
    ASSISTED = "assisted"
    PERFORMED = "performed"


class SupervisionLevel(models.TextChoices):
    SUPERVISED = "supervised"
    INDEPENDENT = "independent"


class ParticipationType(models.TextChoices):
    PRESENTED = "presented"
    ATTENDED = "attended"


class EntryStatus(models.TextChoices):
    DRAFT = "draft"
    SUBMITTED = "submitted"
    RETURNED = "returned"
    VERIFIED = "verified"


class EntryAction(models.TextChoices):
    SUBMITTED = "submitted"
    RESUBMITTED = "resubmitted"
    VERIFIED = "verified"
    BULK_VERIFIED = "bulk_verified"
    RETURNED = "returned"
    REOPENED = "reopened"
    WITHDRAWN = "withdrawn"
