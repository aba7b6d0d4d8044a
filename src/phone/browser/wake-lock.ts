/** Keeps the screen on while wanted, and takes the lock again whenever the browser drops it. */
export class WakeLock {
  private wanted = false;
  private asking = false;
  private sentinel: WakeLockSentinel | undefined;

  constructor(private readonly onChange: () => void) {
    document.addEventListener('visibilitychange', () => void this.take());
  }

  get held(): boolean {
    return this.sentinel?.released === false;
  }

  want(on: boolean): void {
    this.wanted = on;
    if (on) void this.take();
    else void this.sentinel?.release();
  }

  private async take(): Promise<void> {
    if (!this.wanted || this.held || this.asking || document.hidden) return;
    this.asking = true;
    this.sentinel = await navigator.wakeLock?.request('screen').catch(() => undefined);
    this.asking = false;
    this.sentinel?.addEventListener('release', () => {
      this.onChange();
      void this.take();
    });
    if (!this.wanted) void this.sentinel?.release();
    this.onChange();
  }
}
