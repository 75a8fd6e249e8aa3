import type { ElementGeometry } from '#features/elements/domain';
import type { Id } from '#features/model/domain';
import { hasBoundsOverlap2 } from '#shared/domain/geometry';
import type { Bounds2, Bounds3, Frame3, Vector3 } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import { projectElement, type ProjectedElement } from '../../projection/projectElement';
import type { Projection } from '../../projection/Projection';
import { findExaminedArea } from '../../tiles/findExaminedArea';
import { listTileItems, type Tile } from '../../tiles/Tile';
import { TileTree, type TileOptions } from '../../tiles/TileTree';
import { findVisibleFaces } from '../../visibility/findVisibleFaces';
import type { VisibleFace } from '../../visibility/VisibleFace';
import { createSunProjection } from './createSunProjection';
import { groupByPlane } from './surfacePlanes';

const TILE_OPTIONS: TileOptions = { capacity: 100, minimumSize: 8192 };

/** Not a whole number, so that rounding errors do not decide how a round depth is rounded up. */
const DEPTH_MARGIN_MM = 1.3;

/** What the sun shines on within one tile of its own view. */
export interface SunlitTile {
  readonly bounds: Bounds2;
  /** Faces that are entirely deeper were not examined. */
  readonly maximumDepth: number;
  readonly faces: readonly VisibleFace[];
  readonly facesByPlane: ReadonlyMap<string, readonly VisibleFace[]>;
}

/** A hidden-surface drawing from the sun: a point is lit if it is visible there. */
export class ShadowMap {
  readonly projection: Projection;
  private readonly casters = new Map<Id, ProjectedElement | undefined>();
  private readonly tree = new TileTree<ProjectedElement, SunlitTile>(TILE_OPTIONS);
  private tiles: Tile<ProjectedElement, SunlitTile>[] | undefined;

  /** `sunDirection` is a unit vector towards the sun. */
  constructor(
    readonly sunDirection: Vector3,
    pictureFrame: Frame3,
  ) {
    this.projection = createSunProjection(sunDirection, pictureFrame);
  }

  setCaster(elementId: Id, geometry: ElementGeometry | undefined): void {
    const previousCaster = this.casters.get(elementId);
    if (previousCaster?.geometry === geometry) {
      return;
    }
    const caster = geometry && projectElement(this.projection, { elementId, geometry });
    this.casters.set(elementId, caster);
    this.tree.replaceItem(previousCaster, caster);
    [previousCaster, caster].forEach(item => item && this.tree.discardDrawings(item.bounds));
    this.tiles = undefined;
  }

  /**
   * Draws tiles on first use, only as deep as `bounds`, which are in the projection's frame. A tile
   * keeps its identity until a caster within it changes, or until it is needed to a greater depth.
   */
  *listSunlitTiles(bounds: Bounds3): Job<SunlitTile[]> {
    const depth = Math.ceil(-bounds.minZ + DEPTH_MARGIN_MM);
    this.tiles ??= this.tree.listTiles();
    const sunlitTiles: SunlitTile[] = [];
    for (const tile of this.tiles.filter(candidate =>
      hasBoundsOverlap2(candidate.bounds, bounds),
    )) {
      if (!tile.drawing || tile.drawing.maximumDepth < depth) {
        tile.drawing = yield* this.drawTile(tile, depth);
      }
      sunlitTiles.push(tile.drawing);
    }
    return sunlitTiles;
  }

  private *drawTile(tile: Tile<ProjectedElement>, maximumDepth: number): Job<SunlitTile> {
    const casters = listTileItems(tile);
    const area = findExaminedArea(casters, tile.outerBounds, this.projection);
    const visibleFaces = area ? yield* findVisibleFaces(casters, area, maximumDepth) : [];
    const surfaces = visibleFaces.filter(({ face }) => face.source);
    return {
      bounds: tile.bounds,
      maximumDepth,
      faces: visibleFaces,
      facesByPlane: yield* groupByPlane(surfaces, this.projection),
    };
  }
}
