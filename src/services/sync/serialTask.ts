/** Runs `task` one call at a time. Requests made during a run share one further run. */
export class SerialTask<Request> {
  private lastRun: Promise<void> = Promise.resolve();
  private pendingRequests: Request[] = [];

  /** `task` receives the requests that it serves, and must not reject. */
  constructor(private readonly task: (requests: Request[]) => Promise<void>) {}

  /** Resolves when a run that began after this call has finished. */
  requestRun(request: Request): Promise<void> {
    if (this.pendingRequests.length === 0) {
      this.lastRun = this.lastRun.then(() => this.task(this.pendingRequests.splice(0)));
    }
    this.pendingRequests.push(request);
    return this.lastRun;
  }

  waitForRuns(): Promise<void> {
    return this.lastRun;
  }
}
