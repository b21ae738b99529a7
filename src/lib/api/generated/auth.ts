/**
 * Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.
 */
import type {
  AccessToken,
  CodeVerificationRequest,
  PasswordChangeRequest,
  PasswordResetCodeRequest,
  PasswordResetRequest,
  RefreshTokenRequest,
  Registration,
  RegistrationRequest,
  SignInRequest,
  SignUpRequest,
  TokenPair,
} from './api.schemas';

import { sendRequest } from '../client';

type SecondParameter<T extends (...args: never) => unknown> = Parameters<T>[1];

/**
 * Ends every session of the user, and returns a new one.
 */
export const changePassword = (
  passwordChangeRequest: PasswordChangeRequest,
  options?: SecondParameter<typeof sendRequest<TokenPair>>,
) => {
  return sendRequest<TokenPair>(
    {
      url: `/api/auth/change-password`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: passwordChangeRequest,
    },
    options,
  );
};
/**
 * A view that needs no session and ignores the Authorization header.
 */
export const createSession = (
  signInRequest: SignInRequest,
  options?: SecondParameter<typeof sendRequest<TokenPair>>,
) => {
  return sendRequest<TokenPair>(
    {
      url: `/api/auth/login`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: signInRequest,
    },
    options,
  );
};
/**
 * A view that needs no session and ignores the Authorization header.
 */
export const revokeSession = (
  refreshTokenRequest: RefreshTokenRequest,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/api/auth/logout`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: refreshTokenRequest,
    },
    options,
  );
};
/**
 * A view that needs no session and ignores the Authorization header.
 */
export const createAccessToken = (
  refreshTokenRequest: RefreshTokenRequest,
  options?: SecondParameter<typeof sendRequest<AccessToken>>,
) => {
  return sendRequest<AccessToken>(
    {
      url: `/api/auth/refresh`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: refreshTokenRequest,
    },
    options,
  );
};
/**
 * A view that needs no session and ignores the Authorization header.
 */
export const startRegistration = (
  signUpRequest: SignUpRequest,
  options?: SecondParameter<typeof sendRequest<Registration>>,
) => {
  return sendRequest<Registration>(
    {
      url: `/api/auth/register`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: signUpRequest,
    },
    options,
  );
};
/**
 * A view that needs no session and ignores the Authorization header.
 */
export const requestPasswordReset = (
  passwordResetCodeRequest: PasswordResetCodeRequest,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/api/auth/request-password-reset`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: passwordResetCodeRequest,
    },
    options,
  );
};
/**
 * A view that needs no session and ignores the Authorization header.
 */
export const resendRegistrationCode = (
  registrationRequest: RegistrationRequest,
  options?: SecondParameter<typeof sendRequest<void>>,
) => {
  return sendRequest<void>(
    {
      url: `/api/auth/resend-code`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: registrationRequest,
    },
    options,
  );
};
/**
 * A view that needs no session and ignores the Authorization header.
 */
export const resetPassword = (
  passwordResetRequest: PasswordResetRequest,
  options?: SecondParameter<typeof sendRequest<TokenPair>>,
) => {
  return sendRequest<TokenPair>(
    {
      url: `/api/auth/reset-password`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: passwordResetRequest,
    },
    options,
  );
};
/**
 * A view that needs no session and ignores the Authorization header.
 */
export const completeRegistration = (
  codeVerificationRequest: CodeVerificationRequest,
  options?: SecondParameter<typeof sendRequest<TokenPair>>,
) => {
  return sendRequest<TokenPair>(
    {
      url: `/api/auth/verify-code`,
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      data: codeVerificationRequest,
    },
    options,
  );
};
export type ChangePasswordResult = NonNullable<Awaited<ReturnType<typeof changePassword>>>;
export type CreateSessionResult = NonNullable<Awaited<ReturnType<typeof createSession>>>;
export type RevokeSessionResult = NonNullable<Awaited<ReturnType<typeof revokeSession>>>;
export type CreateAccessTokenResult = NonNullable<Awaited<ReturnType<typeof createAccessToken>>>;
export type StartRegistrationResult = NonNullable<Awaited<ReturnType<typeof startRegistration>>>;
export type RequestPasswordResetResult = NonNullable<
  Awaited<ReturnType<typeof requestPasswordReset>>
>;
export type ResendRegistrationCodeResult = NonNullable<
  Awaited<ReturnType<typeof resendRegistrationCode>>
>;
export type ResetPasswordResult = NonNullable<Awaited<ReturnType<typeof resetPassword>>>;
export type CompleteRegistrationResult = NonNullable<
  Awaited<ReturnType<typeof completeRegistration>>
>;
