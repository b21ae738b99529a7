from rest_framework import serializers

from countersign.accounts.models import UserRole
from countersign.accounts.serializers.fields import (
    EmailField,
    MobileField,
    NewPasswordField,
    PasswordField,
    RefreshTokenField,
)
from countersign.accounts.services.codes import CODE_LENGTH
from countersign.core.serializers import Serializer


class SignUpSerializer(Serializer):
    email = EmailField()
    mobile = MobileField()
    password = NewPasswordField()
    role = serializers.ChoiceField(["resident", "faculty"])

    def validate_role(self, role: str) -> UserRole:
        return UserRole.RESIDENT if role == "resident" else UserRole.GUIDE


class RegistrationSerializer(Serializer):
    registration_id = serializers.UUIDField()


class CodeVerificationSerializer(RegistrationSerializer):
    code = serializers.CharField(max_length=CODE_LENGTH)


class SignInSerializer(Serializer):
    email = EmailField()
    password = PasswordField()


class RefreshTokenSerializer(Serializer):
    refresh = RefreshTokenField()


class AccessTokenSerializer(Serializer):
    access = serializers.CharField()


class TokenPairSerializer(AccessTokenSerializer):
    refresh = serializers.CharField()
    user_id = serializers.UUIDField()


class PasswordResetCodeSerializer(Serializer):
    email = EmailField()


class PasswordResetSerializer(PasswordResetCodeSerializer):
    code = serializers.CharField(max_length=CODE_LENGTH)
    password = NewPasswordField()


class PasswordChangeSerializer(Serializer):
    current_password = PasswordField()
    password = NewPasswordField()
