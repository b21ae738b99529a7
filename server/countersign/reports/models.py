import secrets

from django.contrib.postgres.fields import ArrayField
from django.db import models

from countersign.accounts.models import ResidentProfile, User
from countersign.core.limits import MAX_TITLE_LENGTH
from countersign.core.models import BaseModel

REGISTRATION_SUFFIX_LENGTH = 4


def generate_token() -> str:
    return secrets.token_hex(16)


class LogbookExport(BaseModel):
    """The facts about an exported PDF that its public page shows. The file is not stored."""

    resident = models.ForeignKey(ResidentProfile, models.PROTECT, related_name="exports")
    exporter = models.ForeignKey(User, models.PROTECT, related_name="+")
    exporter_name = models.CharField(max_length=MAX_TITLE_LENGTH)
    token = models.CharField(max_length=32, unique=True, default=generate_token)
    start_date = models.DateField()
    end_date = models.DateField()
    college_name = models.CharField(max_length=MAX_TITLE_LENGTH)
    registration_suffix = models.CharField(max_length=REGISTRATION_SUFFIX_LENGTH)
    entry_count = models.PositiveIntegerField()
    entry_ids = ArrayField(models.UUIDField())
    revision_total = models.PositiveBigIntegerField(help_text="The sum of the entries' revisions.")
    sha256 = models.CharField(max_length=64)
    revoked_at = models.DateTimeField(null=True)
