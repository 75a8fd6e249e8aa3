import { parseRoomPlanJson } from '#features/room-scan/domain';
import type { ScanEvent } from '#shared/application/ports';
import { FakeDepthScanner } from '../../../test/fakes/FakeDepthScanner';
import { selectFile } from './selectFile';
import { SimulatedCameraView } from './SimulatedCameraView';

const REPLAY_DURATION_MS = 5000;
const ITEM_COUNT_BEFORE_FAILURE = 3;

/** Replays a scan in real time. `mode` is the value of `?scanner=` in the preview's URL. */
export class PreviewDepthScanner extends FakeDepthScanner {
  private timerId?: ReturnType<typeof setTimeout>;

  constructor(private readonly mode: string | null) {
    super(mode === 'unavailable' || mode === 'denied' ? mode : 'available');
    this.LiveView = SimulatedCameraView;
  }

  override start(listener: (event: ScanEvent) => void): void {
    super.start(listener);
    this.loadContent().then(
      () => this.scheduleItem(0),
      error => {
        console.warn(error);
        this.sendEvent({ type: 'failure', failure: 'unknown' });
      },
    );
  }

  override cancel(): void {
    super.cancel();
    clearTimeout(this.timerId);
  }

  private async loadContent(): Promise<void> {
    const file = this.mode === 'file' ? await selectFile('.json') : undefined;
    if (file) {
      this.content = parseRoomPlanJson(await file.text());
    }
  }

  private scheduleItem(index: number): void {
    const itemCount = this.content.items.length;
    this.timerId = setTimeout(
      () => {
        if (this.mode === 'failure' && index === ITEM_COUNT_BEFORE_FAILURE) {
          this.sendEvent({ type: 'failure', failure: 'trackingLost' });
        } else if (index < itemCount) {
          this.detectItems(1);
          this.scheduleItem(index + 1);
        }
      },
      REPLAY_DURATION_MS / Math.max(itemCount, 1),
    );
  }
}
