import isEqual from 'fast-deep-equal';
import type {
  CameraView,
  Id,
  PlanView,
  RecordReader,
  SectionView,
  View,
} from '#features/model/domain';
import type { Frame3 } from '#shared/domain/geometry';
import { getViewFrame } from './getViewFrame';

export function isPlanView(view: View): view is PlanView {
  return view.kind === 'plan' || view.kind === 'ceilingPlan';
}

export function isSectionView(view: View): view is SectionView {
  return view.kind === 'section' || view.kind === 'elevation';
}

export function isCameraView(view: View): view is CameraView {
  return view.kind === 'threeD' || view.kind === 'camera';
}

export function getCameraView(records: RecordReader, viewId: Id): CameraView {
  const view = records.getRecord('views', viewId);
  if (!isCameraView(view)) {
    throw new Error(`view "${viewId}" must have a camera, but its kind is "${view.kind}"`);
  }
  return view;
}

export function isFrameOfView(frame: Frame3, view: View, records: RecordReader): boolean {
  return isEqual(frame, getViewFrame(view, records));
}

export function isDrawingView(view: View): view is PlanView | SectionView {
  return isPlanView(view) || isSectionView(view);
}

/** Returns what follows the whole of `levelName` in the name of a plan that is named after it. */
export function findPlanNameSuffix({ name }: PlanView, levelName: string): string | undefined {
  return `${name} `.startsWith(`${levelName} `) ? name.slice(levelName.length) : undefined;
}

/** Returns the views in unspecified order. */
export function listViewsOfKind(records: RecordReader, kind: View['kind']): View[] {
  return records.listRecords('views').filter(view => view.kind === kind);
}
