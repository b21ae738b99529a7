from django.db import models
from django.db.models.functions import Lower

from countersign.core.limits import MAX_TITLE_LENGTH
from countersign.core.models import BaseModel


class College(BaseModel):
    name = models.CharField(max_length=MAX_TITLE_LENGTH)
    state = models.CharField(max_length=MAX_TITLE_LENGTH)
    privacy_contact = models.CharField(max_length=MAX_TITLE_LENGTH, blank=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(Lower("name"), Lower("state"), name="college_is_unique")
        ]


class Department(BaseModel):
    college = models.ForeignKey(College, models.PROTECT, related_name="departments")
    name = models.CharField(max_length=MAX_TITLE_LENGTH)

    class Meta:
        constraints = [
            models.UniqueConstraint("college", Lower("name"), name="department_name_is_unique")
        ]
