import { IFCCARTESIANTRANSFORMATIONOPERATOR3DNONUNIFORM } from 'web-ifc';
import type { StepFile } from '../StepFile';

/** An unset `Scale2` or `Scale3` equals `Scale`, where web-ifc takes 1. */
export function setDefaultScales(file: StepFile): void {
  const ids = file.listIds(IFCCARTESIANTRANSFORMATIONOPERATOR3DNONUNIFORM);
  for (const line of file.api.GetLines(file.modelId, ids)) {
    if (!line.Scale2 || !line.Scale3) {
      line.Scale2 ??= line.Scale;
      line.Scale3 ??= line.Scale;
      file.writeLine(line);
    }
  }
}
