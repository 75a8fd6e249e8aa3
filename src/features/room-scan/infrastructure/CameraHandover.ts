import { createStore } from 'zustand/vanilla';

/** A session that the system has interrupted may never report that it stopped. */
const RELEASE_TIMEOUT_MS = 1500;

/** Vision Camera and RoomPlan cannot hold the camera together, so the preview must stop first. */
export class CameraHandover {
  readonly store = createStore(() => ({ isPreviewActive: true }));
  private pendingAction?: () => void;
  private timerId?: ReturnType<typeof setTimeout>;

  /** Stops the preview, then calls `action` once. */
  releasePreview(action: () => void): void {
    this.pendingAction = action;
    this.timerId = setTimeout(this.handlePreviewStopped, RELEASE_TIMEOUT_MS);
    this.store.setState({ isPreviewActive: false });
  }

  readonly handlePreviewStopped = (): void => {
    const action = this.pendingAction;
    this.cancelRelease();
    action?.();
  };

  /** The preview stays inactive until `resetPreview`. */
  cancelRelease(): void {
    clearTimeout(this.timerId);
    this.pendingAction = undefined;
  }

  readonly resetPreview = (): void => {
    this.store.setState({ isPreviewActive: true });
  };
}
