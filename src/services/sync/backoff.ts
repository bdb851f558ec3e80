const INITIAL_DELAY_MS = 30_000;
const MAX_DELAY_MS = 30 * 60_000;

/** Uses a timer and no timestamps, so a change to the device clock cannot extend a delay. */
export class Backoff {
  private failureCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly onDelayElapsed: () => void) {}

  get isWaiting(): boolean {
    return this.timer !== undefined;
  }

  recordFailure(): void {
    this.cancelDelay();
    const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** this.failureCount, MAX_DELAY_MS);
    this.failureCount += 1;
    this.timer = setTimeout(() => {
      this.timer = undefined;
      this.onDelayElapsed();
    }, delayMs);
  }

  recordSuccess(): void {
    this.cancelDelay();
    this.failureCount = 0;
  }

  cancelDelay(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }
}
