import { AxiosError } from 'axios';

import { classifyError, classifyResponse } from './requestFailure';

const API_ERROR = { code: 'some_code', message: 'Some message.' };

it.each([
  [401, 'unauthorized'],
  [403, 'refused'],
  [408, 'server'],
  [422, 'refused'],
  [429, 'server'],
  [503, 'server'],
])('classifies status %i from the API as %s', (status, expectedKind) => {
  expect(classifyResponse(status, API_ERROR).kind).toBe(expectedKind);
});

it('treats a 401 from a captive portal as unreachable', () => {
  expect(classifyResponse(401, '<html>Sign in to Wi-Fi</html>').kind).toBe('unreachable');
});

it('treats a timeout as unreachable', () => {
  expect(classifyError(new AxiosError('timeout', 'ECONNABORTED')).kind).toBe('unreachable');
});
