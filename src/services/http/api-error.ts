import { isAxiosError } from 'axios';
import { z } from 'zod';

const errorBodySchema = z.object({
  code: z.string(),
  details: z.record(z.string(), z.unknown()).nullish(),
});

const FALLBACK_CODES: Record<number, string> = {
  413: 'payload_too_large',
  502: 'network_error',
  503: 'service_unavailable',
  504: 'timeout',
};

/** The one error type that API calls reject with. The UI translates `code`. */
export class ApiError extends Error {
  constructor(
    readonly code: string,
    /** The HTTP status; null when no response arrived. */
    readonly status: number | null = null,
    readonly details: Record<string, unknown> = {},
  ) {
    super(`API request failed with code=${code} status=${status}`);
    this.name = 'ApiError';
  }
}

export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof z.ZodError) return new ApiError('invalid_response');
  if (!isAxiosError(error)) return new ApiError('unknown_error');
  if (!error.response) {
    const isTimeout = error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT';
    return new ApiError(isTimeout ? 'timeout' : 'network_error');
  }

  const { status, data } = error.response;
  const body = errorBodySchema.safeParse(data).data;
  // A proxy or the body size limit answers in plain text.
  const fallbackCode = FALLBACK_CODES[status] ?? 'unknown_error';
  return new ApiError(body?.code ?? fallbackCode, status, body?.details ?? {});
}

/** Tells whether the same request can succeed later without any change. */
export function isTransientError(error: unknown): boolean {
  if (!(error instanceof ApiError)) return false;
  if (error.status === null) return error.code === 'timeout' || error.code === 'network_error';
  return error.status === 408 || error.status >= 500;
}
