import type { ElementGeometry } from '#features/elements/domain';
import type { Id } from '#features/model/domain';
import { getCameraFrame } from '#features/views/domain';
import { hasBoundsOverlap2, INFINITE_BOUNDS, WORLD_FRAME } from '#shared/domain/geometry';
import type { Bounds2, Vector3 } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import { projectElement, type ProjectedElement } from '../../projection/projectElement';
import type { Projection } from '../../projection/Projection';
import { findExaminedArea } from '../../tiles/findExaminedArea';
import { listTileItems, type Tile } from '../../tiles/Tile';
import { TileTree, type TileOptions } from '../../tiles/TileTree';
import { findVisibleFaces } from '../../visibility/findVisibleFaces';
import type { VisibleFace } from '../../visibility/VisibleFace';
import { groupByPlane } from './surfacePlanes';

const TILE_OPTIONS: TileOptions = { capacity: 100, minimumSize: 8192 };

/** What the sun shines on within one tile of its own view. */
export interface SunlitTile {
  readonly bounds: Bounds2;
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
  constructor(readonly sunDirection: Vector3) {
    this.projection = {
      frame: getCameraFrame({ eye: sunDirection, target: WORLD_FRAME.origin }),
      nearDistance: -Infinity,
      farDistance: Infinity,
      cropBounds: INFINITE_BOUNDS,
    };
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

  /** Draws tiles on first use. A tile keeps its identity until a caster within it changes. */
  *listSunlitTiles(bounds: Bounds2): Job<SunlitTile[]> {
    this.tiles ??= this.tree.listTiles();
    const sunlitTiles: SunlitTile[] = [];
    for (const tile of this.tiles.filter(candidate =>
      hasBoundsOverlap2(candidate.bounds, bounds),
    )) {
      tile.drawing ??= yield* this.drawTile(tile);
      sunlitTiles.push(tile.drawing);
    }
    return sunlitTiles;
  }

  private *drawTile(tile: Tile<ProjectedElement>): Job<SunlitTile> {
    const casters = listTileItems(tile);
    const area = findExaminedArea(casters, tile.outerBounds, this.projection);
    const visibleFaces = area ? yield* findVisibleFaces(casters, area) : [];
    const surfaces = visibleFaces.filter(({ face }) => face.source);
    return {
      bounds: tile.bounds,
      faces: visibleFaces,
      facesByPlane: groupByPlane(surfaces, this.projection),
    };
  }
}
