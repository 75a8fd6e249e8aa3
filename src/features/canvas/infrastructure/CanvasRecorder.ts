import type { SkPicture } from '@shopify/react-native-skia';
import { startJob, type RunningJob } from '#shared/application/jobs';
import { createDisplayList, type DisplayList, type Primitive } from '#shared/domain/display-list';
import { quantizeZoom } from '../domain';
import { GroupPictureCache } from './GroupPictureCache';
import { PrimitivePainter, type PaintResources } from './PrimitivePainter';
import { recordPicture } from './recordPicture';

const EMPTY_DISPLAY_LIST = createDisplayList([], 1);

interface CanvasContent {
  readonly displayList: DisplayList | undefined;
  /** Its stroke widths, dashes and text sizes are in screen points. */
  readonly overlay: readonly Primitive[];
  /** Like `overlay`, and under it. It can be large, but changes less often. */
  readonly highlight?: readonly Primitive[];
  readonly mmPerPoint: number;
}

/** The receiver of a picture disposes of it. */
interface RecorderListener {
  onDrawingPicture(picture: SkPicture): void;
  onOverlayPicture(picture: SkPicture): void;
  onError(error: unknown): void;
}

/** Records what changed of the canvas: the overlay at once, and the drawing in a job. */
export class CanvasRecorder {
  private readonly cache: GroupPictureCache;
  private readonly overlayPainter: PrimitivePainter;
  private content: CanvasContent | undefined;
  private highlightPicture: SkPicture | undefined;
  private drawingJob: RunningJob<SkPicture> | undefined;

  constructor(
    private readonly resources: PaintResources,
    private readonly listener: RecorderListener,
  ) {
    this.cache = new GroupPictureCache(resources);
    this.overlayPainter = new PrimitivePainter(resources);
  }

  setContent(content: CanvasContent): void {
    const previous = this.content;
    this.content = content;
    const isHighlightStale =
      previous?.mmPerPoint !== content.mmPerPoint || previous.highlight !== content.highlight;
    if (isHighlightStale) {
      this.highlightPicture?.dispose();
      this.highlightPicture = this.recordPrimitives(content.highlight ?? [], content.mmPerPoint);
    }
    if (isHighlightStale || previous?.overlay !== content.overlay) {
      this.listener.onOverlayPicture(
        this.recordPrimitives(content.overlay, content.mmPerPoint, this.highlightPicture),
      );
    }
    if (
      !previous ||
      previous.displayList !== content.displayList ||
      quantizeZoom(previous.mmPerPoint) !== quantizeZoom(content.mmPerPoint)
    ) {
      this.recordDrawing(content).catch(this.listener.onError);
    }
  }

  dispose(): void {
    this.drawingJob?.cancel();
    this.cache.dispose();
    this.highlightPicture?.dispose();
    this.overlayPainter.dispose();
  }

  private recordPrimitives(
    primitives: readonly Primitive[],
    mmPerPoint: number,
    background?: SkPicture,
  ): SkPicture {
    const options = { scale: mmPerPoint, lineScale: mmPerPoint, hasTextHalo: true };
    return recordPicture(this.resources.skia, canvas => {
      if (background) {
        canvas.drawPicture(background);
      }
      this.overlayPainter.paintPrimitives(canvas, primitives, options);
    });
  }

  private async recordDrawing({ displayList, mmPerPoint }: CanvasContent): Promise<void> {
    this.drawingJob?.cancel();
    this.drawingJob = startJob(
      this.cache.recordDisplayList(displayList ?? EMPTY_DISPLAY_LIST, quantizeZoom(mmPerPoint)),
    );
    const outcome = await this.drawingJob.outcome;
    if (!outcome.isCancelled) {
      this.listener.onDrawingPicture(outcome.value);
    }
  }
}
