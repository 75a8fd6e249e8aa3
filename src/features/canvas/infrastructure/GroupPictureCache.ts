import type { SkPath, SkPicture } from '@shopify/react-native-skia';
import type { DisplayGroup, DisplayList, PathPrimitive } from '#shared/domain/display-list';
import { runInBatches, type Job } from '#shared/domain/job';
import { getLineScale } from '../domain';
import { PrimitivePainter, type PaintResources } from './PrimitivePainter';
import { recordPicture } from './recordPicture';

const GROUP_BATCH_SIZE = 4;

interface CacheEntry {
  readonly picture: SkPicture;
  readonly scale: number;
  readonly lineScale: number;
  /** A change of `lineScale` records the picture again from these paths. */
  readonly pathCache: Map<PathPrimitive, SkPath>;
}

/** Keeps one picture for each group of the latest display list. */
export class GroupPictureCache {
  private readonly entries = new Map<DisplayGroup, CacheEntry>();
  private readonly painter: PrimitivePainter;

  constructor(private readonly resources: PaintResources) {
    this.painter = new PrimitivePainter(resources);
  }

  /**
   * The caller disposes of the result. It holds its own native references to the group pictures,
   * so it stays valid after the cache has released them.
   */
  *recordDisplayList({ groups, scale }: DisplayList, mmPerPoint: number): Job<SkPicture> {
    const pictures: SkPicture[] = [];
    yield* runInBatches(
      groups,
      group => pictures.push(this.getGroupPicture(group, scale, mmPerPoint)),
      GROUP_BATCH_SIZE,
    );
    this.releaseEntriesExcept(new Set(groups));
    return recordPicture(this.resources.skia, canvas =>
      pictures.forEach(picture => canvas.drawPicture(picture)),
    );
  }

  dispose(): void {
    this.releaseEntriesExcept(new Set());
    this.painter.dispose();
  }

  private getGroupPicture(group: DisplayGroup, scale: number, mmPerPoint: number): SkPicture {
    const lineScale = getLineScale(group.paintOrder, scale, mmPerPoint);
    const entry = this.entries.get(group);
    if (entry?.scale === scale && entry.lineScale === lineScale) {
      return entry.picture;
    }
    const options = { scale, lineScale, pathCache: entry?.pathCache ?? new Map() };
    const picture = recordPicture(this.resources.skia, canvas =>
      this.painter.paintPrimitives(canvas, group.primitives, options),
    );
    entry?.picture.dispose();
    this.entries.set(group, { picture, ...options });
    return picture;
  }

  private releaseEntriesExcept(retainedGroups: ReadonlySet<DisplayGroup>): void {
    this.entries.forEach(({ picture, pathCache }, group) => {
      if (!retainedGroups.has(group)) {
        picture.dispose();
        pathCache.forEach(path => path.dispose());
        this.entries.delete(group);
      }
    });
  }
}
