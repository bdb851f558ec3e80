import { existsSync } from 'node:fs';
import path from 'node:path';

export const API_PORT = process.env.E2E_API_PORT ?? '8010';
export const PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '8011';

/** Serves the API and the production web build. */
export const API_URL = `http://127.0.0.1:${API_PORT}`;

/** Serves the exported dev entry point. */
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns undefined when there is none, which selects Playwright's own download. */
export function findChromium(): string | undefined {
  const candidatePaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_NAMES.map((name) => path.join(directory, name)));
  return process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
}
