import { IFCARCINDEX } from 'web-ifc';
import { scale3, type Point3 } from '#shared/domain/geometry';
import type { StepEntity } from '../StepFile';
import type { Arc3 } from './tessellateArc3';
import { listCoordinatePoints } from './vectorEntities';

type IndexedSegment =
  | { readonly isArc: true; readonly points: Arc3 }
  | { readonly isArc: false; readonly points: readonly Point3[] };

/** Only the raw line tells an arc from a line of three points. */
interface RawSegment {
  readonly typecode: number;
  readonly value: readonly { readonly value: number }[];
}

/** Returns the segments of an `IfcIndexedPolyCurve` in mm, or none if an index is out of range. */
export function listIndexedSegments(curve: StepEntity, unitFactor: number): IndexedSegment[] {
  const vertices = listCoordinatePoints(curve.findEntity('Points')).map(point =>
    scale3(point, unitFactor),
  );
  const segments = readRawSegments(curve).map(({ typecode, value }): IndexedSegment => {
    const points = value.map(index => vertices[index.value - 1]);
    return typecode === IFCARCINDEX
      ? { isArc: true, points: [points[0], points[1], points[2]] }
      : { isArc: false, points };
  });
  if (segments.length === 0) {
    return [{ isArc: false, points: vertices }];
  }
  return segments.every(({ points }) => points.every(Boolean)) ? segments : [];
}

function readRawSegments({ file, id }: StepEntity): RawSegment[] {
  const [, segments] = file.api.GetRawLineData(file.modelId, id).arguments;
  return Array.isArray(segments) ? segments.filter(segment => Array.isArray(segment?.value)) : [];
}
