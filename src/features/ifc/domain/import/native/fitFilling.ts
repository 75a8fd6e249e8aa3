import { createFillingType } from '#features/elements/domain';
import type { ComponentFamily, Door, Id } from '#features/model/domain';
import { findMaximumBy, findMinimumBy } from '#shared/domain/collections';
import {
  calculateBounds2,
  cross2,
  dot2,
  EMPTY_BOUNDS,
  getBoundsCorners,
  getCurveTangent,
  getTotalArea,
  mergeBounds2,
  uniteRegions,
} from '#shared/domain/geometry';
import type { Bounds2, Curve } from '#shared/domain/geometry';
import { findStoredParameters, type ImportContext } from '../ImportContext';
import type { SourcePart, SourceProduct } from '../SourceModel';
import { roundMeasuredSize } from './addLayeredType';
import { measureElevation } from './measureWall';
import { listPartVertices } from './sourceShape';

type FillingFields = Pick<Door, 'typeId' | 'isHandFlipped' | 'isFacingFlipped' | 'mark'> & {
  readonly category: 'door' | 'window';
};

interface MeasuredPart extends SourcePart {
  readonly outline: Bounds2;
}

/** How far a casing or a sill may reach beyond the rough opening. */
const MAXIMUM_TRIM_WIDTH_MM = 120;
const MINIMUM_GLAZED_RATIO = 0.4;
const EQUAL_PANE_TOLERANCE_MM = 30;

/**
 * Returns the fields of a native door or window with the outline, operation and panes of `product`.
 * Its frame profile and hardware are those of our family. `opening` is in elevation on `centreLine`.
 */
export function fitFilling(
  product: SourceProduct,
  centreLine: Curve,
  opening: Bounds2,
  context: ImportContext,
): FillingFields | undefined {
  const category = context.index.getCategory(product);
  if (category !== 'door' && category !== 'window') {
    return undefined;
  }
  const parts = product.parts.map(part => ({
    ...part,
    outline: measureElevation(centreLine, listPartVertices(part)),
  }));
  const stored = findStoredParameters(product, 'Filling');
  const builderName =
    stored?.builderName ?? inferBuilderName(category, product.operationType, parts, opening);
  const family = context.records
    .listRecords('families')
    .find(candidate => candidate.category === category && candidate.builderName === builderName);
  if (!family) {
    return undefined;
  }
  // An IFC door opens towards its y axis, and a left-hand one has its hinge at the lower x.
  const { xAxis, yAxis } = product.placement;
  const tangent = getCurveTangent(centreLine, (opening.minX + opening.maxX) / 2);
  const isAlongWall = dot2(xAxis, tangent) > 0;
  return {
    category,
    typeId: addFillingType(product, family, { parts, opening }, context),
    isHandFlipped: Boolean(
      stored?.isHandFlipped ?? isAlongWall === product.operationType.endsWith('RIGHT'),
    ),
    isFacingFlipped: Boolean(stored?.isFacingFlipped ?? cross2(tangent, yAxis) < 0),
    mark: findMark(product),
  };
}

function getOutlineArea({ minX, minY, maxX, maxY }: Bounds2): number {
  return (maxX - minX) * (maxY - minY);
}

/** Other applications put an internal id into `Tag`. */
function findMark(product: SourceProduct): string {
  const [mark = ''] = product.propertySets.flatMap(({ properties }) => properties.Mark ?? []);
  return findStoredParameters(product, 'Filling') ? product.tag : String(mark);
}

function inferBuilderName(
  category: FillingFields['category'],
  operationType: string,
  parts: readonly MeasuredPart[],
  opening: Bounds2,
): string | undefined {
  const outline = parts.map(part => part.outline).reduce(mergeBounds2, EMPTY_BOUNDS);
  const sides = ['minX', 'minY', 'maxX', 'maxY'] as const;
  const panes = uniteRegions(
    parts.filter(part => part.opacity < 1).map(part => [getBoundsCorners(part.outline)]),
  );
  const isGlazed = panes.length > 0;
  if (
    sides.some(side => Math.abs(outline[side] - opening[side]) > MAXIMUM_TRIM_WIDTH_MM) ||
    (isGlazed && getTotalArea(panes) < MINIMUM_GLAZED_RATIO * getOutlineArea(opening)) ||
    !isRowOfEqualPanes(panes.map(([ring]) => calculateBounds2(ring)))
  ) {
    return undefined;
  }
  if (category === 'window') {
    return { 1: 'fixedWindow', 2: 'doubleCasementWindow' }[panes.length];
  }
  if (operationType.startsWith('SINGLE_SWING')) {
    return { 0: 'singleDoor', 1: 'glazedDoor' }[panes.length];
  }
  return operationType === 'DOUBLE_DOOR_SINGLE_SWING'
    ? { 0: 'doubleDoor', 2: 'doubleGlazedDoor' }[panes.length]
    : undefined;
}

function isRowOfEqualPanes([first, ...others]: readonly Bounds2[]): boolean {
  return others
    .flatMap(({ minX, minY, maxX, maxY }) => [
      minY - first.minY,
      maxY - first.maxY,
      maxX - minX - (first.maxX - first.minX),
    ])
    .every(difference => Math.abs(difference) < EQUAL_PANE_TOLERANCE_MM);
}

function addFillingType(
  product: SourceProduct,
  family: ComponentFamily,
  { parts, opening }: { parts: readonly MeasuredPart[]; opening: Bounds2 },
  { library, records }: ImportContext,
): Id {
  const stored = findStoredParameters(product, 'Filling');
  const storedEntries = family.parameters.flatMap(({ name }) =>
    typeof stored?.[name] === 'number' ? [[name, stored[name]] as const] : [],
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
    return templateType.id;
  }
  const addMaterial = (part?: MeasuredPart): Id =>
    library.addMaterial({ name: '', colour: part?.colour, opacity: part?.opacity });
  const opaqueParts = parts.filter(part => part.opacity === 1);
  const innerParts = opaqueParts.filter(
    part => getOutlineArea(part.outline) <= getOutlineArea(opening) + 1,
  );
  const getPartArea = (part: MeasuredPart): number => getOutlineArea(part.outline);
  const frame = findMaximumBy(opaqueParts, getPartArea);
  const width = roundMeasuredSize(opening.maxX - opening.minX);
  const height = roundMeasuredSize(opening.maxY - opening.minY);
  return library.addType(
    createFillingType({
      id: 'draft',
      name: product.typeName || `${family.name} ${width} × ${height}`,
      family,
      params: { width, height, ...Object.fromEntries(storedEntries) },
      materialIds: {
        frame: addMaterial(frame),
        leaf: addMaterial(findMaximumBy(innerParts, getPartArea) ?? frame),
        glass: addMaterial(parts.find(part => part.opacity < 1)),
        hardware: addMaterial(findMinimumBy(opaqueParts, getPartArea)),
      },
    }),
  );
}
