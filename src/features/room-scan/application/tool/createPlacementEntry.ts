import { getLayeredType, getTotalThickness } from '#features/model/domain';
import { drawPointerSnap, getWorkLevelId } from '#features/tools/application';
import type {
  RunningTool,
  ToolEntry,
  ToolEvent,
  ToolHost,
  ToolPresentation,
} from '#features/tools/application';
import { drawCurves, drawPoint, findClosestPoint, type ToolValue } from '#features/tools/domain';
import type { PathPrimitive, Primitive } from '#shared/domain/display-list';
import {
  convertToDegrees,
  convertToRadians,
  normalizeAngle,
  transformPoints,
} from '#shared/domain/geometry';
import {
  applyScanOptions,
  drawScanItems,
  getPoseTransform,
  joinWalls,
  listScannedWalls,
  replaceDeletedChoices,
  SCAN_JOIN_TOLERANCE_MM,
  type ScanOptions,
  type ScanPose,
} from '../../domain';
import { placeScan, type PendingScan, type StoreyReport } from '../placement/placeScan';
import { getRotationHandle, startPoseDrag } from './poseDrags';
import type { DragSubject, PoseDrag, SnappedPose } from './poseDrags';

interface PlacementRequest {
  readonly scan: PendingScan;
  readonly initialPose: ScanPose;
  onPlaced(reports: readonly StoreyReport[]): void;
}

/** Returns the tool that positions a scan in a plan, and places it at Done. */
export function createPlacementEntry(request: PlacementRequest): ToolEntry {
  let runningTool: PlacementTool | undefined;
  return {
    id: 'placeScan',
    group: 'model',
    labelKey: 'tools:names.placeScan',
    viewKinds: ['plan'],
    tool: {
      // The session restarts a tool when its view changes, which must not reset the pose.
      start: host => {
        runningTool = new PlacementTool(host, request, runningTool?.pose ?? request.initialPose);
        return runningTool;
      },
    },
  };
}

class PlacementTool implements RunningTool {
  pose: ScanPose;
  private readonly subject: DragSubject;
  /** In the scan's own coordinates. */
  private readonly graphics: readonly PathPrimitive[];
  private drag?: PoseDrag;
  private dragged?: SnappedPose;

  constructor(
    private readonly host: ToolHost,
    private readonly request: PlacementRequest,
    pose: ScanPose,
  ) {
    const options = this.getOptions();
    const plan = applyScanOptions(request.scan.plan, options);
    const walls = joinWalls(listScannedWalls(plan));
    const corners = walls.flatMap(({ curve }) => [curve.start, curve.end]);
    const wallThickness = getTotalThickness(getLayeredType(host.editor.model, options.wallTypeId));
    // Squaring and joining move the corners a little.
    const anchor = findClosestPoint(corners, pose.anchor, SCAN_JOIN_TOLERANCE_MM) ?? pose.anchor;
    this.pose = { ...pose, anchor };
    this.subject = { host, plan, corners, levelId: options.levelId };
    this.graphics = drawScanItems(plan, walls, {
      wallColour: 'accent',
      wallThickness,
      lineWidth: 1,
    });
  }

  sendEvent(event: ToolEvent): void {
    switch (event.type) {
      case 'down':
        this.drag = startPoseDrag(this.subject, this.pose, event.pointer);
        break;
      case 'move':
        this.dragged = event.pointer.isDrag ? this.drag?.(event.pointer) : undefined;
        break;
      case 'up':
        this.pose = this.drag?.(event.pointer).pose ?? this.pose;
        this.dragged = undefined;
        break;
      case 'interrupt':
        this.dragged = undefined;
        break;
      case 'value':
        this.pose = applyValue(this.pose, event.key, event.value);
        break;
      case 'complete':
        this.commitScan();
        break;
    }
  }

  getPresentation(): ToolPresentation {
    const { pose, snap } = this.dragged ?? { pose: this.pose };
    return {
      promptKey: 'roomScan:placePrompt',
      overlay: [...this.drawPose(pose), ...drawPointerSnap(this.host, snap)],
      values: listValues(pose),
      canFinish: true,
    };
  }

  /** The scan follows the user to the plan of another level. */
  private getOptions(): ScanOptions {
    const { model } = this.host.editor;
    const levelId = getWorkLevelId(this.host.view.getView(), model);
    return replaceDeletedChoices(model, { ...this.request.scan.options, levelId });
  }

  private drawPose(pose: ScanPose): Primitive[] {
    const { mmPerPoint } = this.host.getEnvironment();
    const transform = getPoseTransform(pose);
    const handle = getRotationHandle(pose, mmPerPoint);
    return [
      ...this.graphics.map(path => ({
        ...path,
        contours: path.contours.map(contour => transformPoints(transform, contour)),
      })),
      ...drawCurves([{ start: pose.origin, end: handle }], 'snap'),
      drawPoint(pose.origin, mmPerPoint),
      drawPoint(handle, mmPerPoint, 'snap'),
    ];
  }

  private commitScan(): void {
    const { host, request } = this;
    const scan = { ...request.scan, options: this.getOptions() };
    const command = placeScan(scan, this.pose, host.getEnvironment().text);
    if (host.commitCommand(command, undefined, request.onPlaced)) {
      host.activateTool('select');
    }
  }
}

function listValues({ origin, rotation }: ScanPose): ToolValue[] {
  const angle = convertToDegrees(normalizeAngle(rotation));
  return [
    { key: 'angle', kind: 'angle', labelKey: 'tools:values.angle', value: angle, position: null },
    { key: 'x', kind: 'length', labelKey: 'roomScan:originX', value: origin.x, position: null },
    { key: 'y', kind: 'length', labelKey: 'roomScan:originY', value: origin.y, position: null },
  ];
}

function applyValue(pose: ScanPose, key: string, value: number): ScanPose {
  return key === 'angle'
    ? { ...pose, rotation: convertToRadians(value) }
    : { ...pose, origin: { ...pose.origin, [key]: value } };
}
