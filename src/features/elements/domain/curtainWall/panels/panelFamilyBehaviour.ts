import type { FamilyType, RecordReader } from '#features/model/domain';
import { createPolygon, DASH_PATTERNS, type Primitive } from '#shared/domain/display-list';
import { getBoundsCorners } from '#shared/domain/geometry';
import { createSymbolStroke } from '../../createSymbolStroke';
import { drawTypeRegion, getTypeNumber, validateTypeLengths } from '../../family';
import type { FamilyBehaviour } from '../../family';
import { buildPanelParts } from './panelParts';

const PICTURE_CELL = { minX: 0, minY: 0, maxX: 1500, maxY: 2100 };

const SIZE_RANGE_MM = { minimum: 1, maximum: 300 };

function drawPanelType(type: FamilyType, records: RecordReader): Primitive[] {
  const parts = buildPanelParts(type, records, PICTURE_CELL);
  const stroke = createSymbolStroke({ scale: 100 }, 'fine', DASH_PATTERNS.dashed);
  return parts.length > 0
    ? parts.map(({ slot, region }) => drawTypeRegion(type, records, slot, region))
    : [createPolygon([getBoundsCorners(PICTURE_CELL)], { stroke })];
}

export const PANEL_FAMILY_BEHAVIOUR: FamilyBehaviour = {
  drawType: drawPanelType,
  listTypeSizes: (type, records) =>
    [getTypeNumber(type, records, 'thickness')].filter(size => size > 0),
  validateType: (type, records) => validateTypeLengths(type, records, SIZE_RANGE_MM),
};
