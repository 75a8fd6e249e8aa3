import { createCadFileError } from '../cad';

const MAXIMUM_PRIMITIVE_COUNT = 1_000_000;
export const MAXIMUM_VERTEX_COUNT = 5_000_000;
const MAXIMUM_NESTING_DEPTH = 64;

/** A larger coordinate is a placeholder such as 1e20, or the result of damage. */
export const MAXIMUM_COORDINATE = 1e12;

export function checkPrimitiveCount(count: number): void {
  if (count > MAXIMUM_PRIMITIVE_COUNT) {
    const message = `primitive count must be at most ${MAXIMUM_PRIMITIVE_COUNT}, received ${count}`;
    throw createCadFileError('tooManyPrimitives', message);
  }
}

export function checkVertexCount(count: number): void {
  if (count > MAXIMUM_VERTEX_COUNT) {
    const message = `vertex count must be at most ${MAXIMUM_VERTEX_COUNT}, received ${count}`;
    throw createCadFileError('tooManyVertices', message);
  }
}

export function checkNestingDepth(depth: number): void {
  if (depth > MAXIMUM_NESTING_DEPTH) {
    const message = `block nesting must be at most ${MAXIMUM_NESTING_DEPTH}, received ${depth}`;
    throw createCadFileError('nestingTooDeep', message, { limit: MAXIMUM_NESTING_DEPTH });
  }
}
