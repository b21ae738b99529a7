from django.db import models

from countersign.colleges.models import College
from countersign.core.models import BaseModel


class ReminderRun(BaseModel):
    """A day on which a college's reminders were sent. A gap between two such days is downtime."""

    college = models.ForeignKey(College, models.CASCADE, related_name="+", db_index=False)
    date = models.DateField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["college", "date"], name="one_run_per_day")]
