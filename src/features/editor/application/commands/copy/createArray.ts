import {
  createBulkCommand,
  type Command,
  type Id,
  type ModelTransform,
} from '#features/model/domain';
import {
  convertToRadians,
  createRotation,
  createTranslation,
  PARALLEL_TOLERANCE,
  POINT_TOLERANCE_MM,
  scale2,
} from '#shared/domain/geometry';
import type { Point2, Vector2, Vector3 } from '#shared/domain/geometry';
import { createModifyError } from '../modifyErrors';
import { insertTransformedCopies } from './copyRecords';
import { copyToClipboard } from './copyToClipboard';
import { repeatCopy } from './repeatCopy';

const MINIMUM_ARRAY_COUNT = 2;
const MAXIMUM_ARRAY_COUNT = 500;

interface ArrayInput {
  readonly ids: readonly Id[];
  /** Includes the original. */
  readonly count: number;
}

interface LinearArrayInput extends ArrayInput {
  readonly step: Vector3;
  /** `step` in the coordinates of the open view. */
  readonly viewStep?: Vector2;
}

interface RadialArrayInput extends ArrayInput {
  readonly centre: Point2;
  /** Degrees, counterclockwise. */
  readonly stepAngle: number;
}

/** Returns the ids of the copies. */
export function createLinearArray(input: LinearArrayInput): Command<Id[]> {
  return createArray(input, index => ({
    plan: createTranslation(scale2(input.step, index)),
    offsetZ: input.step.z * index,
    view: input.viewStep && createTranslation(scale2(input.viewStep, index)),
  }));
}

/** Returns the ids of the copies. */
export function createRadialArray(input: RadialArrayInput): Command<Id[]> {
  return createArray(input, index => ({
    plan: createRotation(input.centre, convertToRadians(input.stepAngle * index)),
    offsetZ: 0,
  }));
}

function createArray(
  { ids, count }: ArrayInput,
  getTransform: (index: number) => ModelTransform,
): Command<Id[]> {
  return createBulkCommand(transaction => {
    validateArrayCount(count);
    validateStep(getTransform(1));
    const { entries } = copyToClipboard(transaction, ids);
    const transforms = Array.from({ length: count - 1 }, (_value, index) =>
      getTransform(index + 1),
    );
    return repeatCopy(transaction, entries, transforms, transform =>
      insertTransformedCopies(transaction, entries, () => transform),
    );
  });
}

function validateStep({ plan, offsetZ }: ModelTransform): void {
  const isRotation = Math.hypot(plan.a - 1, plan.b) > PARALLEL_TOLERANCE;
  if (!isRotation && Math.hypot(plan.e, plan.f, offsetZ) < POINT_TOLERANCE_MM) {
    throw createModifyError('arrayWithoutStep', 'the step of an array must not be the identity');
  }
}

export function validateArrayCount(count: number): void {
  if (!Number.isInteger(count) || count < MINIMUM_ARRAY_COUNT || count > MAXIMUM_ARRAY_COUNT) {
    throw createModifyError(
      'arrayCountOutOfRange',
      `count must be an integer from ${MINIMUM_ARRAY_COUNT} to ${MAXIMUM_ARRAY_COUNT}, received ${count}`,
      { minimum: MINIMUM_ARRAY_COUNT, maximum: MAXIMUM_ARRAY_COUNT },
    );
  }
}
