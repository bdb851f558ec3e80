import type { PlaywrightTestConfig } from '@playwright/test';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './environment';

export function buildWebServers(options: {
  hasDemoData: boolean;
}): PlaywrightTestConfig['webServer'] {
  const demoDataFlag = options.hasDemoData ? '--demo-data' : '--no-demo-data';
  return [
    {
      command: `npx sirv dev/dist --single --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      url: PREVIEW_URL,
    },
    {
      command: `poetry -C server run python -m dev --temporary ${demoDataFlag}`,
      env: { API_HOST: '127.0.0.1', API_PORT, PUBLIC_URL: API_URL, WEB_DIRECTORY: '../dist/web' },
      url: `${API_URL}/health`,
      timeout: 300_000,
      // The server drops its temporary database on SIGTERM.
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
  ];
}
