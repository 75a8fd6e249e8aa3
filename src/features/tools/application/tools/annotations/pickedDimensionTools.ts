import { createAnnotations, putAnnotation } from '#features/annotations/application';
import {
  getStoredReference,
  isPointCurve,
  isSameReference,
  resolveReferences,
  type ResolvedReference,
} from '#features/annotations/domain';
import type { AnnotationOf, AnnotationReference, Id } from '#features/model/domain';
import type { Primitive } from '#shared/domain/display-list';
import { findArc, type Point2 } from '#shared/domain/geometry';
import { drawCurves, drawPoint, getToleranceMm, isParallelLine } from '../../../domain';
import type { Stage, Transition } from '../../machines/stage/Stage';
import { startStageTool } from '../../machines/stage/startStageTool';
import type { ToolBehaviour, ToolPointer } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { alignWithChains, findChain } from './alignWithChains';
import { getHostContext } from './createAnnotationTransition';
import { drawAnnotationPreview } from './drawAnnotationPreview';
import { listReferencePicks } from './listReferencePicks';

type Dimension = AnnotationOf<'dimension'>;

interface PickRules {
  readonly measure: Dimension['measure'];
  /** The prompt for each number of picks. The dimension can be placed once the last is reached. */
  readonly promptNames: readonly string[];
  canAdd(candidate: ResolvedReference, picks: readonly ResolvedReference[]): boolean;
}

interface Picks {
  readonly refs: readonly AnnotationReference[];
  /** Where Done places the dimension. */
  readonly position: Point2;
  /** Present while the references of an existing chain are changed. */
  readonly editedId?: Id;
}

const NO_PICKS: Picks = { refs: [], position: { x: 0, y: 0 } };

function isStraight({ curve }: ResolvedReference): boolean {
  return !isPointCurve(curve) && !findArc(curve);
}

export const DIMENSION_TOOL = createPickTool({
  measure: 'aligned',
  promptNames: ['firstReference', 'nextReference', 'placeChain'],
  canAdd: (candidate, picks) => {
    const line = picks.find(isStraight);
    return !line || !isStraight(candidate) || isParallelLine(line.curve, candidate.curve);
  },
});

export const ANGLE_DIMENSION_TOOL = createPickTool({
  measure: 'angle',
  promptNames: ['angle', 'angle', 'placeValue'],
  canAdd: (candidate, picks) =>
    picks.length < 2 &&
    isStraight(candidate) &&
    !picks.some(({ curve }) => isParallelLine(curve, candidate.curve)),
});

export const RADIUS_DIMENSION_TOOL = createPickTool({
  measure: 'radius',
  promptNames: ['radius', 'placeValue'],
  canAdd: ({ curve }, picks) => picks.length === 0 && findArc(curve) !== undefined,
});

function createPickTool(rules: PickRules): ToolBehaviour {
  return {
    annotationKind: 'dimension',
    start: host => startStageTool(createStage(host, rules, NO_PICKS)),
  };
}

/** A tap on a line adds or removes it. Any other tap, and any drag, places the dimension. */
function createStage(host: ToolHost, rules: PickRules, picks: Picks): Stage {
  const { measure, promptNames } = rules;
  const listPicked = (): ResolvedReference[] => resolveReferences(getHostContext(host), picks.refs);
  const canPlace = (): boolean => listPicked().length >= promptNames.length - 1;
  const getTemplate = (): Dimension =>
    findChain(host, picks.editedId) ?? host.getAnnotationDraft('dimension');

  function createPlacement(position: Point2): Required<Pick<Transition, 'getPreview' | 'commit'>> {
    const refs = picks.refs.filter(({ elementId }) => host.editor.model.locateRecord(elementId));
    const dimension = { ...getTemplate(), measure, refs, geometry: [position] };
    const command =
      dimension.id === picks.editedId ? putAnnotation(dimension) : createAnnotations([dimension]);
    return {
      getPreview: () => ({
        overlay: [
          ...drawReferences(host, listPicked()),
          ...drawAnnotationPreview(host, [dimension]),
        ],
      }),
      commit: () => host.commitCommand<unknown>(command) && createStage(host, rules, NO_PICKS),
    };
  }

  function findNextPicks(pointer: ToolPointer): Picks | undefined {
    const [pickedId] = host.view.pickRecords(pointer.point, getToleranceMm('pick', pointer));
    const chain =
      measure === 'aligned' && picks === NO_PICKS ? findChain(host, pickedId) : undefined;
    if (chain) {
      return { refs: chain.refs, position: chain.geometry[0], editedId: chain.id };
    }
    const picked = listPicked();
    const line = listReferencePicks(host, pointer, getTemplate().wallLine).find(
      candidate =>
        picked.some(other => isSameReference(other, candidate)) || rules.canAdd(candidate, picked),
    );
    if (!line) {
      return undefined;
    }
    const otherRefs = picks.refs.filter(reference => !isSameReference(reference, line));
    const refs =
      otherRefs.length < picks.refs.length ? otherRefs : [...otherRefs, getStoredReference(line)];
    return { ...picks, refs, position: picks.editedId ? picks.position : pointer.point };
  }

  return {
    getPresentation: () => ({
      promptKey: `annotations:prompts.${promptNames[Math.min(listPicked().length, promptNames.length - 1)]}`,
      ...createPlacement(picks.position).getPreview(),
      canCancel: picks !== NO_PICKS,
      canFinish: canPlace(),
    }),
    findTransition: pointer => {
      const nextPicks = pointer.isDrag && canPlace() ? undefined : findNextPicks(pointer);
      if (nextPicks) {
        const nextStage = createStage(host, rules, nextPicks);
        return {
          getPreview: () => ({ overlay: nextStage.getPresentation().overlay }),
          commit: () => nextStage,
        };
      }
      if (!canPlace()) {
        return undefined;
      }
      return createPlacement(
        measure === 'aligned' ? alignWithChains(host, pointer, listPicked()) : pointer.point,
      );
    },
    complete: () => createPlacement(picks.position).commit(),
    cancel: () => createStage(host, rules, NO_PICKS),
  };
}

function drawReferences(host: ToolHost, references: readonly ResolvedReference[]): Primitive[] {
  const { mmPerPoint } = host.getEnvironment();
  return references.flatMap(({ curve }) =>
    isPointCurve(curve) ? drawPoint(curve.start, mmPerPoint, 'snap') : drawCurves([curve], 'snap'),
  );
}
