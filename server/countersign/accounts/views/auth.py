from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import ScopedRateThrottle, UserRateThrottle
from rest_framework.views import APIView

from countersign.accounts.authentication import get_user
from countersign.accounts.models import User
from countersign.accounts.serializers import auth as serializers
from countersign.accounts.services import passwords, registration, sessions
from countersign.accounts.throttles import (
    CodeRequestThrottle,
    CodeResendThrottle,
    CredentialAttemptThrottle,
)
from countersign.core.serializers import validate_input
from countersign.core.views import PublicView


def build_session_response(user: User) -> Response:
    return Response(serializers.TokenPairSerializer(sessions.start_session(user)).data)


class RegisterView(PublicView):
    @extend_schema(
        operation_id="startRegistration",
        request=serializers.SignUpSerializer,
        responses={201: serializers.RegistrationSerializer},
    )
    def post(self, request: Request) -> Response:
        values = validate_input(serializers.SignUpSerializer, request.data)
        CodeRequestThrottle().enforce_limit(request, self)
        registration_id = registration.start_registration(**values).id
        return Response({"registration_id": registration_id}, HTTPStatus.CREATED)


class ResendCodeView(PublicView):
    @extend_schema(
        operation_id="resendRegistrationCode",
        request=serializers.RegistrationSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        values = validate_input(serializers.RegistrationSerializer, request.data)
        registration.resend_registration_code(**values)
        CodeResendThrottle().enforce_limit(request, self)
        return Response(status=HTTPStatus.NO_CONTENT)


class VerifyCodeView(PublicView):
    @extend_schema(
        operation_id="completeRegistration",
        request=serializers.CodeVerificationSerializer,
        responses=serializers.TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        values = validate_input(serializers.CodeVerificationSerializer, request.data)
        return build_session_response(registration.complete_registration(**values))


class LoginView(PublicView):
    throttle_classes = [UserRateThrottle, CredentialAttemptThrottle]

    @extend_schema(
        operation_id="createSession",
        request=serializers.SignInSerializer,
        responses=serializers.TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        values = validate_input(serializers.SignInSerializer, request.data)
        return build_session_response(sessions.authenticate_password(**values))


class RefreshView(PublicView):
    @extend_schema(
        operation_id="createAccessToken",
        request=serializers.RefreshTokenSerializer,
        responses=serializers.AccessTokenSerializer,
    )
    def post(self, request: Request) -> Response:
        values = validate_input(serializers.RefreshTokenSerializer, request.data)
        return Response({"access": sessions.create_access_token(values["refresh"])})


class LogoutView(PublicView):
    @extend_schema(
        operation_id="revokeSession",
        request=serializers.RefreshTokenSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        values = validate_input(serializers.RefreshTokenSerializer, request.data)
        sessions.end_session(values["refresh"])
        return Response(status=HTTPStatus.NO_CONTENT)


class RequestPasswordResetView(PublicView):
    @extend_schema(
        operation_id="requestPasswordReset",
        request=serializers.PasswordResetCodeSerializer,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        values = validate_input(serializers.PasswordResetCodeSerializer, request.data)
        passwords.request_password_reset(**values)
        CodeRequestThrottle().enforce_limit(request, self)
        return Response(status=HTTPStatus.NO_CONTENT)


class ResetPasswordView(PublicView):
    @extend_schema(
        operation_id="resetPassword",
        request=serializers.PasswordResetSerializer,
        responses=serializers.TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        values = validate_input(serializers.PasswordResetSerializer, request.data)
        return build_session_response(passwords.reset_password(**values))


class ChangePasswordView(APIView):
    permission_classes = [IsAuthenticated]
    throttle_classes = [ScopedRateThrottle]
    throttle_scope = CredentialAttemptThrottle.scope

    @extend_schema(
        operation_id="changePassword",
        request=serializers.PasswordChangeSerializer,
        responses=serializers.TokenPairSerializer,
    )
    def post(self, request: Request) -> Response:
        """Ends every session of the user, and returns a new one."""
        user = get_user(request)
        values = validate_input(serializers.PasswordChangeSerializer, request.data)
        passwords.change_password(user, **values)
        return build_session_response(user)
