import { splitRecord } from '#features/editor/application';
import { getCurveLength, getCurvePoint, projectOntoCurve } from '#shared/domain/geometry';
import { DIMENSION_OFFSET, drawOutline, listCornerValues, type Snap } from '../../../domain';
import type { Placement } from '../../machines/placement/placementMachine';
import { startPlacementTool } from '../../machines/placement/startPlacementTool';
import { drawPointerSnap, snapPointer } from '../../snapPointer';
import type { ToolBehaviour } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { choosePick, drawPickedLine, listCurvePicks, type LinePick } from '../linePicks';

/** In screen points. */
const CUT_HALF_LENGTH = 24;

export const SPLIT_TOOL: ToolBehaviour = {
  shouldKeepSelection: true,
  start: host =>
    startPlacementTool(host, {
      promptKey: 'tools:prompts.split',
      findPlacement: pointer => {
        const pick = choosePick(host, listCurvePicks(host, pointer));
        if (!pick) {
          return undefined;
        }
        const snap = snapPointer(host, pointer);
        return createSplitPlacement(
          host,
          pick,
          projectOntoCurve(pick.curve, snap.point).distanceAlong,
          snap,
        );
      },
    }),
};

function createSplitPlacement(
  host: ToolHost,
  pick: LinePick,
  distanceAlong: number,
  snap?: Snap,
): Placement {
  const { id, curve } = pick;
  return {
    command: splitRecord({ id, point: getCurvePoint(curve, distanceAlong) }),
    drawPreview: () => {
      const halfLength = CUT_HALF_LENGTH * host.getEnvironment().mmPerPoint;
      const [start, end] = [-halfLength, halfLength].map(offset =>
        getCurvePoint(curve, distanceAlong, offset),
      );
      return [
        ...drawOutline(host.view.getRecordOutline(id)),
        drawPickedLine({ ...pick, curve: { start, end } }),
        ...drawPointerSnap(host, snap),
      ];
    },
    listValues: () =>
      listCornerValues({
        distanceAlong,
        corners: { before: 0, after: getCurveLength(curve) },
        leftOffset: DIMENSION_OFFSET * host.getEnvironment().mmPerPoint,
        getPoint: distance => getCurvePoint(curve, distance),
        moveTo: distance => createSplitPlacement(host, pick, distance),
      }).map(value => ({ ...value, labelKey: 'tools:values.length' })),
  };
}
