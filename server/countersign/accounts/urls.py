from django.urls import path

from countersign.accounts.views import auth, profiles

urlpatterns = [
    path("auth/register", auth.RegisterView.as_view()),
    path("auth/resend-code", auth.ResendCodeView.as_view()),
    path("auth/verify-code", auth.VerifyCodeView.as_view()),
    path("auth/login", auth.LoginView.as_view()),
    path("auth/refresh", auth.RefreshView.as_view()),
    path("auth/logout", auth.LogoutView.as_view()),
    path("auth/request-password-reset", auth.RequestPasswordResetView.as_view()),
    path("auth/reset-password", auth.ResetPasswordView.as_view()),
    path("auth/change-password", auth.ChangePasswordView.as_view()),
    path("me", profiles.AccountView.as_view()),
    path("me/profile", profiles.ProfileView.as_view()),
]
