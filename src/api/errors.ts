import { AxiosError } from 'axios';
import type { FieldValues, Path, UseFormSetError } from 'react-hook-form';

import { i18n } from '@/lib/i18n';

import type { Schemas } from './types';

type ErrorBody = Pick<Schemas['ErrorResponse'], 'code' | 'message'> &
  Partial<Pick<Schemas['ErrorResponse'], 'fieldErrors'>>;

const CONNECTION_CODES = ['network_error', 'timeout'];
const TRANSIENT_CODES = [...CONNECTION_CODES, 'service_unavailable', 'internal_error'];

/** A failed API call. `code` is the server's, or `network_error`, `timeout` or `cancelled`. */
export class ApiError extends Error {
  readonly code: string;
  /** Maps a field name to its error code. */
  readonly fieldErrors: Record<string, string>;
  /** The HTTP status. Absent when no response arrived. */
  readonly status: number | undefined;

  constructor({ code, message, fieldErrors }: ErrorBody, status?: number) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fieldErrors = fieldErrors ?? {};
    this.status = status;
  }

  /** Whether no response arrived. */
  get isConnectionError(): boolean {
    return CONNECTION_CODES.includes(this.code);
  }

  /** Whether the same call may succeed when it is repeated. */
  get isTransient(): boolean {
    return TRANSIENT_CODES.includes(this.code);
  }
}

export function toApiError({ response, code, message }: AxiosError): ApiError {
  if (response && isErrorBody(response.data)) return new ApiError(response.data, response.status);
  if (response) {
    // A proxy answered, so the body is not in the API's error format.
    const proxyCode = response.status === 413 ? 'payload_too_large' : 'service_unavailable';
    return new ApiError({ code: proxyCode, message }, response.status);
  }
  if (code === AxiosError.ERR_CANCELED) return new ApiError({ code: 'cancelled', message });

  const isTimeout = code === AxiosError.ECONNABORTED || code === AxiosError.ETIMEDOUT;
  return new ApiError({ code: isTimeout ? 'timeout' : 'network_error', message });
}

export function hasErrorCode(error: unknown, code: string): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** Returns the sentence that a member reads for `error`, in the current language. */
export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(error instanceof ApiError ? error.code : 'unknown');
}

export function getErrorCodeMessage(code: string): string {
  return translateCode(code, i18n.t('errors:unknown'));
}

export function getFieldErrorMessage(code: string): string {
  return translateCode(code, i18n.t('errors:invalid'));
}

/**
 * Shows the field errors of `error` on the form fields in `fieldNames`.
 * Returns false when none applied, so that the caller shows a general message.
 */
export function applyFieldErrors<Values extends FieldValues>(
  error: unknown,
  setError: UseFormSetError<Values>,
  fieldNames: readonly Path<Values>[],
): boolean {
  if (!(error instanceof ApiError)) return false;

  let isApplied = false;
  for (const fieldName of fieldNames) {
    const code = error.fieldErrors[fieldName];
    if (!code) continue;
    const message = getFieldErrorMessage(code);
    setError(fieldName, { type: 'server', message }, { shouldFocus: !isApplied });
    isApplied = true;
  }
  return isApplied;
}

/** General codes are in the `errors` namespace; a feature's are under its own `errors` key. */
function translateCode(code: string, defaultValue: string): string {
  const namespaces = Object.keys(i18n.getDataByLanguage(i18n.language) ?? {});
  const featureKeys = namespaces.map((namespace) => `${namespace}:errors.${code}`);
  return i18n.t([`errors:${code}`, ...featureKeys], { defaultValue });
}

function isErrorBody(data: unknown): data is ErrorBody {
  return typeof data === 'object' && data !== null && 'code' in data && 'message' in data;
}
