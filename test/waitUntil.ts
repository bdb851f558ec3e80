import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;

/** Returns the first truthy result of `readValue`. */
export async function waitUntil<Value>(
  readValue: () => Promise<Value | false | undefined>,
  timeoutMs = 60_000,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await readValue();
    if (value) {
      return value;
    }
    await delay(POLL_INTERVAL_MS);
  }
  throw new Error(`readValue was not truthy within timeoutMs ${timeoutMs}`);
}
