import type { FamilyType, RecordReader } from '#features/model/domain';
import { createPolygon, type Primitive } from '#shared/domain/display-list';
import type { Region } from '#shared/domain/geometry';
import { createSymbolStroke } from '../createSymbolStroke';
import { getSlotMaterialId } from './typeValues';

const STROKE = createSymbolStroke({ scale: 100 }, 'fine');

/** Draws a part of a type's picture in the colour of the material in `slot`. */
export function drawTypeRegion(
  type: FamilyType,
  records: RecordReader,
  slot: string,
  region: Region,
): Primitive {
  const { colour } = records.getRecord('materials', getSlotMaterialId(type, slot));
  return createPolygon(region, { stroke: STROKE, fill: { colour } });
}
