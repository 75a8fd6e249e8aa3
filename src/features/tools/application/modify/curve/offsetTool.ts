import { offsetRecord } from '#features/editor/application';
import { getCurvePoint, projectOntoCurve, roundToStep } from '#shared/domain/geometry';
import { MM_PER_INCH } from '#shared/domain/units';
import { measureDimension, validateTypedLength } from '../../../domain';
import type { Placement } from '../../machines/placement/placementMachine';
import { startPlacementTool } from '../../machines/placement/startPlacementTool';
import { findRecordCurve, findSubjectId } from '../../select/selectionQueries';
import { getEnabledLengthStep } from '../../snapPointer';
import type { RunningTool, ToolBehaviour, ToolPointer } from '../../Tool';
import type { ToolHost } from '../../ToolHost';
import { addBarValue } from '../addBarValue';
import { choosePick, listCurvePicks, type LinePick } from '../linePicks';
import { createReshapeEdit, previewEdit } from '../previewEdit';

const DEFAULT_METRIC_DISTANCE_MM = 1000;
const DEFAULT_IMPERIAL_DISTANCE_MM = 36 * MM_PER_INCH;

/** A tap offsets towards its side by the distance in the bar, and a drag by its own distance. */
export const OFFSET_TOOL: ToolBehaviour = {
  shouldKeepSelection: true,
  modes: [{ id: 'withCopy' }, { id: 'withoutCopy' }],
  start: startOffsetTool,
};

function startOffsetTool(host: ToolHost): RunningTool {
  const isImperial = host.getEnvironment().format.units === 'ft-in';
  let tapDistance = isImperial ? DEFAULT_IMPERIAL_DISTANCE_MM : DEFAULT_METRIC_DISTANCE_MM;
  const tool = startPlacementTool(host, {
    promptKey: 'tools:prompts.offset',
    hasSolids: true,
    findPlacement: pointer => {
      const pick = findOffsetPick(host, pointer);
      if (!pick) {
        return undefined;
      }
      const { leftOffset } = projectOntoCurve(pick.curve, pointer.point);
      const tapOffset = leftOffset < 0 ? -tapDistance : tapDistance;
      const offset = pointer.isDrag
        ? roundToStep(leftOffset, getEnabledLengthStep(host))
        : tapOffset;
      return offset === 0 ? undefined : createOffsetPlacement(host, pick, offset);
    },
  });
  return addBarValue(host, tool, () => ({
    key: 'tapDistance',
    kind: 'length',
    labelKey: 'tools:values.distance',
    value: tapDistance,
    applyValue: distance => {
      validateTypedLength(distance);
      tapDistance = distance;
    },
  }));
}

/** Away from every line, the contact gives only the side of the selected record. */
function findOffsetPick(host: ToolHost, pointer: ToolPointer): LinePick | undefined {
  const point = pointer.downPoint;
  const id = findSubjectId(host);
  const curve = id && findRecordCurve(host, id, point);
  return (
    choosePick(host, listCurvePicks(host, { ...pointer, point })) ??
    (curve ? { id, curve, point } : undefined)
  );
}

function createOffsetPlacement(host: ToolHost, pick: LinePick, leftOffset: number): Placement {
  const { id, curve } = pick;
  const { distanceAlong } = projectOntoCurve(curve, pick.point);
  const [start, end] = [0, leftOffset].map(offset => getCurvePoint(curve, distanceAlong, offset));
  const isCopy = host.getModeId() === 'withCopy';
  const command = offsetRecord({ id, point: end, distance: Math.abs(leftOffset), isCopy });
  return {
    command,
    drawPreview: () => previewEdit(host, createReshapeEdit([id], command)).overlay,
    listValues: () => [
      {
        ...measureDimension({ start, end }, 0),
        key: 'distance',
        labelKey: 'tools:values.distance',
        applyValue: distance => {
          validateTypedLength(distance);
          return createOffsetPlacement(host, pick, Math.sign(leftOffset) * distance);
        },
      },
    ],
  };
}
