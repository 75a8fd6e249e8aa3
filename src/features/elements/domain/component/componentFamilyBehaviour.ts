import type { FamilyType, RecordReader } from '#features/model/domain';
import { createPolygon, type PathPaint } from '#shared/domain/display-list';
import { createSymbolStroke } from '../createSymbolStroke';
import { getTypeNumber, validateTypeLength, type FamilyBehaviour } from '../family';
import { getBuildSize } from './componentGeometry';
import { COMPONENT_SIZE_RANGE_MM, getTypeBuilder, SIZE_NAMES } from './readComponentType';

const PAINT: PathPaint = {
  stroke: createSymbolStroke({ scale: 100 }, 'fine'),
  fill: { colour: 'paper' },
};

function listTypeSizes(type: FamilyType, records: RecordReader): number[] {
  return SIZE_NAMES.map(name => getTypeNumber(type, records, name));
}

export const COMPONENT_FAMILY_BEHAVIOUR: FamilyBehaviour = {
  listTypeSizes,
  drawType: (type, records) => {
    const builder = getTypeBuilder(type, records);
    const [width, depth, height] = listTypeSizes(type, records);
    const size = getBuildSize(builder, { width, depth, height });
    return builder
      .buildSymbol(size)
      .map(ring =>
        ring.map(({ x, y }) => ({ x: (x * width) / size.width, y: (-y * depth) / size.depth })),
      )
      .map(ring => createPolygon([ring], PAINT));
  },
  validateType: (type, records) => {
    SIZE_NAMES.forEach(name => validateTypeLength(type, records, name, COMPONENT_SIZE_RANGE_MM));
    validateTypeLength(type, records, 'heightOffset', { ...COMPONENT_SIZE_RANGE_MM, minimum: 0 });
  },
};
