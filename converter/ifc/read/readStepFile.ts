import type { IfcAPI } from 'web-ifc';
import { StepFile } from './StepFile';

/** Steps of 15°, which drawings treat as one smooth surface. */
const CIRCLE_SEGMENT_COUNT = 25;

/** Opens `bytes` for the duration of `read`. */
export function readStepFile<Result>(
  api: IfcAPI,
  bytes: Uint8Array,
  read: (file: StepFile) => Result,
): Result {
  const modelId = api.OpenModel(bytes, { CIRCLE_SEGMENTS: CIRCLE_SEGMENT_COUNT });
  if (modelId < 0) {
    throw new Error(`OpenModel returned ${modelId} for ${bytes.length} bytes`);
  }
  try {
    return read(new StepFile(api, modelId));
  } finally {
    api.CloseModel(modelId);
  }
}
