import type { RequestHandler, TestRequest } from '../device/testNetwork';

function buildBody({ body, upload }: TestRequest): RequestInit['body'] {
  if (!upload) {
    return body;
  }
  const form = new FormData();
  Object.entries(upload.fields).forEach(([name, value]) => form.set(name, value));
  form.set('file', new Blob([new Uint8Array(upload.bytes)]), 'photo.jpg');
  return form;
}

/** Connects a TestNetwork to the real server at `serverUrl`. */
export function createHttpHandler(serverUrl: string): RequestHandler {
  return async (request) => {
    const { method, path, query, headers } = request;
    const response = await fetch(`${serverUrl}${path}?${query}`, {
      method,
      headers,
      body: buildBody(request),
    });
    return { status: response.status, body: JSON.parse(await response.text()) };
  };
}
