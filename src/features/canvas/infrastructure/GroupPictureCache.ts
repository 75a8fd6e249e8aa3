import type { SkCanvas, SkPath, SkPicture } from '@shopify/react-native-skia';
import { createPolygon, getPageBounds, resolvePrintColour } from '#shared/domain/display-list';
import type { DisplayGroup, DisplayList, PathPrimitive } from '#shared/domain/display-list';
import { expandBounds2, getBoundsCorners, isEmptyBounds } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import { getLineScale, selectRasterGroups } from '../domain';
import { createSkiaPath } from './createSkiaPath';
import { PrimitivePainter, type PaintResources } from './PrimitivePainter';
import { rasterizePicture } from './rasterizePicture';
import { recordPicture } from './recordPicture';

/** In paper mm. It covers the widest stroke, which the bounds of a group leave out. */
const STROKE_MARGIN = 3;

interface RecordingOptions {
  readonly painter: PrimitivePainter;
  readonly scale: number;
  readonly lineScale: number;
  /** Defined if the group is recorded as an image for this zoom. */
  readonly rasterMmPerPoint: number | undefined;
}

interface CacheEntry {
  /** A change of `lineScale` records the picture again from these paths. */
  readonly paths: Map<PathPrimitive, SkPath>;
  recording?: RecordingOptions & { readonly picture: SkPicture };
}

/** Keeps one picture for each group of the latest display list. */
export class GroupPictureCache {
  private readonly entries = new Map<DisplayGroup, CacheEntry>();
  private readonly screenPainter: PrimitivePainter;
  private readonly printPainter: PrimitivePainter;

  constructor(private readonly resources: PaintResources) {
    this.screenPainter = new PrimitivePainter(resources);
    this.printPainter = new PrimitivePainter({ ...resources, resolveColour: resolvePrintColour });
  }

  /**
   * The caller disposes of the result. It holds its own native references to the group pictures,
   * so it stays valid after the cache has released them.
   */
  *recordDisplayList(displayList: DisplayList, mmPerPoint: number): Job<SkPicture> {
    const { groups, scale, isOnPaper } = displayList;
    const painter = isOnPaper ? this.printPainter : this.screenPainter;
    const rasterGroups = selectRasterGroups(groups, mmPerPoint);
    const pictures: SkPicture[] = [];
    for (const group of groups) {
      const lineScale = getLineScale(group.paintOrder, scale, mmPerPoint);
      const rasterMmPerPoint = rasterGroups.has(group) ? mmPerPoint : undefined;
      const recording = this.entries.get(group)?.recording;
      const isCurrent =
        recording?.painter === painter &&
        recording.scale === scale &&
        recording.lineScale === lineScale &&
        recording.rasterMmPerPoint === rasterMmPerPoint;
      pictures.push(
        isCurrent
          ? recording.picture
          : yield* this.recordGroup(group, { painter, scale, lineScale, rasterMmPerPoint }),
      );
    }
    this.releaseEntriesExcept(new Set(groups));
    return recordPicture(this.resources.skia, canvas => {
      this.paintPage(canvas, displayList);
      pictures.forEach(picture => canvas.drawPicture(picture));
    });
  }

  dispose(): void {
    this.releaseEntriesExcept(new Set());
    this.screenPainter.dispose();
    this.printPainter.dispose();
  }

  private paintPage(canvas: SkCanvas, displayList: DisplayList): void {
    const { bounds, scale, isOnPaper } = displayList;
    if (isOnPaper && !isEmptyBounds(bounds)) {
      const corners = getBoundsCorners(getPageBounds(displayList));
      const page = createPolygon([corners], { fill: { colour: 'paper' } });
      this.printPainter.paintPrimitives(canvas, [page], { scale, lineScale: scale });
    }
  }

  private *recordGroup(group: DisplayGroup, options: RecordingOptions): Job<SkPicture> {
    const { painter, scale, lineScale, rasterMmPerPoint } = options;
    const { skia } = this.resources;
    const entry: CacheEntry = this.entries.get(group) ?? { paths: new Map() };
    this.entries.set(group, entry);
    const { paths } = entry;
    for (const primitive of group.primitives) {
      if (primitive.kind === 'path' && !paths.has(primitive)) {
        paths.set(primitive, yield* createSkiaPath(skia, primitive));
      }
    }
    const bounds = expandBounds2(group.bounds, STROKE_MARGIN * lineScale);
    const vectorPicture = recordPicture(
      skia,
      canvas => painter.paintPrimitives(canvas, group.primitives, { scale, lineScale, paths }),
      bounds,
    );
    const picture = rasterMmPerPoint
      ? rasterizePicture(this.resources, vectorPicture, bounds, rasterMmPerPoint)
      : vectorPicture;
    entry.recording?.picture.dispose();
    entry.recording = { ...options, picture };
    yield;
    return picture;
  }

  private releaseEntriesExcept(retainedGroups: ReadonlySet<DisplayGroup>): void {
    this.entries.forEach(({ recording, paths }, group) => {
      if (!retainedGroups.has(group)) {
        recording?.picture.dispose();
        paths.forEach(path => path.dispose());
        this.entries.delete(group);
      }
    });
  }
}
