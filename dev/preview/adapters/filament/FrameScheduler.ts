const FENCE_POLL_INTERVAL_MS = 4;
const SLOW_FRAME_DURATION_MS = 50;
const IDLE_TO_FRAME_RATIO = 3;
const MAXIMUM_IDLE_DURATION_MS = 1500;

function waitForTimeout(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/**
 * Draws frames on demand, one at a time. A software GPU also composites the page, so after a slow
 * frame it is left idle for pen input and the plan.
 */
export class FrameScheduler {
  private isFrameRequested = false;
  private isRunning = false;

  /** `drawFrame` returns false if the renderer skipped the frame. */
  constructor(
    private readonly context: WebGL2RenderingContext,
    private readonly drawFrame: () => boolean,
  ) {}

  requestFrame(): void {
    this.isFrameRequested = true;
    if (!this.isRunning) {
      void this.drawRequestedFrames();
    }
  }

  cancelFrame(): void {
    this.isFrameRequested = false;
  }

  private async drawRequestedFrames(): Promise<void> {
    this.isRunning = true;
    await new Promise(requestAnimationFrame);
    while (this.isFrameRequested) {
      const startTime = performance.now();
      this.isFrameRequested = !this.drawFrame();
      await this.waitForGpu();
      const duration = performance.now() - startTime;
      if (duration > SLOW_FRAME_DURATION_MS) {
        await waitForTimeout(Math.min(duration * IDLE_TO_FRAME_RATIO, MAXIMUM_IDLE_DURATION_MS));
      }
      await new Promise(requestAnimationFrame);
    }
    this.isRunning = false;
  }

  private async waitForGpu(): Promise<void> {
    const { context } = this;
    const fence = context.fenceSync(context.SYNC_GPU_COMMANDS_COMPLETE, 0);
    context.flush();
    while (fence && context.clientWaitSync(fence, 0, 0) === context.TIMEOUT_EXPIRED) {
      await waitForTimeout(FENCE_POLL_INTERVAL_MS);
    }
    context.deleteSync(fence);
  }
}
