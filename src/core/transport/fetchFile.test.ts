import { fetchFile } from './fetchFile';

function fetchCsv(reply) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(async () => reply);
  return fetchFile({ url: 'https://gable.test/a.csv', headers: {}, mimeType: 'text/csv' });
}

function buildResponse(body, contentType) {
  return new Response(body, { headers: { 'Content-Type': contentType } });
}

it('returns the bytes with their byte order mark', async () => {
  const content = await fetchCsv(buildResponse('\uFEFFcode', 'text/csv; charset=utf-8'));

  expect(Buffer.from(content).toString()).toBe('\uFEFFcode');
});

it("rejects with the server's message", async () => {
  const response = Response.json({ code: 'not_found', message: 'Not found.' }, { status: 404 });

  await expect(fetchCsv(response)).rejects.toMatchObject({
    kind: 'refused',
    message: 'Not found.',
  });
});

it("does not return a captive portal's page as the file", async () => {
  await expect(fetchCsv(buildResponse('<html>', 'text/html'))).rejects.toMatchObject({
    kind: 'unreachable',
  });
});

it('classifies a network error as unreachable', async () => {
  await expect(fetchCsv(Promise.reject(new TypeError()))).rejects.toMatchObject({
    kind: 'unreachable',
  });
});
