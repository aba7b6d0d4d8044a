const LOCK = 'alarm-sound';

/** Lets one tab sound at a time: the last to claim the voice has it, and the others wait in case it closes. */
export class OneVoice {
  mine = false;
  private turn: AbortController | null = null;

  constructor(private readonly onChange: () => void) {}

  /** Takes effect at once, so that no ring waits for a lock. */
  claim(): void {
    this.release();
    this.mine = true;
    const turn = (this.turn = new AbortController());
    const released = new Promise((resolve) => turn.signal.addEventListener('abort', resolve));
    const become = (mine: boolean): void => {
      if (turn.signal.aborted) return;
      this.mine = mine;
      this.onChange();
    };
    const waitForIt = (): void => {
      if (turn.signal.aborted) return;
      become(false);
      navigator.locks.request(LOCK, { signal: turn.signal }, () => (become(true), released)).catch(onLoss);
    };
    // Any other error means that locks are not allowed here, and two voices are better than none.
    const onLoss = (error: Error): void => (error.name === 'AbortError' ? waitForIt() : become(true));
    navigator.locks?.request(LOCK, { steal: true }, () => released).catch(onLoss);
  }

  get claimed(): boolean {
    return this.turn !== null;
  }

  release(): void {
    this.turn?.abort();
    this.turn = null;
    this.mine = false;
  }
}
