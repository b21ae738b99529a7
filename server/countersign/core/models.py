import uuid
from typing import Any, TypeVar

from django.core.serializers.json import DjangoJSONEncoder
from django.db import models
from django.utils import timezone

ModelType = TypeVar("ModelType", bound=models.Model, covariant=True)


class TimestampedQuerySet(models.QuerySet[ModelType]):
    def update(self, **values: Any) -> int:
        """Also sets `updated_at`, which `auto_now` sets only in `Model.save`."""
        return super().update(**{"updated_at": timezone.now(), **values})


class TimestampedModel(models.Model):
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    updated_at = models.DateTimeField(auto_now=True)

    objects = TimestampedQuerySet.as_manager()

    class Meta:
        abstract = True


class BaseModel(TimestampedModel):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)

    class Meta:
        abstract = True


class AppliedMutation(BaseModel):
    """The response to a write, kept so that a retry with the same `mutation_id` repeats it."""

    user_id = models.UUIDField()
    mutation_id = models.UUIDField()
    response_status = models.PositiveSmallIntegerField()
    response_body = models.JSONField(null=True, encoder=DjangoJSONEncoder)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user_id", "mutation_id"], name="mutation_is_unique")
        ]
