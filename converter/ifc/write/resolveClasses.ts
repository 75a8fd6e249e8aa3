import { IFC4 } from 'web-ifc';
import type { ExportedClass } from '#features/ifc/domain';
import type { Attributes } from './EntityWriter';
import { createEmptyEntity, isStandardEnumValue } from './schemaClasses';
import { createEnum, createLabel } from './stepValues';

interface ResolvedClasses {
  readonly productClass: string;
  /** Undefined if IFC4 has no type for the class. */
  readonly typeClass?: string;
  readonly productAttributes: Attributes;
  readonly typeAttributes: Attributes;
}

const PROXY_CLASS = 'IfcBuildingElementProxy';

/** IFC2X3 files use these classes for occurrences, but their types are abstract. */
const ABSTRACT_TYPE_PATTERN =
  /^Ifc(Flow(Controller|Fitting|MovingDevice|Segment|StorageDevice|Terminal|TreatmentDevice)|Distribution(Control|Flow)Element|EnergyConversionDevice)Type$/i;

/** Undefined for an imported value that IFC4 lacks. */
function createKnownEnum(enumName: string, value = ''): object | undefined {
  return isStandardEnumValue(enumName, value) ? createEnum(value) : undefined;
}

/** A class of another schema becomes a proxy that has the class as its ObjectType. */
export function resolveClasses({
  ifcClass,
  predefinedType,
  operationType,
}: ExportedClass): ResolvedClasses {
  const entity = createEmptyEntity(ifcClass);
  const isSupported = entity instanceof IFC4.IfcElement || entity instanceof IFC4.IfcSpace;
  const productClass = isSupported ? ifcClass : PROXY_CLASS;
  const typeClass = `${productClass}Type`;
  const hasType = createEmptyEntity(typeClass) && !ABSTRACT_TYPE_PATTERN.test(typeClass);
  const notDefined = createEnum('NOTDEFINED');
  const PredefinedType = createKnownEnum(`${typeClass}Enum`, predefinedType);
  const OperationType = createKnownEnum('IfcDoorTypeOperationEnum', operationType);
  return {
    productClass,
    typeClass: hasType ? typeClass : undefined,
    productAttributes: {
      PredefinedType,
      OperationType,
      ...(!isSupported && { ObjectType: createLabel(ifcClass) }),
    },
    // Each is mandatory in the type classes that have it.
    typeAttributes: {
      PredefinedType: PredefinedType ?? notDefined,
      OperationType: OperationType ?? notDefined,
      PartitioningType: notDefined,
      AssemblyPlace: notDefined,
    },
  };
}
