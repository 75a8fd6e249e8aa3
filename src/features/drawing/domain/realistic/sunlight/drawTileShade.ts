import { groupBy } from '#shared/domain/collections';
import { createDisplayGroup, createPolygon, PAINT_ORDER } from '#shared/domain/display-list';
import type { DisplayGroup, Fill, PathPrimitive } from '#shared/domain/display-list';
import {
  calculateBounds2,
  EMPTY_BOUNDS,
  mergeBounds3,
  type Bounds2,
  type Bounds3,
  type Ring,
} from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import type { ViewSetup } from '../../ViewSetup';
import { traceOutline } from '../../visibility/traceOutline';
import type { VisibleFace } from '../../visibility/VisibleFace';
import { cropRings } from '../clipRings';
import { createShadowReceiver, findShadow, type ShadowReceiver } from './findShadow';
import { getShadingFill, getShadowFill, isFacingSun, type Lighting } from './illumination';
import type { ShadowMap, SunlitTile } from './ShadowMap';
import { getVisibleNormal, groupByPlane } from './surfacePlanes';

/** In paper mm. The end of a distant sill is not worth a shadow map of everything before it. */
const MINIMUM_RECEIVER_SIZE = 0.5;

/** The opaque surfaces that one tile of a realistic view shows, also those behind glass. */
export interface TileSurfaces {
  readonly tileBounds: Bounds2;
  readonly faces: readonly VisibleFace[];
}

export interface TileShade {
  readonly group: DisplayGroup;
  /** The part of the shadow map that decides `group`. */
  readonly mapBounds: Bounds3;
  readonly sunlitTiles: readonly SunlitTile[];
}

interface ShadeArea {
  readonly fill: Fill;
  readonly rings: readonly Ring[];
}

/** Draws face shading and cast shadows, as translucent fills that end at the tile's border. */
export function* drawTileShade(
  { faces, tileBounds }: TileSurfaces,
  { projection, view }: ViewSetup,
  lighting: Lighting,
  shadowMap: ShadowMap,
): Job<TileShade> {
  const projections = { view: projection, sun: shadowMap.projection };
  const minimumSize = MINIMUM_RECEIVER_SIZE * view.scale;
  const shadings: ShadeArea[] = [];
  const receivers: ShadowReceiver[] = [];
  for (const [planeKey, members] of yield* groupByPlane(faces, projection)) {
    const plane = members[0].face;
    const normal = getVisibleNormal(plane, projection);
    const rings = traceOutline(members);
    shadings.push({ fill: getShadingFill(normal, lighting), rings: cropRings(rings, tileBounds) });
    if (
      lighting.hasShadows &&
      isFacingSun(normal, lighting) &&
      rings.some(ring => isLargerThan(ring, minimumSize))
    ) {
      receivers.push(createShadowReceiver({ planeKey, plane, rings }, projections));
    }
    yield;
  }

  const mapBounds = receivers
    .map(receiver => receiver.mapBounds)
    .reduce(mergeBounds3, EMPTY_BOUNDS);
  const sunlitTiles = yield* shadowMap.listSunlitTiles(mapBounds);
  const shadows: ShadeArea[] = [];
  for (const receiver of receivers) {
    const fill = getShadowFill(getVisibleNormal(receiver.plane, projection), lighting);
    const rings = yield* findShadow(receiver, sunlitTiles, projections);
    shadows.push({ fill, rings: cropRings(rings, tileBounds) });
    yield;
  }
  const paths = [...mergeAreas(shadings), ...mergeAreas(shadows)];
  return {
    group: createDisplayGroup(PAINT_ORDER.shadow, paths, view.scale),
    mapBounds,
    sunlitTiles,
  };
}

function isLargerThan(ring: Ring, size: number): boolean {
  const { minX, minY, maxX, maxY } = calculateBounds2(ring);
  return maxX - minX > size || maxY - minY > size;
}

function mergeAreas(areas: readonly ShadeArea[]): PathPrimitive[] {
  const visibleAreas = areas.filter(({ fill, rings }) => fill.opacity !== 0 && rings.length > 0);
  return Array.from(groupBy(visibleAreas, ({ fill }) => fill.opacity).values(), members =>
    createPolygon(
      members.flatMap(area => area.rings),
      { fill: members[0].fill },
    ),
  );
}
