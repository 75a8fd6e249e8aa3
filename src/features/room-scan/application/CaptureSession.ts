import { createStore } from 'zustand/vanilla';
import type {
  DepthScanner,
  KeyValueStore,
  ScanEvent,
  ScanFailure,
  ScanInstruction,
  ScanResult,
} from '#shared/application/ports';

const LAST_SCAN_KEY = 'lastRoomScan';

export type InterruptionCause = ScanFailure | 'background';

export type CaptureStep =
  | { readonly name: 'requestingPermission' | 'permissionDenied' | 'ready' }
  | {
      readonly name: 'scanning' | 'finishing';
      readonly instruction: ScanInstruction;
      readonly result?: ScanResult;
    }
  | {
      readonly name: 'interrupted';
      readonly cause: InterruptionCause;
      readonly result?: ScanResult;
    }
  | { readonly name: 'reviewing'; readonly result: ScanResult };

interface CaptureState {
  readonly step: CaptureStep;
  /** Outlives the app's process, so that neither an interruption nor an undo costs a site visit. */
  readonly lastScan?: ScanResult;
}

/** Leads from the camera permission through one capture to its review. It never edits a project. */
export class CaptureSession {
  readonly store = createStore<CaptureState>(() => ({ step: { name: 'requestingPermission' } }));

  constructor(
    private readonly scanner: DepthScanner,
    private readonly keyValueStore: KeyValueStore,
    private readonly onSaveError: (error: unknown) => void,
  ) {}

  async loadLastScan(): Promise<void> {
    const text = await this.keyValueStore.getItem(LAST_SCAN_KEY);
    this.store.setState({ lastScan: text === null ? undefined : JSON.parse(text) });
  }

  /** Does nothing once the permission is granted. */
  async checkPermission(): Promise<void> {
    const isGranted = await this.scanner.requestPermission();
    const { name } = this.getStep();
    if (name === 'requestingPermission' || name === 'permissionDenied') {
      this.setStep({ name: isGranted ? 'ready' : 'permissionDenied' });
    }
  }

  async openSystemSettings(): Promise<void> {
    await this.scanner.openSystemSettings();
    await this.checkPermission();
  }

  startCapture(): void {
    this.setStep({ name: 'scanning', instruction: 'normal' });
    this.scanner.start(event => this.handleEvent(event));
  }

  async finishCapture(): Promise<void> {
    const step = this.getStep();
    if (step.name !== 'scanning' || !step.result) {
      return;
    }
    const liveResult = step.result;
    this.setStep({ ...step, name: 'finishing' });
    // The live result is only less exact than the refined one.
    const refinedResult = await this.scanner.stop().catch(() => liveResult);
    const result = refinedResult.items.length > 0 ? refinedResult : liveResult;
    this.reviewScan(result);
    this.saveLastScan(result);
  }

  /** Ends a running capture and keeps what it has detected. */
  interruptCapture(cause: InterruptionCause): void {
    const step = this.getStep();
    if (step.name !== 'scanning') {
      return;
    }
    this.scanner.cancel();
    this.setStep({ name: 'interrupted', cause, result: step.result });
    if (step.result) {
      this.saveLastScan(step.result);
    }
  }

  reviewScan(result: ScanResult): void {
    this.setStep({ name: 'reviewing', result });
  }

  returnToStart(): void {
    this.setStep({ name: 'ready' });
  }

  hasUnsavedResult(): boolean {
    const step = this.getStep();
    return step.name === 'scanning' && step.result !== undefined;
  }

  private handleEvent(event: ScanEvent): void {
    const step = this.getStep();
    if (step.name !== 'scanning') {
      return;
    }
    if (event.type === 'failure') {
      this.interruptCapture(event.failure);
    } else if (event.type === 'instruction') {
      this.setStep({ ...step, instruction: event.instruction });
    } else if (event.result.items.length > 0) {
      this.setStep({ ...step, result: event.result });
    }
  }

  private saveLastScan(result: ScanResult): void {
    this.store.setState({ lastScan: result });
    this.keyValueStore.setItem(LAST_SCAN_KEY, JSON.stringify(result)).catch(this.onSaveError);
  }

  private getStep(): CaptureStep {
    return this.store.getState().step;
  }

  private setStep(step: CaptureStep): void {
    this.store.setState({ step });
  }
}
