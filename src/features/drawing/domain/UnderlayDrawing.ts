import isEqual from 'fast-deep-equal';
import type { Id, RecordReader, Underlay, View } from '#features/model/domain';
import {
  drawBatches,
  drawPhoto,
  getSegmentTables,
  getUnderlayCorners,
  listShownUnderlays,
  readChunkBatches,
  type Chunk,
} from '#features/underlays/domain';
import {
  createDisplayGroup,
  PAINT_ORDER,
  type DisplayGroup,
  type Primitive,
} from '#shared/domain/display-list';
import {
  calculateBounds2,
  expandBounds2,
  getLongestSide,
  INFINITE_BOUNDS,
  intersectBounds2,
  isBoundsInside2,
  type Bounds2,
} from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import { cropPrimitives } from './graphics/cropPrimitives';

/** Everything that the groups of an underlay depend on. Its chunks never change. */
interface UnderlaySetup {
  readonly underlay: Underlay;
  readonly scale: number;
  readonly cropBounds: Bounds2;
  readonly isLayered: boolean;
}

interface DrawnUnderlay {
  readonly setup: UnderlaySetup;
  /** One item for each chunk so far, so that the job after an abandoned one continues. */
  readonly groupsByChunk: DisplayGroup[][];
}

/** Draws the imported drawings and photos of one view. Unchanged ones keep their groups. */
export class UnderlayDrawing {
  private drawnById = new Map<Id, DrawnUnderlay>();

  constructor(private readonly isLayered = false) {}

  *drawGroups(records: RecordReader, view: View): Job<DisplayGroup[]> {
    this.drawnById = new Map(
      listSetups(records, view, this.isLayered).map(setup => {
        const previous = this.drawnById.get(setup.underlay.id);
        const isCurrent = previous && isSameSetup(previous.setup, setup);
        return [
          setup.underlay.id,
          { setup, groupsByChunk: isCurrent ? previous.groupsByChunk : [] },
        ];
      }),
    );
    let groups: DisplayGroup[] = [];
    for (const drawn of this.drawnById.values()) {
      groups = groups.concat(yield* drawUnderlay(records, drawn));
    }
    return groups;
  }
}

/** Stray entities far beyond the extents are cropped, as they would shrink a fitted plan or a page. */
function listSetups(records: RecordReader, view: View, isLayered: boolean): UnderlaySetup[] {
  return listShownUnderlays(records, view).flatMap(underlay => {
    const bounds = calculateBounds2(getUnderlayCorners(underlay));
    const cropBounds = intersectBounds2(
      expandBounds2(bounds, getLongestSide(bounds)),
      view.cropBox ?? INFINITE_BOUNDS,
    );
    return cropBounds ? { underlay, scale: view.scale, cropBounds, isLayered } : [];
  });
}

function isSameSetup(a: UnderlaySetup, b: UnderlaySetup): boolean {
  const { pinned, fileName } = b.underlay;
  return isEqual({ ...a, underlay: { ...a.underlay, pinned, fileName } }, b);
}

function* drawUnderlay(
  records: RecordReader,
  { setup, groupsByChunk }: DrawnUnderlay,
): Job<DisplayGroup[]> {
  const { kind, geometry } = setup.underlay;
  if (kind === 'image') {
    groupsByChunk[0] ??= [createPhotoGroup(records, setup)];
  } else {
    for (const id of geometry.chunkIds.slice(groupsByChunk.length)) {
      groupsByChunk.push(yield* drawChunk(records.getRecord('chunks', id), setup));
      yield;
    }
  }
  return groupsByChunk.flat();
}

function createPhotoGroup(records: RecordReader, setup: UnderlaySetup): DisplayGroup {
  const { underlay } = setup;
  const { chunkIds } = underlay.geometry;
  const base64Chunks = chunkIds.map(id => records.getRecord('chunks', id).data);
  const image = { key: chunkIds[0], base64Chunks };
  const photo = drawPhoto(image, getUnderlayCorners(underlay), underlay.opacity);
  return createCroppedGroup(PAINT_ORDER.underlayPhoto, [photo], setup);
}

function* drawChunk(chunk: Chunk, setup: UnderlaySetup): Job<DisplayGroup[]> {
  const batches = readChunkBatches(chunk);
  yield;
  // The first snap would otherwise decode the chunk again, within a pointer event.
  getSegmentTables(chunk, batches);
  yield;
  const { fills, lines } = yield* drawBatches(batches, setup);
  return [
    createCroppedGroup(PAINT_ORDER.underlayFill, fills, setup),
    createCroppedGroup(PAINT_ORDER.underlayLine, lines, setup),
  ].filter(({ primitives }) => primitives.length > 0);
}

function createCroppedGroup(
  paintOrder: number,
  primitives: readonly Primitive[],
  { scale, cropBounds }: UnderlaySetup,
): DisplayGroup {
  const group = createDisplayGroup(paintOrder, primitives, scale);
  return isBoundsInside2(group.bounds, cropBounds)
    ? group
    : createDisplayGroup(paintOrder, cropPrimitives(primitives, cropBounds), scale);
}
