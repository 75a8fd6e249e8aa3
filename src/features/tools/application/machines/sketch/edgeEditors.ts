import { findEnclosure, getFacadeLayout, SIDE_PROBE_DISTANCE_MM } from '#features/elements/domain';
import type { CurtainWall, ModelReader, Wall } from '#features/model/domain';
import {
  getCurveMidpoint,
  getCurvePoint,
  isSamePoint2,
  JOIN_TOLERANCE_MM,
  offsetCurve,
  projectOntoCurve,
} from '#shared/domain/geometry';
import type { Point2 } from '#shared/domain/geometry';
import {
  addTrimmedEdge,
  findClosestEdge,
  getToleranceMm,
  moveSketchEdge,
  moveSketchVertex,
} from '../../../domain';
import type { SketchEdge, SketchEdges } from '../../../domain';
import { pickElement } from '../../pickElement';
import { snapPointer } from '../../snapPointer';
import type { ToolMode, ToolPointer } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { SHAPE_MODES } from '../figure/shapeModes';
import type { SketchTool } from './SketchTool';

/** How far the face of a picked wall is extended to meet another edge. */
const CORNER_REACH_MM = 1000;

export const SKETCH_MODES: readonly ToolMode[] = [
  ...SHAPE_MODES,
  { id: 'pickWalls' },
  { id: 'moveEdge' },
  { id: 'eraseEdge' },
];

/** With `isExteriorPreferred`, a picked exterior wall gives its outer face wherever it is tapped. */
export function createEdgeEditors(
  host: ToolHost,
  isExteriorPreferred = false,
): SketchTool['editors'] {
  return {
    pickWalls: {
      promptKey: 'tools:prompts.pickWalls',
      applyPointer: (edges, pointer) => {
        const wall = pickElement(host, pointer, ['wall', 'curtainWall']);
        const edge =
          wall && getWallEdge(host.editor.model, wall, pointer.point, isExteriorPreferred);
        return edge && !findClosestEdge(edges, getCurveMidpoint(edge), JOIN_TOLERANCE_MM)
          ? addTrimmedEdge(edges, edge, CORNER_REACH_MM)
          : undefined;
      },
    },
    moveEdge: {
      promptKey: 'tools:prompts.moveEdge',
      applyPointer: (edges, pointer) =>
        pointer.isDrag ? dragEdges(host, edges, pointer) : undefined,
    },
    eraseEdge: {
      promptKey: 'tools:prompts.eraseEdge',
      applyPointer: (edges, pointer) => {
        const target = findTappedEdge(edges, pointer);
        return target && edges.filter(edge => edge !== target);
      },
    },
  };
}

export function findTappedEdge(edges: SketchEdges, pointer: ToolPointer): SketchEdge | undefined {
  return findClosestEdge(edges, pointer.point, getToleranceMm('handle', pointer));
}

function dragEdges(
  host: ToolHost,
  edges: SketchEdges,
  pointer: ToolPointer,
): SketchEdges | undefined {
  const tolerance = getToleranceMm('handle', pointer);
  const edge = findClosestEdge(edges, pointer.downPoint, tolerance);
  if (!edge) {
    return undefined;
  }
  const { point } = snapPointer(host, pointer);
  const vertex = [edge.start, edge.end].find(end =>
    isSamePoint2(end, pointer.downPoint, tolerance),
  );
  return vertex ? moveSketchVertex(edges, vertex, point) : moveSketchEdge(edges, edge, point);
}

function getWallEdge(
  model: ModelReader,
  wall: Wall | CurtainWall,
  point: Point2,
  isExteriorPreferred: boolean,
): SketchEdge {
  const layout = getFacadeLayout(wall, model);
  const { distanceAlong, leftOffset } = projectOntoCurve(layout.curve, point);
  const getFaceOffset = (sideSign: number): number =>
    sideSign > 0 ? layout.leftOffset : layout.rightOffset;
  const isIndoors = (sideSign: number): boolean => {
    const probeOffset = getFaceOffset(sideSign) + sideSign * SIDE_PROBE_DISTANCE_MM;
    const probe = getCurvePoint(layout.curve, distanceAlong, probeOffset);
    return findEnclosure(model, wall.levelId, probe) !== undefined;
  };
  const tappedSign = leftOffset < layout.centreOffset ? -1 : 1;
  const isReversed = isExteriorPreferred && isIndoors(tappedSign) && !isIndoors(-tappedSign);
  return {
    ...offsetCurve(layout.curve, getFaceOffset(isReversed ? -tappedSign : tappedSign)),
    wallTopElevation: layout.unattachedTopElevation,
  };
}
