from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from countersign.accounts.authentication import get_user
from countersign.accounts.serializers.profiles import AccountSerializer, ProfileSerializer
from countersign.accounts.services.profiles import save_own_profile
from countersign.core.serializers import validate_input


class AccountView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(operation_id="getAccount", responses=AccountSerializer)
    def get(self, request: Request) -> Response:
        return Response(AccountSerializer(get_user(request)).data)


class ProfileView(APIView):
    permission_classes = [IsAuthenticated]

    @extend_schema(
        operation_id="saveProfile", request=ProfileSerializer, responses=AccountSerializer
    )
    def put(self, request: Request) -> Response:
        user = get_user(request)
        save_own_profile(user, validate_input(ProfileSerializer, request.data))
        return Response(AccountSerializer(user).data)
