import type { InsertShape, MtextShape, SourceShape } from '#features/underlays/domain/flatten';
import { add3, getLength3, type Point3, type Vector3 } from '#shared/domain/geometry';

const PATH_TYPES = { invisible: 0, spline: 2 };
const MIDDLE_CENTRE_ATTACHMENT = 5;

/** The leader lines on one side of the content. They all end at `landingStart`. */
export interface LeaderBranch {
  readonly lines: readonly (readonly Point3[])[];
  readonly landingStart: Point3;
  readonly landing: Vector3;
}

export interface MultileaderData {
  readonly branches: readonly LeaderBranch[];
  readonly pathType: number;
  readonly hasLanding: boolean;
  readonly arrowSize: number;
  readonly label: MtextShape;
  readonly block?: InsertShape;
  readonly blockAttributeValues: readonly string[];
}

export function convertMultileader(data: MultileaderData): SourceShape[] {
  const { label, block } = data;
  const branches = data.pathType === PATH_TYPES.invisible ? [] : data.branches;
  const leaders = branches.flatMap(branch => convertBranch(branch, data));
  if (!block) {
    return [...leaders, label];
  }
  const text = data.blockAttributeValues.join('\\P');
  return [
    ...leaders,
    block,
    { ...label, text, position: block.position, attachment: MIDDLE_CENTRE_ATTACHMENT },
  ];
}

function convertBranch(
  { lines, landingStart, landing }: LeaderBranch,
  { pathType, hasLanding, arrowSize }: MultileaderData,
): SourceShape[] {
  const isSpline = pathType === PATH_TYPES.spline;
  const shapes = lines.map((points): SourceShape => ({
    kind: 'leader',
    points: [...points, landingStart],
    isSpline,
    arrowSize,
  }));
  return hasLanding && getLength3(landing) > 0
    ? [...shapes, { kind: 'lines', points: [landingStart, add3(landingStart, landing)] }]
    : shapes;
}
