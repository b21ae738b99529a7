/** The checks that a form needs before, or without, an answer from the server. */
import { z } from 'zod';

export const MAX_TITLE_LENGTH = 200;
export const MAX_TEXT_LENGTH = 4000;
export const CODE_LENGTH = 6;

export const optionalTitleSchema = z
  .string()
  .trim()
  .max(MAX_TITLE_LENGTH, 'Use at most 200 characters.');
export const longTextSchema = z
  .string()
  .trim()
  .max(MAX_TEXT_LENGTH, 'Use at most 4,000 characters.');
export const emailSchema = z.string().trim().pipe(z.email('Enter a valid email address.'));
export const newPasswordSchema = z.string().min(8, 'Use at least 8 characters.');
export const codeSchema = z.string().trim().length(CODE_LENGTH, 'Enter the 6-digit code.');

export function createTitleSchema(requiredMessage: string): z.ZodString {
  return optionalTitleSchema.min(1, requiredMessage);
}

/** For a picker, whose value is null or empty until the user chooses. */
export function createChoiceSchema(requiredMessage: string): z.ZodString {
  return z.string(requiredMessage).min(1, requiredMessage);
}
