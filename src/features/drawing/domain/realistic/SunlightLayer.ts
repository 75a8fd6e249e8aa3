import isEqual from 'fast-deep-equal';
import type { Id, Project, SunSettings } from '#features/model/domain';
import { isCameraView } from '#features/views/domain';
import { hasSameItems } from '#shared/domain/collections';
import { createDisplayGroup, PAINT_ORDER, type DisplayGroup } from '#shared/domain/display-list';
import { EMPTY_BOUNDS, mergeBounds3, WORLD_FRAME, type Bounds2 } from '#shared/domain/geometry';
import { runInBatches, scaleProgress, type Job } from '#shared/domain/job';
import type { ViewElement } from '../elements/ViewElement';
import type { ViewSetup } from '../ViewSetup';
import { drawBackground } from './drawBackground';
import { findGround } from './findGround';
import { CasterIndex } from './sunlight/CasterIndex';
import { createLighting, isAboveEye } from './sunlight/createLighting';
import { drawGroundShadow, type Ground } from './sunlight/drawGroundShadow';
import { drawTileShade, type TileShade, type TileSurfaces } from './sunlight/drawTileShade';
import { isFacingSun, type Lighting } from './sunlight/illumination';

const INDEXING_PROGRESS = 0.1;

/** A complete drawing without sunlight. */
interface UnlitDrawing {
  readonly elements: ReadonlyMap<Id, ViewElement>;
  readonly tiles: readonly TileSurfaces[];
  readonly bounds: Bounds2;
}

interface CachedShade extends TileShade {
  readonly lighting: Lighting;
}

/**
 * The last step of a realistic view, and the only one that depends on the sun. It keeps the
 * shade of a tile until the sun moves, the tile is redrawn, or a caster near its rays changes.
 */
export class SunlightLayer {
  private casterIndex = new CasterIndex(WORLD_FRAME.zAxis, WORLD_FRAME);
  private readonly shades = new WeakMap<TileSurfaces, CachedShade>();

  constructor(private readonly setup: ViewSetup) {}

  /** `sun` replaces that of the setup's view. The job can be abandoned at any step. */
  *drawGroups(drawing: UnlitDrawing, sun: SunSettings, project: Project): Job<DisplayGroup[]> {
    const elements = Array.from(drawing.elements);
    const { view, projection } = this.setup;
    let modelBounds = EMPTY_BOUNDS;
    let isEyeCovered = false;
    const measuringJob = runInBatches(elements, ([, { shadowCaster }]) => {
      if (shadowCaster) {
        modelBounds = mergeBounds3(modelBounds, shadowCaster.bounds);
        isEyeCovered ||= isAboveEye(view, shadowCaster.bounds);
      }
    });
    yield* scaleProgress(measuringJob, 0, 0);

    const lighting = createLighting({ ...view, sun }, project, isEyeCovered);
    if (!isEqual(lighting.sunDirection, this.casterIndex.sunDirection)) {
      const pictureFrame = isCameraView(view) ? WORLD_FRAME : projection.frame;
      this.casterIndex = new CasterIndex(lighting.sunDirection, pictureFrame);
    }
    const indexingJob = runInBatches(lighting.hasShadows ? elements : [], ([id, element]) =>
      this.casterIndex.setCaster(id, element.shadowCaster),
    );
    yield* scaleProgress(indexingJob, 0, INDEXING_PROGRESS);

    const groups: DisplayGroup[] = [];
    for (const tile of drawing.tiles) {
      const progress =
        INDEXING_PROGRESS + ((1 - INDEXING_PROGRESS) * groups.length) / drawing.tiles.length;
      groups.push(yield* scaleProgress(this.drawShade(tile, lighting), progress, progress));
      yield progress;
    }
    const ground = findGround(this.setup, modelBounds, drawing.bounds);
    return ground
      ? groups.concat(yield* scaleProgress(this.drawSurroundings(ground, lighting), 1, 1))
      : groups;
  }

  private *drawShade(tile: TileSurfaces, lighting: Lighting): Job<DisplayGroup> {
    const cachedShade = this.shades.get(tile);
    if (cachedShade && isEqual(cachedShade.lighting, lighting)) {
      const casterTiles = this.casterIndex.listTiles(cachedShade.sunBounds);
      if (hasSameItems(casterTiles, cachedShade.casterTiles)) {
        return cachedShade.group;
      }
    }
    const shade = yield* drawTileShade(tile, this.setup, lighting, this.casterIndex);
    this.shades.set(tile, { ...shade, lighting });
    return shade.group;
  }

  private *drawSurroundings(ground: Ground, lighting: Lighting): Job<DisplayGroup[]> {
    const { view, projection, groundElevation } = this.setup;
    const background = groundElevation === undefined ? [] : drawBackground(ground, projection);
    const shadows =
      lighting.hasShadows && isFacingSun(WORLD_FRAME.zAxis, lighting)
        ? [yield* drawGroundShadow(ground, projection, lighting, this.casterIndex)]
        : [];
    return [
      createDisplayGroup(PAINT_ORDER.background, background, view.scale),
      createDisplayGroup(PAINT_ORDER.groundShadow, shadows, view.scale),
    ];
  }
}
