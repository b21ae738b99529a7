"""Routes with which end-to-end tests arrange their data. Only the temporary server has them."""

from django.http import HttpRequest, JsonResponse
from django.urls import path
from django.views.decorators.csrf import csrf_exempt

from countersign.accounts.models import User
from countersign.core.row_level_security import bypass_row_level_security
from dev import urls
from dev.month_routes import create_last_month
from dev.sample_college import create_sample_college


@csrf_exempt
def create_college(request: HttpRequest) -> JsonResponse:
    with bypass_row_level_security():
        college = create_sample_college()
    return JsonResponse(
        {
            name: {"id": record.id, "email": record.email}
            if isinstance(record, User)
            else {"id": record.id}
            for name, record in vars(college).items()
        }
    )


urlpatterns = [
    *urls.urlpatterns,
    path("dev/colleges", create_college),
    path("dev/residents/<uuid:resident_id>/last-month", create_last_month),
]

handler400 = urls.handler400
handler404 = urls.handler404
handler500 = urls.handler500
