from uuid import UUID

from rest_framework.views import APIView

from countersign.accounts.authentication import get_user
from countersign.accounts.models import User
from countersign.accounts.permissions import IsAdmin
from countersign.accounts.selectors import get_college_id


class AdminView(APIView):
    permission_classes = [IsAdmin]

    @property
    def admin(self) -> User:
        return get_user(self.request)

    @property
    def college_id(self) -> UUID:
        return get_college_id(self.admin)
