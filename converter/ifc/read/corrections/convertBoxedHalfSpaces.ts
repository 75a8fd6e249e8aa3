import { IFC4, IFCBOOLEANRESULT, IFCBOXEDHALFSPACE } from 'web-ifc';
import type { StepFile } from '../StepFile';
import { replaceEntities } from './replaceEntities';

/** web-ifc does not clip with a boxed half space. Its box is only a hint, and cuts nothing. */
export function convertBoxedHalfSpaces(file: StepFile): void {
  replaceEntities(file, {
    typeCodes: [IFCBOXEDHALFSPACE],
    referrerTypeCodes: [IFCBOOLEANRESULT],
    createReplacement: ({ id }) => {
      const { BaseSurface, AgreementFlag } = file.api.GetLine(file.modelId, id);
      return new IFC4.IfcHalfSpaceSolid(BaseSurface, AgreementFlag);
    },
  });
}
