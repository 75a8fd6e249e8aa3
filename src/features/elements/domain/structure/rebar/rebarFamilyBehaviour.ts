import type { FamilyType, RecordReader } from '#features/model/domain';
import { createPolylines, type Primitive } from '#shared/domain/display-list';
import { getBoundsCorners } from '#shared/domain/geometry';
import { createSymbolStroke } from '../../createSymbolStroke';
import { drawTypeRegion, getTypeNumber, validateTypeLengths } from '../../family';
import type { FamilyBehaviour } from '../../family';

const DIAMETER_RANGE_MM = { minimum: 3, maximum: 60 };

/** Every picture shows a piece of this length, so that diameters can be compared. */
const PICTURE_LENGTH_MM = 100;

const RIB_COUNT = 7;

function drawRibbedBar(type: FamilyType, records: RecordReader): Primitive[] {
  const diameter = getTypeNumber(type, records, 'diameter');
  const pitch = PICTURE_LENGTH_MM / RIB_COUNT;
  const ribs = Array.from({ length: RIB_COUNT }, (_value, index) => [
    { x: (index + 0.25) * pitch, y: 0 },
    { x: (index + 0.75) * pitch, y: diameter },
  ]);
  const outline = getBoundsCorners({ minX: 0, minY: 0, maxX: PICTURE_LENGTH_MM, maxY: diameter });
  return [
    drawTypeRegion(type, records, 'body', [outline]),
    createPolylines(ribs, createSymbolStroke({ scale: 100 }, 'fine')),
  ];
}

export const REBAR_FAMILY_BEHAVIOUR: FamilyBehaviour = {
  drawType: drawRibbedBar,
  listTypeSizes: (type, records) => [getTypeNumber(type, records, 'diameter')],
  validateType: (type, records) => validateTypeLengths(type, records, DIAMETER_RANGE_MM),
};
