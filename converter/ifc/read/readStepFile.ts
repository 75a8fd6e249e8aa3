import { IFCPROJECT, IFCROOT, type IfcAPI } from 'web-ifc';
import { correctGeometry } from './corrections/correctGeometry';
import { scanPropertyLines } from './scanPropertyLines';
import { StepFile } from './StepFile';
import { correctSourceText } from './text/correctSourceText';

/** Steps of 15°, which drawings treat as one smooth surface. */
const CIRCLE_SEGMENT_COUNT = 25;

/** Opens `source` for the duration of `read`. */
export function readStepFile<Result>(
  api: IfcAPI,
  source: Uint8Array,
  read: (file: StepFile) => Result,
): Result {
  const { bytes, hasUnreadableText } = correctSourceText(source);
  const modelId = api.OpenModel(bytes, { CIRCLE_SEGMENTS: CIRCLE_SEGMENT_COUNT });
  if (modelId < 0) {
    throw new Error(`OpenModel returned ${modelId} for ${bytes.length} bytes`);
  }
  try {
    const file = new StepFile(api, modelId, scanPropertyLines(bytes), hasUnreadableText);
    // web-ifc skips the entities that it does not know.
    if (file.listIds(IFCPROJECT).length === 0 && file.listIds(IFCROOT).length === 0) {
      throw new Error('the file has no IfcProject, nor any other IfcRoot entity');
    }
    correctGeometry(file, bytes);
    return read(file);
  } finally {
    api.CloseModel(modelId);
  }
}
