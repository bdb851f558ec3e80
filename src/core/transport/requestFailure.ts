import { isAxiosError } from 'axios';
import { ZodError } from 'zod';

import { zErrorResponse } from '@/api/zod.gen';

const RETRYABLE_CLIENT_STATUSES = [408, 429];

/**
 * The closed set of ways in which a request fails. `unreachable` covers a timeout, a network error
 * and a reply that is not this API's. `local` is an error that no request caused.
 */
export type FailureKind = 'unreachable' | 'server' | 'unauthorized' | 'refused' | 'local';

/** `message` is written for users. */
export class RequestFailure extends Error {
  constructor(
    readonly kind: FailureKind,
    message: string,
    readonly code: string = kind,
    readonly fieldErrors: Record<string, string> = {},
  ) {
    super(message);
  }
}

export function createUnreachableFailure(): RequestFailure {
  return new RequestFailure('unreachable', "Can't reach the server");
}

export function classifyResponse(status: number, body: unknown): RequestFailure {
  const { data: error } = zErrorResponse.safeParse(body);
  if (status >= 500 || RETRYABLE_CLIENT_STATUSES.includes(status)) {
    const message = error?.message ?? 'The server had a problem. Try again.';
    return new RequestFailure('server', message, error?.code);
  }
  if (error === undefined) {
    return createUnreachableFailure();
  }
  const kind = status === 401 ? 'unauthorized' : 'refused';
  return new RequestFailure(kind, error.message, error.code, error.fieldErrors ?? {});
}

export function classifyError(error: unknown): RequestFailure {
  if (error instanceof RequestFailure) {
    return error;
  }
  if (isAxiosError(error) && error.response) {
    return classifyResponse(error.response.status, error.response.data);
  }
  if (isAxiosError(error) || error instanceof ZodError) {
    return createUnreachableFailure();
  }
  return new RequestFailure('local', 'Something went wrong on this device. Try again.');
}
