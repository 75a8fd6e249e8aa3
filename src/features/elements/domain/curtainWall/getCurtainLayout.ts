import { getElement, getFamilyType } from '#features/model/domain';
import type {
  CurtainWall,
  FamilyType,
  Id,
  ModelReader,
  RecordReader,
} from '#features/model/domain';
import { getCurveLength, JOIN_TOLERANCE_MM } from '#shared/domain/geometry';
import type { Bounds2, Curve } from '#shared/domain/geometry';
import type { Profile } from '../structure/profile/readProfile';
import { getVerticalExtent } from '../verticalExtent';
import {
  createPanelLookup,
  getCurtainGrid,
  listGridPoints,
  readMullionProfiles,
  type GridPosition,
} from './getCurtainGrid';
import { layOutPosts, type Post } from './layOutPosts';
import { getPanelKind, type PanelKind } from './panels/panelParts';

/** Positions in a bay are an x along its `chord` and an elevation y. */
interface BayMember {
  readonly chord: Curve;
}

/** A horizontal mullion between two posts. */
interface Transom extends BayMember {
  readonly outline: Bounds2;
  readonly profile: Profile;
}

export interface CurtainCell extends BayMember {
  /** The centre of the cell. */
  readonly position: GridPosition;
  /** The clear opening between the mullions. */
  readonly opening: Bounds2;
  readonly type: FamilyType;
  readonly kind: PanelKind;
}

interface CurtainLayout {
  readonly posts: readonly Post[];
  readonly transoms: readonly Transom[];
  readonly cells: readonly CurtainCell[];
}

function buildCurtainLayout(model: ModelReader, wallId: Id): CurtainLayout {
  const wall = getElement(model, 'curtainWall', wallId);
  const grid = getCurtainGrid(wall, model);
  const getPanelTypeId = createPanelLookup(wall, grid);
  const points = listGridPoints(wall, model);
  const posts = layOutPosts(model, wall, points);
  const rails = layOutRails(model, wall, grid.v);
  const bays = points.slice(1).flatMap((end, bayIndex) => {
    const chord = { start: points[bayIndex], end };
    const minX = posts[bayIndex].reach;
    const maxX = getCurveLength(chord) - posts[bayIndex + 1].reach;
    if (maxX - minX < JOIN_TOLERANCE_MM) {
      return [];
    }
    const u = (grid.u[bayIndex] + grid.u[bayIndex + 1]) / 2;
    const cells = rails.slice(1).map((railAbove, rowIndex): CurtainCell => {
      const position = { u, v: (grid.v[rowIndex] + grid.v[rowIndex + 1]) / 2 };
      const type = getFamilyType(model, getPanelTypeId(position));
      const kind = getPanelKind(type, model);
      const minY = rowIndex === 0 && isPassage(kind) ? rails[0].minY : rails[rowIndex].maxY;
      return { chord, position, type, kind, opening: { minX, minY, maxX, maxY: railAbove.minY } };
    });
    const transoms = rails
      .slice(isPassage(cells[0].kind) ? 1 : 0)
      .map(({ minY, maxY, profile }) => ({ chord, profile, outline: { minX, minY, maxX, maxY } }));
    return { cells, transoms };
  });
  return {
    posts,
    transoms: bays.flatMap(bay => bay.transoms),
    cells: bays.flatMap(bay => bay.cells),
  };
}

/** A passage in the lowest row has no sill. */
function isPassage(kind: PanelKind): boolean {
  return kind === 'doorPanel' || kind === 'emptyPanel';
}

/** Returns the elevations of each row of transoms. The borders lie inside the wall's height. */
function layOutRails(
  records: RecordReader,
  wall: CurtainWall,
  offsets: readonly number[],
): { minY: number; maxY: number; profile: Profile }[] {
  const { interior, border } = readMullionProfiles(wall, records);
  const { baseElevation, topElevation } = getVerticalExtent(wall, records);
  return [
    { profile: border, minY: baseElevation },
    ...offsets
      .slice(1, -1)
      .map(offset => ({ profile: interior, minY: baseElevation + offset - interior.width / 2 })),
    { profile: border, minY: topElevation - border.width },
  ].map(rail => ({ ...rail, maxY: rail.minY + rail.profile.width }));
}

/** Cached. The mullions and panels, with the ends joined. */
export function getCurtainLayout(model: ModelReader, wallId: Id): CurtainLayout {
  return model.derive(buildCurtainLayout, wallId);
}
