from django.db import models

from countersign.accounts.models import User
from countersign.colleges.models import College
from countersign.core.limits import MAX_TITLE_LENGTH
from countersign.core.models import BaseModel


class AdminLogEntry(BaseModel):
    """An action of a college's admin. The table is append-only."""

    college = models.ForeignKey(College, models.PROTECT, related_name="+", db_index=False)
    actor = models.ForeignKey(User, models.PROTECT, related_name="+")
    actor_name = models.CharField(max_length=MAX_TITLE_LENGTH)
    description = models.TextField()

    class Meta:
        indexes = [models.Index(fields=["college", "created_at", "id"], name="admin_log_by_time")]
