import { type AxiosAdapter, AxiosError } from 'axios';

export interface StubRequest {
  /** The method and path, such as `GET /users`. */
  route: string;
  /** A repeated parameter's values are joined with commas. */
  query: Record<string, string>;
  /** Parsed JSON, or FormData. */
  body: unknown;
  authorization: unknown;
}

/** Return one of these from a stub to answer with an error status. */
export class ErrorReply {
  constructor(
    readonly status: number,
    readonly body: { code: string; message: string; fieldErrors?: Record<string, string> },
  ) {}
}

/** Return this from a stub to fail the request without a response. */
export const NETWORK_ERROR = Symbol('NETWORK_ERROR');

type StubReply = object | null | typeof NETWORK_ERROR;

/** Response bodies by route. The client validates them against the OpenAPI schema. */
export type StubResponses = Record<
  string,
  ((request: StubRequest) => StubReply | Promise<StubReply>) | StubReply
>;

/** An axios adapter that answers from `responses`, which a test may modify later. */
export function createStubApi(responses: StubResponses = {}) {
  const requests: StubRequest[] = [];

  const adapter: AxiosAdapter = async (config) => {
    const { pathname, searchParams } = new URL(config.url ?? '');
    const request = {
      route: `${config.method?.toUpperCase()} ${pathname}`,
      query: Object.fromEntries(
        [...searchParams.keys()].map((name) => [name, searchParams.getAll(name).join()]),
      ),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      authorization: config.headers.get('Authorization'),
    };
    requests.push(request);

    const stub =
      request.route in responses
        ? responses[request.route]
        : new ErrorReply(404, { code: 'not_found', message: `No stub for ${request.route}` });
    const reply = await (typeof stub === 'function' ? stub(request) : stub);
    if (reply === NETWORK_ERROR) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const response = { status: 200, statusText: '', headers: {}, config, data: reply };
    if (reply instanceof ErrorReply) {
      const errorResponse = { ...response, status: reply.status, data: reply.body };
      throw new AxiosError(reply.body.message, undefined, config, undefined, errorResponse);
    }
    return response;
  };

  return {
    adapter,
    responses,
    getRequests: (route: string) => requests.filter((request) => request.route === route),
  };
}
