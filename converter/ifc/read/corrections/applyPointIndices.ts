import { IFC4, IFCTESSELLATEDFACESET } from 'web-ifc';
import { parseLines } from '../parseLines';
import type { StepFile } from '../StepFile';
import { hasTextMatch } from './hasTextMatch';

/** A face set whose last attribute is a list of numbers. */
const POINT_INDEX_PATTERN = /FACESET\s*\([^;]*\d\s*\)\s*\)\s*;/;

/** web-ifc ignores `PnIndex`, so a face set that has one gets its own points, in that order. */
export function applyPointIndices(file: StepFile, bytes: Uint8Array): void {
  const ids = file.listIds(IFCTESSELLATEDFACESET);
  if (ids.length === 0 || !hasTextMatch(bytes, POINT_INDEX_PATTERN)) {
    return;
  }
  // The purpose of `PnIndex` is that many face sets share one long list of points.
  const pointsByListId = new Map<number, IFC4.IfcLengthMeasure[][]>();
  const readPoints = (listId: number): IFC4.IfcLengthMeasure[][] => {
    const points =
      pointsByListId.get(listId) ??
      parseLines(file.api, file.modelId, [listId])[0]?.CoordList ??
      [];
    pointsByListId.set(listId, points);
    return points;
  };

  file.visitEntities(ids, faceSet => {
    const [listId] = faceSet.listIds('Coordinates');
    const points = faceSet.listNumbers('PnIndex').map(index => readPoints(listId)[index - 1]);
    if (points.some(point => !point)) {
      file.api.DeleteLine(file.modelId, faceSet.id);
    } else if (points.length > 0) {
      faceSet.writeAttributes({
        Coordinates: new IFC4.IfcCartesianPointList3D(points),
        PnIndex: null,
      });
    }
  });
}
