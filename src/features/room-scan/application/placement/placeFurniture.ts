import { createComponent } from '#features/elements/application';
import { COMPONENT_SIZE_RANGE_MM, getTypeNumber } from '#features/elements/domain';
import { importFamily } from '#features/families/application';
import { listFamilyTypes } from '#features/families/domain';
import type { FamilyType, RecordReader } from '#features/model/domain';
import { findMinimumBy, sumBy } from '#shared/domain/collections';
import {
  clamp,
  convertToDegrees,
  getCurveLength,
  getCurveMidpoint,
  getVectorAngle,
  normalizeAngle,
  roundToStep,
  subtract2,
} from '#shared/domain/geometry';
import { listFurniture, listFurnitureFamilies, type PlanFurniture } from '../../domain';
import type { StoreyContext } from './StoreyContext';

const ROTATION_STEP_DEGREES = 0.1;

interface TypeCandidate {
  readonly type: FamilyType;
  /** The project or the library. */
  readonly source: RecordReader;
}

/** Returns the number of objects that the library has no family for. */
export function placeFurniture(context: StoreyContext): number {
  const { transaction, plan, levelId, library } = context;
  let unknownCount = 0;
  for (const item of listFurniture(plan)) {
    const sizes = getMeasuredSizes(item);
    const nearest = findMinimumBy(listCandidates(context, item), ({ type, source }) =>
      sumBy(Object.entries(sizes), ([name, size]) =>
        Math.abs(getTypeNumber(type, source, name) - size),
      ),
    );
    if (!nearest) {
      unknownCount++;
      continue;
    }
    if (nearest.source === library) {
      importFamily(library, library.getRecord('families', nearest.type.familyId))(transaction);
    }
    createComponent({
      levelId,
      typeId: nearest.type.id,
      point: getCurveMidpoint(item.curve),
      rotation: getRotationDegrees(item),
      ...sizes,
    })(transaction);
  }
  return unknownCount;
}

function getMeasuredSizes({ curve, depth, bottom, top }: PlanFurniture): Record<string, number> {
  const { minimum, maximum } = COMPONENT_SIZE_RANGE_MM;
  const roundSize = (size: number): number => clamp(Math.round(size), minimum, maximum);
  return {
    width: roundSize(getCurveLength(curve)),
    depth: roundSize(depth),
    height: roundSize(top - bottom),
    heightOffset: bottom,
  };
}

function getRotationDegrees({ curve }: PlanFurniture): number {
  const angle = normalizeAngle(getVectorAngle(subtract2(curve.end, curve.start)));
  return roundToStep(convertToDegrees(angle), ROTATION_STEP_DEGREES) % 360;
}

/** The project's own types of a family take the place of the library's. */
function listCandidates(
  { transaction, library }: StoreyContext,
  { subtype }: PlanFurniture,
): TypeCandidate[] {
  return listFurnitureFamilies(subtype).flatMap(builderName => {
    const projectTypes = listBuilderTypes(transaction.model, builderName);
    return projectTypes.length > 0 ? projectTypes : listBuilderTypes(library, builderName);
  });
}

function listBuilderTypes(source: RecordReader, builderName: string): TypeCandidate[] {
  return source
    .listRecords('families')
    .filter(family => family.builderName === builderName)
    .flatMap(family => listFamilyTypes(source, family))
    .map(type => ({ type, source }));
}
