import {
  IFCARBITRARYCLOSEDPROFILEDEF,
  IFCCOMPOSITECURVESEGMENT,
  IFCINDEXEDPOLYCURVE,
  IFCPOLYGONALBOUNDEDHALFSPACE,
  IFCSWEPTAREASOLID,
  IFCSWEPTDISKSOLID,
  IFCTRIMMEDCURVE,
} from 'web-ifc';
import { dot3, FULL_TURN, PARALLEL_TOLERANCE, subtract3 } from '#shared/domain/geometry';
import { decodeChunks } from '../decodeChunks';
import type { FileUnits } from '../FileUnits';
import type { StepEntity, StepFile } from '../StepFile';
import { CurveTessellator } from './CurveTessellator';
import { listIndexedSegments } from './listIndexedSegments';
import { replaceEntities } from './replaceEntities';
import { isStraightArc, type Arc3 } from './tessellateArc3';

const ARC_CURVE_PATTERN = /#(\d+)\s*=\s*IFCINDEXEDPOLYCURVE[^;]*IFCARCINDEX/g;

/** Curves that web-ifc gives a wrong shape or none become polylines. */
export function convertMisreadCurves(file: StepFile, bytes: Uint8Array): void {
  const tessellator = new CurveTessellator(file);
  const { units } = tessellator;
  const hasIndexedCurves = file.listIds(IFCINDEXEDPOLYCURVE).length > 0;
  const arcCurveIds = new Set(hasIndexedCurves ? listArcCurveIds(bytes) : []);
  replaceEntities(file, {
    typeCodes: [IFCINDEXEDPOLYCURVE, IFCTRIMMEDCURVE],
    referrerTypeCodes: [
      IFCARBITRARYCLOSEDPROFILEDEF,
      IFCCOMPOSITECURVESEGMENT,
      IFCPOLYGONALBOUNDEDHALFSPACE,
      IFCSWEPTAREASOLID,
      IFCSWEPTDISKSOLID,
    ],
    createReplacement: curve => {
      const isMisread =
        curve.getClassName() === 'IfcTrimmedCurve'
          ? hasMisreadTrims(curve, units)
          : arcCurveIds.has(curve.id) && hasMisreadArc(curve, units);
      return isMisread ? tessellator.createPolyline(tessellator.listPoints(curve)) : undefined;
    },
  });
}

/** Most indexed curves have no arc, which their text shows much faster than web-ifc's parser. */
function listArcCurveIds(bytes: Uint8Array): number[] {
  return Array.from(decodeChunks(bytes), text =>
    Array.from(text.matchAll(ARC_CURVE_PATTERN), ([, id]) => Number(id)),
  ).flat();
}

/** web-ifc does not trim a polyline, and takes a full turn of a conic for no turn. */
function hasMisreadTrims(curve: StepEntity, units: FileUnits): boolean {
  const basisClassName = curve.findEntity('BasisCurve')?.getClassName();
  const difference = (curve.findNumber('Trim2') ?? 0) - (curve.findNumber('Trim1') ?? 0);
  const angle = Math.abs(units.convertValue(difference, 'PLANEANGLE'));
  const isFullTurn =
    basisClassName !== 'IfcLine' && Math.abs(angle - FULL_TURN) < PARALLEL_TOLERANCE;
  return isFullTurn || basisClassName === 'IfcPolyline' || hasMixedTrims(curve);
}

/** web-ifc needs both trims to start with a point, or both with a parameter. */
function hasMixedTrims(curve: StepEntity): boolean {
  if (!curve.findEntity('Trim1') && !curve.findEntity('Trim2')) {
    return false;
  }
  const [, trim1, trim2] = curve.file.api.GetRawLineData(curve.file.modelId, curve.id).arguments;
  return trim1?.[0]?.type !== trim2?.[0]?.type;
}

/** web-ifc needs a centre, and takes the shorter way between each two of an arc's three points. */
function hasMisreadArc(curve: StepEntity, units: FileUnits): boolean {
  return listIndexedSegments(curve, units.lengthFactor).some(
    ({ isArc, points }) => isArc && (isStraightArc(points) || hasMajorHalf(points)),
  );
}

/** The arc between two points is at least a semicircle if the angle at the third is not acute. */
function hasMajorHalf([start, through, end]: Arc3): boolean {
  const chord = subtract3(end, start);
  const margin = PARALLEL_TOLERANCE * dot3(chord, chord);
  return (
    dot3(chord, subtract3(through, start)) < margin || dot3(chord, subtract3(end, through)) < margin
  );
}
