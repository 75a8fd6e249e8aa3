import type { IfcAPI } from 'web-ifc';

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

  /** Includes the subtypes of `typeCode`. */
  listIds(typeCode: number): number[] {
    const ids = this.api.GetLineIDsWithType(this.modelId, typeCode, true);
    return Array.from({ length: ids.size() }, (_, index) => ids.get(index));
  }

  listEntities(typeCode: number): StepEntity[] {
    return this.listIds(typeCode).map(id => this.getEntity(id));
  }

  /** For entities that are read once: parses them in batches and keeps none. Omits dangling `ids`. */
  visitEntities(ids: readonly number[], visit: (entity: StepEntity) => void): void {
    for (let start = 0; start < ids.length; start += LINES_PER_BATCH) {
      const lines = this.api.GetLines(this.modelId, ids.slice(start, start + LINES_PER_BATCH));
      lines.forEach(line => visit(new StepEntity(this, line.expressID, line)));
    }
  }
}

/** Typed access to the attributes of an entity, which are parsed on first use. */
export class StepEntity {
  private className?: string;

  constructor(
    readonly file: StepFile,
    readonly id: number,
    private attributes?: Record<string, Attribute>,
  ) {}

  getClassName(): string {
    const { api, modelId } = this.file;
    return (this.className ??= this.file.getClassName(api.GetLineType(modelId, this.id)));
  }

  /** Nested lists are flattened, and an unset attribute is empty. */
  listValues(name: string): StepValue[] {
    return this.collectTokens(name, findTokenValue);
  }

  findValueType(name: string): string | undefined {
    return this.collectTokens(name, token => token)[0]?.name;
  }

  listNumbers(name: string): number[] {
    return this.listValues(name).map(Number);
  }

  findNumber(name: string): number | undefined {
    return this.listNumbers(name)[0];
  }

  getText(name: string): string {
    return String(this.listValues(name)[0] ?? '');
  }

  listIds(name: string): number[] {
    return this.collectTokens(name, findReferencedId);
  }

  listEntities(name: string): StepEntity[] {
    return this.listIds(name).map(id => this.file.getEntity(id));
  }

  findEntity(name: string): StepEntity | undefined {
    return this.listEntities(name)[0];
  }

  private collectTokens<Item>(name: string, selectItem: TokenSelector<Item>): Item[] {
    this.attributes ??= this.file.api.GetLine(this.file.modelId, this.id);
    return flattenAttribute(this.attributes?.[name], selectItem);
  }
}

function findTokenValue(token: Token): StepValue | undefined {
  return token.type === REFERENCE_TYPE ? undefined : (token.value ?? undefined);
}

function findReferencedId(token: Token): number | undefined {
  return token.type === REFERENCE_TYPE && token.value ? Number(token.value) : undefined;
}

function flattenAttribute<Item>(
  attribute: Attribute,
  selectItem: TokenSelector<Item>,
  items: Item[] = [],
): Item[] {
  if (Array.isArray(attribute)) {
    for (const member of attribute) {
      flattenAttribute(member, selectItem, items);
    }
  } else if (attribute !== null && attribute !== undefined) {
    const item = selectItem(typeof attribute === 'object' ? attribute : { value: attribute });
    if (item !== undefined) {
      items.push(item);
    }
  }
  return items;
}
