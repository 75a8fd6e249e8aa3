import { IFCOPENINGELEMENT, IFCPOLYGONALFACESET } from 'web-ifc';
import { orientLoops } from '#shared/domain/geometry';
import { listRepresentations } from '../representations';
import type { StepEntity, StepFile } from '../StepFile';
import { listCoordinatePoints } from './vectorEntities';

/** web-ifc does not cut an opening whose faces point inwards, so they are corrected in its copy. */
export function orientOpeningFaces(file: StepFile): void {
  if (file.listIds(IFCPOLYGONALFACESET).length === 0) {
    return;
  }
  const faceSets = file
    .listEntities(IFCOPENINGELEMENT)
    .flatMap(listRepresentations)
    .flatMap(representation => representation.listEntities('Items'))
    .filter(item => item.getClassName() === 'IfcPolygonalFaceSet');
  new Set(faceSets).forEach(orientFaceSet);
}

function orientFaceSet(faceSet: StepEntity): void {
  const { api, modelId } = faceSet.file;
  const vertices = listCoordinatePoints(faceSet.findEntity('Coordinates'));
  const pointIndices = faceSet.listNumbers('PnIndex');
  const faces = faceSet.listEntities('Faces');
  const loops = faces.map(face =>
    face.listNumbers('CoordIndex').map(index => (pointIndices[index - 1] ?? index) - 1),
  );
  const isValid = loops.every(loop => loop.length >= 3 && loop.every(index => vertices[index]));
  if (loops.length === 0 || !isValid) {
    return;
  }
  orientLoops(loops, vertices).forEach((loop, index) => {
    if (loop !== loops[index]) {
      const line = api.GetLine(modelId, faces[index].id);
      line.CoordIndex.reverse();
      api.WriteLine(modelId, line);
    }
  });
}
