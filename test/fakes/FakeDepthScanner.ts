import { parseRoomPlanJson } from '#features/room-scan/domain';
import type { ScanEvent, ScanResult } from '#shared/application/ports';
import type { HostedDepthScanner } from '#shared/services';
import { FIXED_ROOM } from '../builders/scans';

export type FakeScannerStatus = 'available' | 'unavailable' | 'denied';

/** Replays a RoomPlan file, by default a room with four walls, a door and a window. */
export class FakeDepthScanner implements HostedDepthScanner {
  LiveView: HostedDepthScanner['LiveView'] = () => null;
  content = parseRoomPlanJson(JSON.stringify(FIXED_ROOM));
  private listener?: (event: ScanEvent) => void;
  private detectedCount = 0;

  constructor(public status: FakeScannerStatus = 'available') {}

  isAvailable(): boolean {
    return this.status !== 'unavailable';
  }

  isRunning(): boolean {
    return this.listener !== undefined;
  }

  async requestPermission(): Promise<boolean> {
    return this.status === 'available';
  }

  /** Acts as a user who grants the permission there. */
  async openSystemSettings(): Promise<void> {
    this.status = 'available';
  }

  start(listener: (event: ScanEvent) => void): void {
    this.listener = listener;
    this.detectedCount = 0;
  }

  async stop(): Promise<ScanResult> {
    this.cancel();
    return this.getResult();
  }

  cancel(): void {
    this.listener = undefined;
  }

  /** Walls are detected first. */
  detectItems(count = Infinity): void {
    this.detectedCount += count;
    this.sendEvent({ type: 'update', result: this.getResult() });
  }

  sendEvent(event: ScanEvent): void {
    this.listener?.(event);
  }

  private getResult(): ScanResult {
    const { items, sections } = this.content;
    return {
      id: 'fake-scan',
      capturedAt: new Date().toISOString(),
      items: items.slice(0, this.detectedCount),
      sections,
    };
  }
}
