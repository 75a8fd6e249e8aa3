import {
  IFC4,
  IFCCOMPOSITEPROFILEDEF,
  IFCDERIVEDPROFILEDEF,
  IFCSECTIONEDSOLID,
  IFCSWEPTAREASOLID,
} from 'web-ifc';
import {
  addScaled2,
  convertToRadians,
  getLeftNormal,
  scale2,
  WORLD_FRAME,
  type Point2,
} from '#shared/domain/geometry';
import { FileUnits } from '../FileUnits';
import { readPoint } from '../readCurve';
import type { StepEntity, StepFile } from '../StepFile';
import { PROFILE_OUTLINES, type ProfileDimensions } from './profileOutlines';
import { replaceEntities } from './replaceEntities';
import { roundCorners } from './roundCorners';
import { createPoint, findDirection } from './vectorEntities';

export const PROFILE_REFERRER_TYPE_CODES = [
  IFCSWEPTAREASOLID,
  IFCSECTIONEDSOLID,
  IFCDERIVEDPROFILEDEF,
  IFCCOMPOSITEPROFILEDEF,
];

const ALWAYS_CONVERTED_CLASSES = [
  'IfcZShapeProfileDef',
  'IfcAsymmetricIShapeProfileDef',
  'IfcTrapeziumProfileDef',
];
const SLOPE_NAMES = ['FlangeSlope', 'WebSlope', 'LegSlope'];

/**
 * web-ifc ignores or chamfers the radii of most sections and ignores their slopes. It also halves the
 * flanges of a Z, centres a trapezium on its bottom line, and lacks the asymmetric I. These
 * profiles become polylines.
 */
export function convertParametricProfiles(file: StepFile): void {
  const units = new FileUnits(file);
  // Exporters repeat a profile for each member, and writing its points is the slowest step.
  const profilesByOutline = new Map<string, IFC4.IfcArbitraryClosedProfileDef>();
  replaceEntities(file, {
    typeCodes: Object.keys(PROFILE_OUTLINES).map(name =>
      file.api.GetTypeCodeFromName(name.toUpperCase()),
    ),
    referrerTypeCodes: PROFILE_REFERRER_TYPE_CODES,
    createReplacement: profile => {
      const outline = findCorrectedOutline(profile, units);
      if (!outline) {
        return undefined;
      }
      const key = JSON.stringify(outline);
      const replacement = profilesByOutline.get(key) ?? createArbitraryProfile(outline);
      profilesByOutline.set(key, replacement);
      return replacement;
    },
  });
}

/** In the length unit of the file. Undefined if web-ifc's own outline is right. */
function findCorrectedOutline(profile: StepEntity, units: FileUnits): Point2[] | undefined {
  const className = profile.getClassName();
  const dimensions = readDimensions(profile, units);
  const corners = PROFILE_OUTLINES[className](dimensions);
  const isPlain = !SLOPE_NAMES.some(dimensions.getSlope) && corners.every(corner => !corner.radius);
  if (isPlain && !ALWAYS_CONVERTED_CLASSES.includes(className)) {
    return undefined;
  }
  const position = profile.findEntity('Position');
  const origin = readPoint(position?.findEntity('Location'));
  const xAxis = findDirection(position, 'RefDirection') ?? WORLD_FRAME.xAxis;
  return roundCorners(corners)
    .map(point => scale2(point, 1 / units.lengthFactor))
    .map(({ x, y }) => addScaled2(addScaled2(origin, xAxis, x), getLeftNormal(xAxis), y));
}

function readDimensions(profile: StepEntity, units: FileUnits): ProfileDimensions {
  return {
    getLength: name => (profile.findNumber(name) ?? 0) * units.lengthFactor,
    getSlope: name => {
      const angle = units.convertValue(profile.findNumber(name) ?? 0, 'PLANEANGLE');
      // Exporters write degrees whatever angle unit they declare.
      return Math.tan(angle > Math.PI / 4 ? convertToRadians(angle) : angle);
    },
  };
}

/** `outline` is in the length unit of the file. */
export function createArbitraryProfile(
  outline: readonly Point2[],
): IFC4.IfcArbitraryClosedProfileDef {
  const points = outline.map(({ x, y }) => createPoint([x, y]));
  const curve = new IFC4.IfcPolyline([...points, ...points.slice(0, 1)]);
  return new IFC4.IfcArbitraryClosedProfileDef(IFC4.IfcProfileTypeEnum.AREA, null, curve);
}
