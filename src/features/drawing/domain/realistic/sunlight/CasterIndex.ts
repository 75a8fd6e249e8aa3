import type { ElementGeometry } from '#features/elements/domain';
import type { Id } from '#features/model/domain';
import {
  hasBoundsOverlap2,
  type Bounds2,
  type Frame3,
  type Vector3,
} from '#shared/domain/geometry';
import { TileTree, type TileOptions } from '../../tiles/TileTree';
import { projectCaster, type Caster } from './projectCaster';
import { createSunFrame, type SunFrame } from './SunFrame';

const TILE_OPTIONS: TileOptions = { capacity: 200, minimumSize: 16_384 };

/** It keeps its identity until one of its casters changes. */
export interface CasterTile {
  readonly bounds: Bounds2;
  readonly casters: readonly Caster[];
}

/** Finds the elements along rays of sunlight. */
export class CasterIndex {
  readonly sunFrame: SunFrame;
  private readonly casters = new Map<Id, Caster | undefined>();
  private readonly tree = new TileTree<Caster, CasterTile>(TILE_OPTIONS);
  private hasListedTiles = false;

  /** `sunDirection` is a unit vector towards the sun. */
  constructor(
    readonly sunDirection: Vector3,
    pictureFrame: Frame3,
  ) {
    this.sunFrame = createSunFrame(sunDirection, pictureFrame);
  }

  setCaster(elementId: Id, geometry: ElementGeometry | undefined): void {
    const previousCaster = this.casters.get(elementId);
    if (previousCaster?.geometry === geometry) {
      return;
    }
    const caster = geometry && projectCaster(this.sunFrame, elementId, geometry);
    this.casters.set(elementId, caster);
    this.tree.replaceItem(previousCaster, caster);
    if (this.hasListedTiles) {
      [previousCaster, caster].forEach(item => item && this.tree.discardDrawings(item.bounds));
    }
  }

  /** `bounds` are in sun coordinates. */
  listTiles(bounds: Bounds2): CasterTile[] {
    this.hasListedTiles = true;
    return this.tree
      .listTiles()
      .filter(tile => hasBoundsOverlap2(tile.bounds, bounds))
      .map(tile => (tile.drawing ??= { bounds: tile.bounds, casters: Array.from(tile.items) }));
  }
}
