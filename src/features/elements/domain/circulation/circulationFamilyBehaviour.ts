import type { FamilyType, RecordReader } from '#features/model/domain';
import { createPolygon, type Primitive } from '#shared/domain/display-list';
import { createSymbolStroke } from '../createSymbolStroke';
import type { ElementSolid } from '../ElementDefinition';
import { validateTypeLength, type FamilyBehaviour } from '../family';
import { buildRailingSolids } from '../railing/buildRailingSolids';
import { createLevelSpan } from '../railing/RailingSpan';
import { buildRampSolids } from '../ramp/buildRampSolids';
import { buildStairSolids } from '../stair/buildStairSolids';
import { layOutWalkway } from '../walkway/getWalkwayLayout';
import {
  CIRCULATION_LENGTH_RANGES,
  CIRCULATION_STYLES,
  resolveCirculationType,
  type CirculationType,
} from './circulationFamilies';

const STROKE = createSymbolStroke({ scale: 100 }, 'fine');

/** The sizes of the sample element that a type's picture shows, in mm. */
const SAMPLE_CURVE = { start: { x: 0, y: 0 }, end: { x: 1100, y: 0 } };
const SAMPLE_HEIGHTS = { stair: 1050, ramp: 500, railing: 900 };
const SAMPLE_WALKWAY = {
  path: [SAMPLE_CURVE.start, SAMPLE_CURVE.end],
  locationLine: 'centre' as const,
  width: 1000,
  riser: 175,
  tread: 260,
};

export const CIRCULATION_FAMILY_BEHAVIOUR: FamilyBehaviour = {
  drawType: drawSideElevation,
  listTypeSizes: () => [],
  validateType: (type, records) =>
    Object.entries(CIRCULATION_LENGTH_RANGES)
      .filter(([name]) => name in type.params)
      .forEach(([name, range]) => validateTypeLength(type, records, name, range)),
};

function drawSideElevation(type: FamilyType, records: RecordReader): Primitive[] {
  return buildSample(resolveCirculationType(type, records))
    .sort((a, b) => b.solid.bounds.minY - a.solid.bounds.minY)
    .map(({ solid: { vertices, faces }, materialId }) => {
      const rings = faces
        .filter(face => face.normal.y < 0)
        .map(face => face.loops[0].map(index => ({ x: vertices[index].x, y: vertices[index].z })));
      const { colour } = records.getRecord('materials', materialId);
      return createPolygon(rings, { stroke: STROKE, fill: { colour } });
    });
}

function buildSample(type: CirculationType): ElementSolid[] {
  const { category } = CIRCULATION_STYLES[type.builderName];
  const height = SAMPLE_HEIGHTS[category];
  if (category === 'railing') {
    return buildRailingSolids([createLevelSpan(SAMPLE_CURVE, 0)], height, type);
  }
  const layout = layOutWalkway({ ...SAMPLE_WALKWAY, category }, 0, height);
  return category === 'stair' ? buildStairSolids(layout, type) : buildRampSolids(layout, type);
}
