import { URL, type URLSearchParams } from 'node:url';
import { gunzipSync } from 'node:zlib';

import { type AxiosAdapter, AxiosError, type GenericAbortSignal } from 'axios';

import type { PushRequest } from '@/api';

export interface TestRequest {
  method: string;
  path: string;
  query: URLSearchParams;
  headers: Record<string, string>;
  body?: string | ArrayBuffer;
  upload?: { fields: Record<string, string>; bytes: Buffer };
}

export interface TestResponse {
  status: number;
  body: ReturnType<typeof JSON.parse>;
}

export function readPushRequest({ body }: TestRequest): PushRequest {
  return JSON.parse(gunzipSync(new Uint8Array(body as ArrayBuffer)).toString());
}

export type RequestHandler = (request: TestRequest) => Promise<TestResponse>;

/** Replaces the normal exchange. `forward` delivers the request to the server. */
export type NetworkFault = (request: TestRequest, forward: RequestHandler) => Promise<TestResponse>;

export const dropRequest: NetworkFault = () => Promise.reject(new AxiosError('Network Error'));

export const dropResponse: NetworkFault = async (request, forward) => {
  await forward(request);
  return dropRequest(request, forward);
};

export const withholdResponse: NetworkFault = () => new Promise(() => {});

export function respondWith(status: number, body: unknown): NetworkFault {
  return async () => ({ status, body });
}

/** The link between a device and a server, where a test records requests and injects faults. */
export class TestNetwork {
  readonly requests: TestRequest[] = [];
  /** Keyed by a path prefix. */
  readonly faults = new Map<string, NetworkFault>();

  constructor(private readonly handleRequest: RequestHandler) {}

  listRequests(path: string): TestRequest[] {
    return this.requests.filter((request) => request.path === path);
  }

  sendRequest(
    { url, ...fields }: Omit<TestRequest, 'path' | 'query'> & { url: string },
    { signal, timeout }: { signal?: GenericAbortSignal; timeout?: number },
  ): Promise<TestResponse> {
    const { pathname, searchParams } = new URL(url);
    const request = { ...fields, path: pathname, query: searchParams };
    const fault = [...this.faults].find(([prefix]) => pathname.startsWith(prefix))?.[1];
    this.requests.push(request);

    return new Promise((resolve, reject) => {
      const abortRequest = () => {
        stopListening();
        reject(new AxiosError('Request aborted'));
      };
      const timer = timeout ? setTimeout(abortRequest, timeout) : undefined;
      const stopListening = () => {
        clearTimeout(timer);
        signal?.removeEventListener?.('abort', abortRequest);
      };
      signal?.addEventListener?.('abort', abortRequest);
      const response = fault ? fault(request, this.handleRequest) : this.handleRequest(request);
      response.finally(stopListening).then(resolve, reject);
    });
  }

  adapter: AxiosAdapter = async (config) => {
    const { status, body } = await this.sendRequest(
      {
        method: config.method!.toUpperCase(),
        url: config.url!,
        headers: config.headers.toJSON() as Record<string, string>,
        body: config.data,
      },
      config,
    );
    const response = { status, statusText: '', data: JSON.stringify(body), headers: {}, config };
    if (!config.validateStatus!(status)) {
      throw new AxiosError(`Status ${status}`, undefined, config, undefined, response);
    }
    return response;
  };
}
