import type { ElementType, IfcEntity, RecordReader } from '#features/model/domain';
import { removeCopyNumber } from '#shared/domain/naming';
import type { ExportedClass, ExportedIdentity, ExportedType } from './IfcExportData';

/**
 * One type of the model can serve several of IFC, such as left-hand and right-hand doors.
 * `source` is what the occurrence was imported from.
 */
export function describeType(
  records: RecordReader,
  type: ElementType | undefined,
  source: IfcEntity | undefined,
  { ifcClass, predefinedType, operationType }: ExportedClass,
): ExportedType | undefined {
  const identity = type ? identifyType(records, type, source) : identifySourceType(source);
  return (
    identity && {
      ...identity,
      key: [identity.key, ifcClass, predefinedType].concat(operationType ?? []).join('/'),
      ifcClass,
      predefinedType,
      operationType,
      layers: type?.kind === 'layered' ? type.layers : undefined,
    }
  );
}

function identifySourceType(source: IfcEntity | undefined): ExportedIdentity | undefined {
  const { typeName: name = '', typeGuid: globalId } = source ?? {};
  return name || globalId ? { key: globalId ?? name, globalId, name } : undefined;
}

function identifyType(
  records: RecordReader,
  type: ElementType,
  source: IfcEntity | undefined,
): ExportedIdentity {
  const { id, name } = type;
  const globalId = records.getProject().ifcSource?.typeGuids[id] ?? findFamilyGuid(records, type);
  // The import unites equal types of the source. An element that has kept its type gets its own back.
  const hasUnitedType =
    source?.typeGuid && source.typeGuid !== globalId && source.typeName === removeCopyNumber(name);
  return hasUnitedType
    ? { key: `${id}/${source.typeGuid}`, globalId: source.typeGuid, name }
    : { key: id, globalId, name };
}

/** Only the type that was imported with the family has its name. */
function findFamilyGuid(records: RecordReader, type: ElementType): string | undefined {
  const family = type.kind === 'family' ? records.getRecord('families', type.familyId) : undefined;
  return family?.name === type.name ? family.ifc?.typeGuid : undefined;
}
