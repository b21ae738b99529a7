from typing import Any

from rest_framework.permissions import BasePermission
from rest_framework.request import Request


class DenyAll(BasePermission):
    """The default permission: a view is closed until it declares `permission_classes`."""

    def has_permission(self, request: Request, view: Any) -> bool:
        return False
