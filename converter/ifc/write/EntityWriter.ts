import { v5 as createNamedUuid } from 'uuid';
import { Handle, IFC4, type IfcAPI, type IfcLineObject } from 'web-ifc';
import type { ExportedIdentity } from '#features/ifc/domain';
import { createEmptyEntity } from './schemaClasses';
import { createLabel } from './stepValues';

export type Reference = Handle<IfcLineObject>;
export type Attributes = Record<string, unknown>;

const GLOBAL_ID_DIGITS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz_$';
const GLOBAL_ID_PATTERN = /^[0-3][\w$]{21}$/;

/** Returns the 128 bits of `uuid` as 22 digits in base 64. */
function compressUuid(uuid: string): string {
  const bits = Array.from(`0${uuid.replace(/-/g, '')}`, digit =>
    parseInt(digit, 16).toString(2).padStart(4, '0'),
  ).join('');
  return bits.replace(/.{6}/g, group => GLOBAL_ID_DIGITS[parseInt(group, 2)]);
}

/** Appends entities to one web-ifc model. */
export class EntityWriter {
  private entityCount = 0;
  private readonly globalIds = new Set<string>();
  private readonly sharedReferences = new Map<string, Reference>();

  constructor(
    private readonly api: IfcAPI,
    private readonly modelId: number,
    private readonly projectId: string,
  ) {}

  /** Ignores each attribute that is undefined or that the class does not have. */
  writeEntity(className: string, attributes: Attributes): Reference {
    const entity = createEmptyEntity(className);
    if (!entity) {
      throw new Error(`className must be an IFC4 entity, received "${className}"`);
    }
    const knownAttributes = Object.entries(attributes).filter(
      ([name, value]) => value !== undefined && name in entity,
    );
    Object.assign(entity, Object.fromEntries(knownAttributes), { expressID: ++this.entityCount });
    this.api.WriteLine(this.modelId, entity);
    return new Handle(entity.expressID);
  }

  /** Like `writeEntity`, but returns the earlier entity if one has equal attributes. */
  writeShared(className: string, attributes: Attributes): Reference {
    const key = className + JSON.stringify(attributes);
    const reference = this.sharedReferences.get(key) ?? this.writeEntity(className, attributes);
    this.sharedReferences.set(key, reference);
    return reference;
  }

  /** Writes a subtype of IfcRoot. A malformed or repeated `globalId` is replaced. */
  writeRoot(
    className: string,
    { key, globalId = '', name }: Pick<ExportedIdentity, 'key'> & Partial<ExportedIdentity>,
    attributes: Attributes,
  ): Reference {
    const uniqueId =
      GLOBAL_ID_PATTERN.test(globalId) && !this.globalIds.has(globalId)
        ? globalId
        : compressUuid(createNamedUuid(JSON.stringify([this.projectId, key]), createNamedUuid.URL));
    this.globalIds.add(uniqueId);
    return this.writeEntity(className, {
      GlobalId: new IFC4.IfcGloballyUniqueId(uniqueId),
      Name: createLabel(name),
      ...attributes,
    });
  }
}
