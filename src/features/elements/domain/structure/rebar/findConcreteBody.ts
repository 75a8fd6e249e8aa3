import { getLayeredType, getTotalThickness } from '#features/model/domain';
import type {
  Beam,
  Category,
  Column,
  Element,
  Floor,
  Footing,
  Id,
  ModelReader,
  RecordReader,
  Wall,
} from '#features/model/domain';
import {
  convertToLocalPoint,
  convertToWorldPoint,
  findArc,
  getBoundsCorners,
  getCurveLength,
  getCurvePoint,
  getDirection2,
  getLoopCurves,
  getSignedArea,
  getSlopeFactor,
  JOIN_TOLERANCE_MM,
  offsetCurve,
  projectOntoCurve,
  tessellateCurve,
  subtractRegions,
  weldRegions,
} from '#shared/domain/geometry';
import type { Curve, Frame3, Region } from '#shared/domain/geometry';
import { isSliver } from '../../enclosure/isSliver';
import { getSlabExtent, getSlabRegions } from '../../slab/slabGeometry';
import { listRecessRegions } from '../../hosted/listRecessRegions';
import { getWallSolids } from '../../wall/geometry/getWallSolids';
import { getWallLayout } from '../../wall/getWallLayout';
import { getBeamShape, type BeamSpan } from '../beam/getBeamShape';
import { getColumnLayout } from '../column/getColumnLayout';
import { getFootingLayout } from '../footing/getFootingLayout';
import { isConcrete } from '../isConcrete';
import { createPlanFrame } from '../planFrame';
import type { Profile } from '../profile/readProfile';
import type { ConcreteBody } from './ConcreteBody';

export const REBAR_HOST_CATEGORIES: readonly Category[] = [
  'column',
  'beam',
  'footing',
  'floor',
  'wall',
];

const MEMBER_SHAPES = ['straight', 'stirrup'] as const;
const PLATE_SHAPES = ['straight', 'mat'] as const;

/** Cached. Undefined unless the host has a solid part of a material that is cut as concrete. */
export function findConcreteBody(model: ModelReader, hostId: Id): ConcreteBody | undefined {
  return model.derive(buildConcreteBody, hostId);
}

function buildConcreteBody(model: ModelReader, hostId: Id): ConcreteBody | undefined {
  const body = findBody(model, model.getRecord('elements', hostId));
  return body && isConcrete(model, body) ? body : undefined;
}

function findBody(model: ModelReader, host: Element): ConcreteBody | undefined {
  switch (host.category) {
    case 'column':
      return findColumnBody(model, host);
    case 'beam':
      return findBeamBody(model, host);
    case 'footing':
      return getFootingBody(model, host);
    case 'floor':
      return findFloorBody(model, host);
    case 'wall':
      return findWallBody(model, host);
    default:
      return undefined;
  }
}

function createStripRegion(minX: number, maxX: number, width: number): Region {
  return [getBoundsCorners({ minX, minY: -width / 2, maxX, maxY: width / 2 })];
}

/** The z axis of `frame` runs along the member, through the centre of its profile. */
function findMemberBody(
  profile: Profile,
  frame: Frame3,
  spans: readonly BeamSpan[],
): ConcreteBody | undefined {
  const { width, depth, materialId, isRound, isSolid } = profile;
  if (!isSolid) {
    return undefined;
  }
  return {
    regions: spans.map(({ start, end }) => createStripRegion(start, end, width)),
    thickness: depth,
    materialId,
    shapes: MEMBER_SHAPES,
    isRound,
    hasPerimeterBars: isRound,
    convertToModel: ({ x, y, z }) => convertToWorldPoint(frame, { x: y, y: z - depth / 2, z: x }),
  };
}

function findColumnBody(records: RecordReader, column: Column): ConcreteBody | undefined {
  const { profile, frame, baseElevation, topElevation } = getColumnLayout(column, records);
  const body = findMemberBody(profile, frame, [{ start: baseElevation, end: topElevation }]);
  return body && { ...body, hasPerimeterBars: true };
}

function findBeamBody(model: ModelReader, beam: Beam): ConcreteBody | undefined {
  const { layout, spans } = getBeamShape(model, beam.id);
  const factor = getSlopeFactor(layout.top);
  return findMemberBody(
    layout.profile,
    layout.frame,
    spans.map(({ start, end }) => ({ start: start * factor, end: end * factor })),
  );
}

function findChordLength(curve: Curve): number | undefined {
  return findArc(curve) && getCurveLength(curve) / (tessellateCurve(curve).length - 1);
}

function getFootingBody(records: RecordReader, footing: Footing): ConcreteBody {
  const { host, type, curve, width, base } = getFootingLayout(footing, records);
  return {
    regions: [createStripRegion(0, getCurveLength(curve), width)],
    thickness: type.thickness,
    materialId: type.materialId,
    shapes: host.category === 'wall' ? [...PLATE_SHAPES, 'stirrup'] : PLATE_SHAPES,
    chordLength: findChordLength(curve),
    convertToModel: ({ x, y, z }) => ({ ...getCurvePoint(curve, x, y), z: base.minZ + z }),
  };
}

/** The main axis is that of the longest edge, so the bars turn with the floor. */
function findFloorBody(model: ModelReader, floor: Floor): ConcreteBody | undefined {
  const { layers } = getLayeredType(model, floor.typeId);
  const layerIndex = layers.findIndex(layer => isConcrete(model, layer));
  if (layerIndex < 0) {
    return undefined;
  }
  const { start, end } = floor.boundary
    .flatMap(getLoopCurves)
    .reduce((longest, edge) =>
      getCurveLength(edge) > getCurveLength(longest) + JOIN_TOLERANCE_MM ? edge : longest,
    );
  const minZ =
    getSlabExtent(floor, model).minZ + getTotalThickness({ layers: layers.slice(layerIndex + 1) });
  const frame = createPlanFrame(start, getDirection2(start, end));
  return {
    regions: getSlabRegions(floor, model).map(region =>
      region.map(ring => ring.map(point => convertToLocalPoint(frame, { ...point, z: 0 }))),
    ),
    thickness: layers[layerIndex].thickness,
    materialId: layers[layerIndex].materialId,
    shapes: PLATE_SHAPES,
    convertToModel: ({ x, y, z }) => convertToWorldPoint(frame, { x, y, z: minZ + z }),
  };
}

/** The body is the elevation of the concrete layer, so it has the wall's openings and sloped top. */
function findWallBody(model: ModelReader, wall: Wall): ConcreteBody | undefined {
  const layout = getWallLayout(wall, model);
  const layer = layout.layers.find(candidate => isConcrete(model, candidate));
  if (!layer) {
    return undefined;
  }
  const { materialId, thickness } = layer;
  const curve = offsetCurve(layout.curve, layer.leftOffset - thickness / 2);
  const faceRegions = getWallSolids(model, wall.id)
    .filter(part => part.materialId === materialId)
    .flatMap(({ solid }) => {
      const points = solid.vertices.map(vertex => ({
        x: projectOntoCurve(curve, vertex).distanceAlong,
        y: vertex.z,
      }));
      return solid.faces.map(face => face.loops.map(loop => loop.map(index => points[index])));
    })
    .filter(([ring]) => getSignedArea(ring) > 0 && !isSliver(ring));
  const regions = weldRegions(faceRegions);
  const recessRegions = listRecessRegions(model, wall, layer, curve);
  return {
    regions: recessRegions.length > 0 ? subtractRegions(regions, recessRegions) : regions,
    thickness,
    materialId,
    shapes: PLATE_SHAPES,
    chordLength: findChordLength(curve),
    convertToModel: ({ x, y, z }) => ({
      ...getCurvePoint(curve, x, (wall.flip ? -1 : 1) * (z - thickness / 2)),
      z: y,
    }),
  };
}
