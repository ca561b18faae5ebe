/** The rules of the account forms. Each function translates its messages when it is called. */
import { z } from 'zod';

import { i18n } from '@/lib/i18n';
import { countCodePoints, normalizeDigits } from '@/lib/text';

export const MIN_PASSWORD_LENGTH = 8;
const RESET_CODE_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;
const MAX_DISPLAY_NAME_LENGTH = 50;

/** Catches typing errors. The server decides which addresses are valid. */
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

type TextSchema = z.ZodType<string, string>;

export function createDisplayNameSchema(): TextSchema {
  return z
    .string()
    .trim()
    .min(1, i18n.t('auth:validation.nameRequired'))
    .refine(
      (name) => countCodePoints(name) <= MAX_DISPLAY_NAME_LENGTH,
      i18n.t('auth:validation.maxLength', { limit: MAX_DISPLAY_NAME_LENGTH }),
    );
}

export function createEmailSchema(): TextSchema {
  return z
    .string()
    .trim()
    .min(1, i18n.t('auth:validation.emailRequired'))
    .regex(EMAIL_PATTERN, i18n.t('auth:errors.invalid_email'));
}

export function createCurrentPasswordSchema(): TextSchema {
  return z.string().min(1, i18n.t('auth:validation.passwordRequired'));
}

export function createResetCodeSchema(): TextSchema {
  return z
    .string()
    .overwrite((text) => normalizeDigits(text).replace(/\D/g, ''))
    .length(RESET_CODE_LENGTH, i18n.t('auth:validation.codeLength', { limit: RESET_CODE_LENGTH }));
}

export interface NewPasswordValues {
  password: string;
  confirmation: string;
}

/** Validates a new password and its confirmation. Join it to a form's other fields with `and`. */
export function createNewPasswordSchema(): z.ZodType<NewPasswordValues, NewPasswordValues> {
  const passwordSchema = z
    .string()
    .refine(
      (password) => countCodePoints(password) >= MIN_PASSWORD_LENGTH,
      i18n.t('auth:validation.minLength', { limit: MIN_PASSWORD_LENGTH }),
    )
    .refine(
      (password) => countCodePoints(password) <= MAX_PASSWORD_LENGTH,
      i18n.t('auth:validation.maxLength', { limit: MAX_PASSWORD_LENGTH }),
    );

  return z
    .object({ password: passwordSchema, confirmation: z.string() })
    .refine(({ password, confirmation }) => password === confirmation, {
      path: ['confirmation'],
      error: i18n.t('auth:validation.passwordMismatch'),
    });
}
