import { createFillingType } from '#features/elements/domain';
import type { Id } from '#features/model/domain';
import { findMaximumBy, findMinimumBy } from '#shared/domain/collections';
import { getBoundsArea, type Bounds2, type Curve } from '#shared/domain/geometry';
import type { ImportContext } from '../ImportContext';
import { findStoredParameters } from '../productProperties';
import type { SourcePart, SourceProduct } from '../SourceModel';
import { measureElevation } from './measureWall';
import { listPartVertices } from './sourceShape';

/** Returns the type of a door or window that our export wrote from a parametric family. */
export function addParametricFillingType(
  product: SourceProduct,
  centreLine: Curve,
  opening: Bounds2,
  { index, library, records }: ImportContext,
): Id | undefined {
  const stored = findStoredParameters(product, 'Filling');
  if (!stored) {
    return undefined;
  }
  const family = records
    .listRecords('families')
    .find(
      ({ category, builderName }) =>
        category === index.getCategory(product) && builderName === stored.builderName,
    );
  if (!family) {
    return undefined;
  }
  const storedEntries = family.parameters.flatMap(({ name }) =>
    typeof stored[name] === 'number' ? [[name, stored[name]] as const] : [],
  );
  const templateType = records
    .listRecords('elementTypes')
    .find(
      type =>
        type.kind === 'family' &&
        type.familyId === family.id &&
        type.name === product.typeName &&
        storedEntries.every(([name, value]) => type.params[name] === value),
    );
  if (templateType) {
    return library.addType(templateType, product.typeGlobalId);
  }
  const addMaterial = (part?: SourcePart): Id =>
    library.addMaterial({ name: '', colour: part?.colour, opacity: part?.opacity });
  const getPartArea = (part: SourcePart): number =>
    getBoundsArea(measureElevation(centreLine, listPartVertices(part)));
  const opaqueParts = product.parts.filter(part => part.opacity === 1);
  const innerParts = opaqueParts.filter(part => getPartArea(part) <= getBoundsArea(opening) + 1);
  const frame = findMaximumBy(opaqueParts, getPartArea);
  const type = createFillingType({
    id: 'draft',
    name: product.typeName || family.name,
    family,
    params: Object.fromEntries(storedEntries),
    materialIds: {
      frame: addMaterial(frame),
      leaf: addMaterial(findMaximumBy(innerParts, getPartArea) ?? frame),
      glass: addMaterial(product.parts.find(part => part.opacity < 1)),
      hardware: addMaterial(findMinimumBy(opaqueParts, getPartArea)),
    },
  });
  return library.addType(type, product.typeGlobalId);
}
