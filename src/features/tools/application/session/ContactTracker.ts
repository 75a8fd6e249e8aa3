import type { PointerInput } from '#features/canvas/domain';
import { getDistance2 } from '#shared/domain/geometry';
import { getToleranceMm } from '../../domain';
import type { ToolPointer } from '../Tool';

/** Tells taps from drags, and drops the events of a contact whose `down` the tool did not get. */
export class ContactTracker {
  private contact?: ToolPointer;

  trackInput(input: PointerInput): ToolPointer | undefined {
    const { phase, point } = input;
    if (phase === 'down') {
      this.contact = { ...input, downPoint: point, isDrag: false };
      return this.contact;
    }
    if (phase === 'hover' || phase === 'leave') {
      return this.contact ? undefined : { ...input, downPoint: point, isDrag: false };
    }
    if (!this.contact) {
      return undefined;
    }
    const { downPoint } = this.contact;
    const isDrag =
      this.contact.isDrag || getDistance2(downPoint, point) > getToleranceMm('drag', input);
    const pointer = { ...input, downPoint, isDrag };
    this.contact = phase === 'move' ? pointer : undefined;
    return pointer;
  }

  discardContact(): void {
    this.contact = undefined;
  }
}
