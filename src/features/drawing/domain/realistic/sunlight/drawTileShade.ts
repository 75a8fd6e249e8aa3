import { groupBy } from '#shared/domain/collections';
import { createDisplayGroup, createPolygon, PAINT_ORDER } from '#shared/domain/display-list';
import type { DisplayGroup, Fill, PathPrimitive } from '#shared/domain/display-list';
import { EMPTY_BOUNDS, mergeBounds2, type Bounds2, type Ring } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import type { ViewSetup } from '../../ViewSetup';
import { traceOutline } from '../../visibility/traceOutline';
import type { VisibleFace } from '../../visibility/VisibleFace';
import { cropRings } from '../clipRings';
import { findShadow } from './findShadow';
import { getShadingFill, getShadowFill, isFacingSun, type Lighting } from './illumination';
import type { ShadowMap } from './ShadowMap';
import { getVisibleNormal, groupByPlane } from './surfacePlanes';

/** The opaque surfaces that one tile of a realistic view shows, also those behind glass. */
export interface TileSurfaces {
  readonly tileBounds: Bounds2;
  readonly faces: readonly VisibleFace[];
}

export interface TileShade {
  readonly group: DisplayGroup;
  /** The part of the shadow map that decides `group`. */
  readonly mapBounds: Bounds2;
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
  const shadings: ShadeArea[] = [];
  const shadows: ShadeArea[] = [];
  let mapBounds: Bounds2 = EMPTY_BOUNDS;
  for (const [planeKey, members] of groupByPlane(faces, projection)) {
    const plane = members[0].face;
    const normal = getVisibleNormal(plane, projection);
    const rings = traceOutline(members);
    shadings.push({ fill: getShadingFill(normal, lighting), rings: cropRings(rings, tileBounds) });
    yield;
    if (lighting.hasShadows && isFacingSun(normal, lighting)) {
      const shadow = yield* findShadow({ planeKey, plane, rings }, projection, shadowMap);
      shadows.push({
        fill: getShadowFill(normal, lighting),
        rings: cropRings(shadow.rings, tileBounds),
      });
      mapBounds = mergeBounds2(mapBounds, shadow.mapBounds);
    }
  }
  const paths = [...mergeAreas(shadings), ...mergeAreas(shadows)];
  return { group: createDisplayGroup(PAINT_ORDER.shadow, paths, view.scale), mapBounds };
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
