from typing import Any

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Func, OuterRef, UUIDField
from rest_framework.request import Request

from countersign.accounts.authentication import get_user
from countersign.accounts.models import UserRole
from countersign.core.pagination import KeysetPagination

SINGLE_RESIDENT_PARAMETERS = {"resident_id", "target_id"}


class ResidentRecordPagination(KeysetPagination):
    """
    Pages a table whose index holds each resident's rows in the order of the list.

    PostgreSQL would sort every row of a department to find one page. This class limits the sort to
    one page per resident.
    """

    def fetch_rows(self, queryset: Any, row_count: int, request: Request) -> list[Any]:
        user = get_user(request)
        if (
            user.role != UserRole.RESIDENT
            and not request.query_params.keys() & SINGLE_RESIDENT_PARAMETERS
        ):
            resident_rows = queryset.filter(resident_id=OuterRef("resident_id"))
            first_ids = ArraySubquery(resident_rows.values("id")[:row_count])
            candidate_id = Func(first_ids, function="unnest", output_field=UUIDField())
            queryset = queryset.filter(id__in=user.supervisions.values(candidate_id=candidate_id))
        return super().fetch_rows(queryset, row_count, request)
