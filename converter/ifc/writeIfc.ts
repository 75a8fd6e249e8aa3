import { Schemas, type IfcAPI } from 'web-ifc';
import type { IfcExportData } from '#features/ifc/domain';
import { correctStepText } from './write/correctStepText';
import { EntityWriter } from './write/EntityWriter';
import { writeBuilding } from './write/writeBuilding';

/** Returns the text of an IFC4 file. */
export function writeIfc(
  api: IfcAPI,
  data: IfcExportData,
  onProgress: (progress: number) => void = () => {},
): string {
  // web-ifc writes an omitted header field as `$`, which the header schema does not allow.
  const modelId = api.CreateModel({
    schema: Schemas.IFC4,
    name: data.project.name,
    description: ['ViewDefinition [DesignTransferView_V1.0]'],
    authors: [''],
    organizations: [''],
    authorization: 'None',
  });
  try {
    writeBuilding(new EntityWriter(api, modelId, data.project.id), data, onProgress);
    return serializeModel(api, modelId);
  } finally {
    api.CloseModel(modelId);
  }
}

/** Each chunk consists of whole entities. `SaveModel` copies all earlier chunks again for each one. */
function serializeModel(api: IfcAPI, modelId: number): string {
  const decoder = new TextDecoder();
  const chunks: string[] = [];
  api.SaveModelToCallback(modelId, bytes => chunks.push(correctStepText(decoder.decode(bytes))));
  return chunks.join('');
}
