import { groupBy } from '#shared/domain/collections';
import { createDisplayGroup, createPolygon, PAINT_ORDER } from '#shared/domain/display-list';
import type { DisplayGroup, Fill, PathPrimitive } from '#shared/domain/display-list';
import {
  calculateBounds2,
  convertToLocalPoint,
  EMPTY_BOUNDS,
  mergeBounds2,
} from '#shared/domain/geometry';
import type { Bounds2, Ring } from '#shared/domain/geometry';
import type { Job } from '#shared/domain/job';
import type { Projection } from '../../projection/Projection';
import { getPlaneDepth, projectPoint, unprojectPoint } from '../../projection/viewCoordinates';
import type { ViewFace } from '../../projection/ViewFace';
import type { ViewSetup } from '../../ViewSetup';
import { traceOutline } from '../../visibility/traceOutline';
import type { VisibleFace } from '../../visibility/VisibleFace';
import { cropRings } from '../../graphics/clipRings';
import type { CasterIndex, CasterTile } from './CasterIndex';
import { getShadingFill, getShadowFill, isFacingSun, type Lighting } from './illumination';
import { convertToSunPlane, intersectSunRay, type SunFrame } from './SunFrame';
import { getVisiblePlane, groupByPlane } from './surfacePlanes';
import { traceShadow, type ShadowReceiver } from './traceShadow';

/** The opaque surfaces that one tile of a realistic view shows, also those behind glass. */
export interface TileSurfaces {
  readonly tileBounds: Bounds2;
  readonly faces: readonly VisibleFace[];
}

export interface TileShade {
  readonly group: DisplayGroup;
  /** In sun coordinates: only the casters within them decide `group`. */
  readonly sunBounds: Bounds2;
  readonly casterTiles: readonly CasterTile[];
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
  casterIndex: CasterIndex,
): Job<TileShade> {
  const { sunFrame } = casterIndex;
  const shadings: ShadeArea[] = [];
  const receivers: ShadowReceiver[] = [];
  for (const members of (yield* groupByPlane(faces, projection)).values()) {
    const { normal } = getVisiblePlane(members[0].face, projection);
    const rings = traceOutline(members);
    shadings.push({ fill: getShadingFill(normal, lighting), rings: cropRings(rings, tileBounds) });
    if (lighting.hasShadows && isFacingSun(normal, lighting) && rings.length > 0) {
      receivers.push(createReceiver(rings, members[0].face, projection, sunFrame));
    }
    yield;
  }

  const sunBounds = receivers.map(receiver => receiver.bounds).reduce(mergeBounds2, EMPTY_BOUNDS);
  const casterTiles = casterIndex.listTiles(sunBounds);
  const shadows: ShadeArea[] = [];
  for (const receiver of receivers) {
    const sunRings = yield* traceShadow(receiver, casterTiles, sunFrame);
    const rings = cropRings(
      convertToViewRings(sunRings, receiver, projection, sunFrame),
      tileBounds,
    );
    shadows.push({ fill: getShadowFill(receiver.plane.normal, lighting), rings });
  }
  const paths = [...mergeAreas(shadings), ...mergeAreas(shadows)];
  return {
    group: createDisplayGroup(PAINT_ORDER.shadow, paths, view.scale),
    sunBounds,
    casterTiles,
  };
}

/** `viewRings` lie in the plane of `face`. */
function createReceiver(
  viewRings: readonly Ring[],
  face: ViewFace,
  projection: Projection,
  sunFrame: SunFrame,
): ShadowReceiver {
  const rings = viewRings.map(ring =>
    ring.map(point =>
      convertToLocalPoint(
        sunFrame.projection.frame,
        unprojectPoint(projection, point, getPlaneDepth(face, point)),
      ),
    ),
  );
  return {
    plane: getVisiblePlane(face, projection),
    rings,
    bounds: calculateBounds2(rings.flat()),
  };
}

function convertToViewRings(
  sunRings: readonly Ring[],
  { plane }: ShadowReceiver,
  projection: Projection,
  sunFrame: SunFrame,
): Ring[] {
  const sunPlane = convertToSunPlane(sunFrame, plane);
  return sunRings.map(ring =>
    ring.map(point =>
      projectPoint(
        projection,
        convertToLocalPoint(projection.frame, intersectSunRay(sunFrame, point, sunPlane)),
      ),
    ),
  );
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
