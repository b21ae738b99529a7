"""Arranges monthly verifications for end-to-end tests."""

from uuid import UUID, uuid4

from dateutil.relativedelta import relativedelta
from django.http import HttpRequest, JsonResponse
from django.views.decorators.csrf import csrf_exempt

from countersign.accounts.models import ResidentProfile, User
from countersign.core.dates import get_month_start, get_today
from countersign.core.row_level_security import bypass_row_level_security
from countersign.logbook.models import MonthlyVerification


@csrf_exempt
def create_last_month(request: HttpRequest, resident_id: UUID) -> JsonResponse:
    """Makes last month pending for a resident and for `colleague_count` new colleagues."""
    current_month = get_month_start(get_today())
    month = current_month - relativedelta(months=1)
    colleague_count = int(request.GET.get("colleague_count", 0))
    with bypass_row_level_security():
        colleague_ids = [copy_resident(resident_id, index) for index in range(colleague_count)]
        verifications = MonthlyVerification.objects.bulk_create(
            MonthlyVerification(resident_id=user_id, month=month, pending_since=current_month)
            for user_id in [resident_id, *colleague_ids]
        )
    return JsonResponse({"id": verifications[0].id, "month": month})


def copy_resident(resident_id: UUID, index: int) -> UUID:
    """Creates a resident with the same department, course and guide, and returns their id."""
    user = User.objects.get(id=resident_id)
    profile = ResidentProfile.objects.get(pk=resident_id)
    user.id = profile.user_id = uuid4()
    user.email = f"{index}.{user.email}"
    user.full_name = f"Dr. Resident {index + 1:02}"
    user.save(force_insert=True)
    profile.save(force_insert=True)
    return user.id
