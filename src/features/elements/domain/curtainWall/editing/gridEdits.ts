import type { CurtainWall, ModelTransform, RecordReader } from '#features/model/domain';
import {
  clamp,
  JOIN_TOLERANCE_MM,
  POINT_TOLERANCE_MM,
  projectOntoCurve,
} from '#shared/domain/geometry';
import type { Curve } from '#shared/domain/geometry';
import { getBaseLineCurve, setBaseLineCurve } from '../../baseLine';
import { transformWall } from '../../wall/editing/transformWall';
import { createCurtainWallError } from '../curtainWallErrors';
import { findCellIndex, getCurtainGrid, getMinimumCellSize } from '../getCurtainGrid';
import type { GridAxis } from '../getCurtainGrid';

export function addGridLine(
  draft: CurtainWall,
  axis: GridAxis,
  offset: number,
  records: RecordReader,
): void {
  const offsets = getCurtainGrid(draft, records)[axis];
  const minimum = getMinimumCellSize(draft, records);
  if (
    findCellIndex(offsets, offset) < 0 ||
    offsets.some(other => Math.abs(other - offset) < minimum - POINT_TOLERANCE_MM)
  ) {
    throw createCurtainWallError(
      'gridLineTooClose',
      `offset ${offset} must be inside the wall and at least ${minimum} from every line`,
      { minimum: { lengthMm: minimum } },
    );
  }
  draft.gridEdits[axis].addedOffsets.push(offset);
}

export function removeGridLine(draft: CurtainWall, axis: GridAxis, offset: number): void {
  const { addedOffsets, removedOffsets } = draft.gridEdits[axis];
  const addedIndex = addedOffsets.findIndex(other => Math.abs(other - offset) < JOIN_TOLERANCE_MM);
  if (addedIndex >= 0) {
    addedOffsets.splice(addedIndex, 1);
  } else {
    removedOffsets.push(offset);
  }
}

/** The line stops short of its neighbours, and the cells on both sides keep their panels. */
export function moveGridLine(
  draft: CurtainWall,
  { axis, lineIndex }: { axis: GridAxis; lineIndex: number },
  targetOffset: number,
  records: RecordReader,
): void {
  const [previous, offset, next] = getCurtainGrid(draft, records)[axis].slice(lineIndex - 1);
  const minimum = getMinimumCellSize(draft, records);
  const newOffset = clamp(targetOffset, previous + minimum, next - minimum);
  removeGridLine(draft, axis, offset);
  draft.gridEdits[axis].addedOffsets.push(newOffset);
  for (const override of draft.panelOverrides) {
    if (previous < override[axis] && override[axis] <= next) {
      override[axis] = (newOffset + (override[axis] <= offset ? previous : next)) / 2;
    }
  }
}

/** Edited lines and panels stay where they are when the start is trimmed, extended or split off. */
export function setCurtainCurve(draft: CurtainWall, curve: Curve): void {
  const shift = projectOntoCurve(getBaseLineCurve(draft), curve.start).distanceAlong;
  mapOffsetsAlong(draft, offset => offset - shift);
  setBaseLineCurve(draft, curve);
}

/** A scaled wall keeps its spacing, and its edits keep their relative positions. */
export function transformCurtainWall(draft: CurtainWall, transform: ModelTransform): void {
  const factor = Math.hypot(transform.plan.a, transform.plan.b);
  mapOffsetsAlong(draft, offset => offset * factor);
  transformWall(draft, transform);
}

function mapOffsetsAlong(draft: CurtainWall, mapOffset: (offset: number) => number): void {
  const { addedOffsets, removedOffsets } = draft.gridEdits.u;
  draft.gridEdits.u = {
    addedOffsets: addedOffsets.map(mapOffset),
    removedOffsets: removedOffsets.map(mapOffset),
  };
  for (const override of draft.panelOverrides) {
    override.u = mapOffset(override.u);
  }
}
