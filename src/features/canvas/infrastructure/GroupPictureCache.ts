import type { SkPath, SkPicture } from '@shopify/react-native-skia';
import type { DisplayGroup, DisplayList, PathPrimitive } from '#shared/domain/display-list';
import type { Job } from '#shared/domain/job';
import { getLineScale } from '../domain';
import { createSkiaPath } from './createSkiaPath';
import { PrimitivePainter, type PaintResources } from './PrimitivePainter';
import { recordPicture } from './recordPicture';

interface CacheEntry {
  /** A change of `lineScale` records the picture again from these paths. */
  readonly paths: Map<PathPrimitive, SkPath>;
  recording?: { readonly picture: SkPicture; readonly scale: number; readonly lineScale: number };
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
    for (const group of groups) {
      const lineScale = getLineScale(group.paintOrder, scale, mmPerPoint);
      const recording = this.entries.get(group)?.recording;
      const isCurrent = recording?.scale === scale && recording.lineScale === lineScale;
      pictures.push(
        isCurrent ? recording.picture : yield* this.recordGroup(group, scale, lineScale),
      );
    }
    this.releaseEntriesExcept(new Set(groups));
    return recordPicture(this.resources.skia, canvas =>
      pictures.forEach(picture => canvas.drawPicture(picture)),
    );
  }

  dispose(): void {
    this.releaseEntriesExcept(new Set());
    this.painter.dispose();
  }

  private *recordGroup(group: DisplayGroup, scale: number, lineScale: number): Job<SkPicture> {
    const { skia } = this.resources;
    const entry: CacheEntry = this.entries.get(group) ?? { paths: new Map() };
    this.entries.set(group, entry);
    const { paths } = entry;
    for (const primitive of group.primitives) {
      if (primitive.kind === 'path' && !paths.has(primitive)) {
        paths.set(primitive, yield* createSkiaPath(skia, primitive));
      }
    }
    const picture = recordPicture(skia, canvas =>
      this.painter.paintPrimitives(canvas, group.primitives, { scale, lineScale, paths }),
    );
    entry.recording?.picture.dispose();
    entry.recording = { picture, scale, lineScale };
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
