import type { Draft } from 'immer';
import type { Handle, SectionView } from '#features/model/domain';
import {
  createReflection,
  getCurveLength,
  getCurvePoint,
  getDirection2,
  projectOntoCurve,
} from '#shared/domain/geometry';
import type { Point2 } from '#shared/domain/geometry';
import { getSectionRange, getViewDirection, transformSection } from '../sectionLine';
import { MINIMUM_VIEW_SIZE_MM } from './validateView';

/** In paper mm from the section line. */
const FLIP_HANDLE_OFFSET = -10;
const UNLIMITED_DEPTH_HANDLE_OFFSET = 20;

/** Returns the handles of a section or elevation marker in a plan that is cut at elevation `z`. */
export function getMarkerHandles(view: SectionView, z: number): Handle<SectionView>[] {
  const [start, end] = view.sectionLine;
  const line = { start, end };
  const length = getCurveLength(line);
  const depth = view.farClip ?? UNLIMITED_DEPTH_HANDLE_OFFSET * view.scale;
  const lineDirection = { ...getDirection2(start, end), z: 0 };
  const viewDirection = { ...getViewDirection(view.sectionLine), z: 0 };

  const endHandles: Handle<SectionView>[] = [
    {
      key: 'start',
      kind: 'point',
      position: { ...start, z },
      direction: lineDirection,
      moveTo: (draft, position) => {
        const { distanceAlong } = projectOntoCurve(line, position);
        resizeSection(
          draft,
          getCurvePoint(line, Math.min(distanceAlong, length - MINIMUM_VIEW_SIZE_MM)),
          end,
        );
      },
    },
    {
      key: 'end',
      kind: 'point',
      position: { ...end, z },
      direction: lineDirection,
      moveTo: (draft, position) => {
        const { distanceAlong } = projectOntoCurve(line, position);
        resizeSection(
          draft,
          start,
          getCurvePoint(line, Math.max(distanceAlong, MINIMUM_VIEW_SIZE_MM)),
        );
      },
    },
  ];
  return [
    ...(view.kind === 'section' ? endHandles : []),
    {
      key: 'flip',
      kind: 'flip',
      position: { ...getCurvePoint(line, length / 2, FLIP_HANDLE_OFFSET * view.scale), z },
      direction: viewDirection,
      moveTo: draft => transformSection(draft, createReflection(start, end)),
    },
    {
      key: 'depth',
      kind: 'edge',
      position: { ...getCurvePoint(line, length / 2, depth), z },
      direction: viewDirection,
      moveTo: (draft, position) => {
        draft.farClip = Math.max(MINIMUM_VIEW_SIZE_MM, projectOntoCurve(line, position).leftOffset);
      },
    },
  ];
}

/** `start` and `end` lie on the current line, so view coordinates do not change. */
function resizeSection(draft: Draft<SectionView>, start: Point2, end: Point2): void {
  draft.sectionLine = [start, end];
  const { minX, maxX } = getSectionRange(draft.sectionLine);
  const { groundLine } = draft;
  draft.cropBox &&= { ...draft.cropBox, minX, maxX };
  if (groundLine.length > 0) {
    draft.groundLine = [
      { x: minX, y: groundLine[0].y },
      ...groundLine.slice(1, -1).filter(({ x }) => x > minX && x < maxX),
      { x: maxX, y: groundLine[groundLine.length - 1].y },
    ];
  }
}
