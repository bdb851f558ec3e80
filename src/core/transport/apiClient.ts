import type { AxiosAdapter } from 'axios';

import { type Client, createClient } from '@/api/client';

const REQUEST_TIMEOUT_MS = 30_000;

interface ApiClientOptions {
  apiUrl: string;
  token: string | null;
  adapter?: AxiosAdapter;
}

/** A client keeps one token for life, so a request in flight cannot cross accounts. */
export function createApiClient({ apiUrl, token, adapter }: ApiClientOptions): Client {
  return createClient({
    baseURL: apiUrl,
    adapter,
    throwOnError: true,
    timeout: REQUEST_TIMEOUT_MS,
    auth: ({ scheme }) => (scheme === 'bearer' && token !== null ? token : undefined),
  });
}

export function buildAuthHeaders(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}
