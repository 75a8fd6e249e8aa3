import type { IfcAPI, IfcLineObject } from 'web-ifc';
import { parseLines } from './parseLines';
import type { PropertyLines } from './scanPropertyLines';

/** The token type of a reference to another entity. */
const REFERENCE_TYPE = 5;

const LINES_PER_BATCH = 100;

export type StepValue = string | number | boolean;

interface Token {
  readonly type?: number;
  readonly value?: StepValue | null;
  /** The defined type of `value`, in upper case. */
  readonly name?: string;
}

type Attribute = Token | StepValue | null | undefined | Attribute[];

/** Returns undefined to omit `token`. */
type TokenSelector<Item> = (token: Token) => Item | undefined;

/** An open web-ifc model. */
export class StepFile {
  private readonly entities = new Map<number, StepEntity>();
  private readonly classNames: Record<number, string> = {};

  constructor(
    readonly api: IfcAPI,
    readonly modelId: number,
    readonly propertyLines: PropertyLines,
    readonly hasUnreadableText: boolean,
  ) {}

  /** A dangling `id` gives an entity without attributes. */
  getEntity(id: number): StepEntity {
    let entity = this.entities.get(id);
    if (!entity) {
      entity = new StepEntity(this, id);
      this.entities.set(id, entity);
    }
    return entity;
  }

  getClassName(typeCode: number): string {
    return (this.classNames[typeCode] ??= this.api.GetNameFromTypeCode(typeCode));
  }

  /** Includes the subtypes of `typeCode`. A line that the file repeats is listed once. */
  listIds(typeCode: number): number[] {
    const ids = this.api.GetLineIDsWithType(this.modelId, typeCode, true);
    return Array.from(new Set(Array.from({ length: ids.size() }, (_, index) => ids.get(index))));
  }

  listEntities(typeCode: number): StepEntity[] {
    return this.listIds(typeCode).map(id => this.getEntity(id));
  }

  /** For entities that are read once: parses them in batches and keeps none. Omits dangling `ids`. */
  visitEntities(ids: readonly number[], visit: (entity: StepEntity) => void): void {
    for (let start = 0; start < ids.length; start += LINES_PER_BATCH) {
      const lines = parseLines(this.api, this.modelId, ids.slice(start, start + LINES_PER_BATCH));
      lines.forEach(line => visit(new StepEntity(this, line.expressID, line)));
    }
  }

  /** Adds or replaces `line`, and adds the new lines in its attributes, in web-ifc's copy. */
  writeLine(line: IfcLineObject): void {
    this.api.WriteLine(this.modelId, line);
    this.entities.delete(line.expressID);
  }
}

/** Typed access to the attributes of an entity, which are parsed on first use. */
export class StepEntity {
  constructor(
    readonly file: StepFile,
    readonly id: number,
    private attributes?: Record<string, Attribute> & { type: number },
  ) {}

  getClassName(): string {
    const { api, modelId } = this.file;
    return this.file.getClassName(this.attributes?.type ?? api.GetLineType(modelId, this.id));
  }

  /** Nested lists are flattened, and an unset attribute is empty. */
  listValues(name: string): StepValue[] {
    return flattenAttribute(this.getAttribute(name), findTokenValue);
  }

  findValueType(name: string): string | undefined {
    return findInAttribute(this.getAttribute(name), findTokenType);
  }

  listNumbers(name: string): number[] {
    return this.listValues(name).map(Number);
  }

  findNumber(name: string): number | undefined {
    const value = findInAttribute(this.getAttribute(name), findTokenValue);
    return value === undefined ? undefined : Number(value);
  }

  getText(name: string): string {
    return String(findInAttribute(this.getAttribute(name), findTokenValue) ?? '');
  }

  listIds(name: string): number[] {
    return flattenAttribute(this.getAttribute(name), findReferencedId);
  }

  listEntities(name: string): StepEntity[] {
    return this.listIds(name).map(id => this.file.getEntity(id));
  }

  findEntity(name: string): StepEntity | undefined {
    const id = findInAttribute(this.getAttribute(name), findReferencedId);
    return id === undefined ? undefined : this.file.getEntity(id);
  }

  /** Changes web-ifc's copy. Read the new values from a new `getEntity` result. */
  writeAttributes(attributes: Record<string, IfcLineObject | Token | null>): void {
    const { api, modelId } = this.file;
    this.file.writeLine(Object.assign(api.GetLine(modelId, this.id), attributes));
  }

  private getAttribute(name: string): Attribute {
    this.attributes ??= parseLines(this.file.api, this.file.modelId, [this.id])[0];
    return this.attributes?.[name];
  }
}

function findTokenValue(token: Token): StepValue | undefined {
  return token.type === REFERENCE_TYPE ? undefined : (token.value ?? undefined);
}

function findTokenType(token: Token): string | undefined {
  return token.name;
}

function findReferencedId(token: Token): number | undefined {
  return token.type === REFERENCE_TYPE && token.value ? Number(token.value) : undefined;
}

/** Returns the first item of `flattenAttribute`. Most attributes are single tokens, and need no list. */
function findInAttribute<Item>(
  attribute: Attribute,
  selectItem: TokenSelector<Item>,
): Item | undefined {
  if (attribute === null || attribute === undefined) {
    return undefined;
  }
  if (Array.isArray(attribute)) {
    return flattenAttribute(attribute, selectItem)[0];
  }
  return selectItem(typeof attribute === 'object' ? attribute : { value: attribute });
}

function flattenAttribute<Item>(
  attribute: Attribute,
  selectItem: TokenSelector<Item>,
  items: Item[] = [],
): Item[] {
  if (Array.isArray(attribute)) {
    for (let index = 0; index < attribute.length; index++) {
      flattenAttribute(attribute[index], selectItem, items);
    }
  } else {
    const item = findInAttribute(attribute, selectItem);
    if (item !== undefined) {
      items.push(item);
    }
  }
  return items;
}
