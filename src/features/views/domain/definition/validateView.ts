import type { Camera, PlanView, RecordReader, SectionView, View } from '#features/model/domain';
import {
  getDistance2,
  getLength3,
  POINT_TOLERANCE_MM,
  subtract3,
  type Bounds2,
} from '#shared/domain/geometry';
import { validateUniqueName } from '../recordNames';
import { createViewError } from '../viewErrors';
import { isCameraView, isPlanView, isSectionView, listViewsOfKind } from '../viewQueries';
import { validateControlledSettings } from './viewTemplates';

/** The least width, height and depth of a view. */
export const MINIMUM_VIEW_SIZE_MM = 100;

const FOV_RANGE = { minimum: 5, maximum: 120 };

const SIZE_PARAMETERS = { minimum: { lengthMm: MINIMUM_VIEW_SIZE_MM } };

export function validateView(view: View, records: RecordReader): void {
  validateUniqueName(view, records.listRecords('views'));
  validateControlledSettings(view, records);
  if (view.cropBox) {
    validateCropBox(view.cropBox);
  }
  if (isPlanView(view)) {
    validateViewRange(view.viewRange);
  }
  if (isSectionView(view)) {
    validateSection(view);
  }
  if (isCameraView(view)) {
    validateCamera(view.camera);
  }
}

/** A plan is deleted with its level, so this also keeps the last level. */
export function validateViewDeletion(view: View, records: RecordReader): void {
  if (view.kind === 'plan' && listViewsOfKind(records, 'plan').length === 0) {
    throw createViewError('lastPlanView', `view "${view.id}" is the last plan view`);
  }
}

function isTooSmall(size: number): boolean {
  return size < MINIMUM_VIEW_SIZE_MM - POINT_TOLERANCE_MM;
}

function validateCropBox({ minX, minY, maxX, maxY }: Bounds2): void {
  const size = Math.min(maxX - minX, maxY - minY);
  if (isTooSmall(size)) {
    const message = `each side of cropBox must be at least ${MINIMUM_VIEW_SIZE_MM}, received ${size}`;
    throw createViewError('cropBoxTooSmall', message, SIZE_PARAMETERS);
  }
}

function validateViewRange({ top, cut, bottom }: PlanView['viewRange']): void {
  if (bottom > cut || cut > top) {
    const message = `viewRange must have bottom <= cut <= top, received ${bottom}, ${cut}, ${top}`;
    throw createViewError('invalidViewRange', message, { cut: { lengthMm: cut } });
  }
}

function validateSection({ sectionLine, farClip }: SectionView): void {
  const length = getDistance2(...sectionLine);
  if (isTooSmall(length)) {
    const message = `sectionLine length must be at least ${MINIMUM_VIEW_SIZE_MM}, received ${length}`;
    throw createViewError('sectionTooShort', message, SIZE_PARAMETERS);
  }
  if (farClip !== null && isTooSmall(farClip)) {
    const message = `farClip must be at least ${MINIMUM_VIEW_SIZE_MM}, received ${farClip}`;
    throw createViewError('farClipTooSmall', message, SIZE_PARAMETERS);
  }
}

function validateCamera({ eye, target, fov }: Camera): void {
  const distance = getLength3(subtract3(target, eye));
  if (isTooSmall(distance)) {
    const message = `target must be at least ${MINIMUM_VIEW_SIZE_MM} from eye, received ${distance}`;
    throw createViewError('cameraTooShort', message, SIZE_PARAMETERS);
  }
  if (fov < FOV_RANGE.minimum || fov > FOV_RANGE.maximum) {
    const message = `fov must be from ${FOV_RANGE.minimum} to ${FOV_RANGE.maximum}, received ${fov}`;
    throw createViewError('invalidFov', message, FOV_RANGE);
  }
}
