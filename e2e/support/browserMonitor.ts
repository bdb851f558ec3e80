import type { BrowserContext } from '@playwright/test';

import { API_URL, PREVIEW_URL } from './environment';

const OWN_HOSTS = [new URL(API_URL).host, new URL(PREVIEW_URL).host];

/** Collects console errors, uncaught exceptions and requests to other origins. */
export class BrowserMonitor {
  private readonly errors: string[] = [];
  private readonly allowedPatterns: RegExp[] = [];

  monitorContext(context: BrowserContext) {
    context.on('console', (message) => {
      if (message.type() === 'error') {
        this.errors.push(`${message.text()} (${message.location().url})`);
      }
    });
    context.on('weberror', (webError) => this.errors.push(`Uncaught ${webError.error()}`));
    context.on('request', (request) => this.checkUrl(request.url()));
    context.on('page', (page) => page.on('websocket', (socket) => this.checkUrl(socket.url())));
  }

  /** Chromium logs each 4xx response, so a test that expects one allows `/status of 409/`. */
  allowError(pattern: RegExp) {
    this.allowedPatterns.push(pattern);
  }

  listUnexpectedErrors() {
    return this.errors.filter(
      (error) => !this.allowedPatterns.some((pattern) => pattern.test(error)),
    );
  }

  private checkUrl(url: string) {
    // data: and blob: URLs have no host.
    const { host } = new URL(url);
    if (host !== '' && !OWN_HOSTS.includes(host)) {
      this.errors.push(`Request to another origin: ${url}`);
    }
  }
}
