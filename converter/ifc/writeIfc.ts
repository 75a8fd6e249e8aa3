import { Schemas, type IfcAPI } from 'web-ifc';
import type { IfcExportData } from '#features/ifc/domain';
import { correctStepText } from './write/correctStepText';
import { EntityWriter } from './write/EntityWriter';
import { writeBuilding } from './write/writeBuilding';

/** Returns the text of an IFC4 file. */
export function writeIfc(api: IfcAPI, data: IfcExportData): string {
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
    writeBuilding(new EntityWriter(api, modelId, data.project.id), data);
    return correctStepText(new TextDecoder().decode(api.SaveModel(modelId)));
  } finally {
    api.CloseModel(modelId);
  }
}
