from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from countersign.accounts.authentication import get_user
from countersign.accounts.serializers.fields import PasswordField
from countersign.accounts.throttles import CredentialAttemptThrottle
from countersign.administration.closure.services import close_account
from countersign.core.serializers import Serializer, validate_input


class AccountClosureSerializer(Serializer):
    password = PasswordField(write_only=True)
    is_erased = serializers.BooleanField(read_only=True)


class CloseAccountView(APIView):
    permission_classes = [IsAuthenticated]
    throttle_classes = [ScopedRateThrottle]
    throttle_scope = CredentialAttemptThrottle.scope

    @extend_schema(
        operation_id="closeAccount",
        request=AccountClosureSerializer,
        responses=AccountClosureSerializer,
    )
    def post(self, request: Request) -> Response:
        values = validate_input(AccountClosureSerializer, request.data)
        return Response({"is_erased": close_account(get_user(request), **values)})
