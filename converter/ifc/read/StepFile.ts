import type { IfcAPI } from 'web-ifc';

/** The token type of a reference to another entity. */
const REFERENCE_TYPE = 5;

export type StepValue = string | number | boolean;

interface Token {
  readonly type?: number;
  readonly value?: StepValue | null;
  /** The defined type of `value`, in upper case. */
  readonly name?: string;
}

type Attribute = Token | StepValue | null | undefined | Attribute[];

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
  listEntities(typeCode: number): StepEntity[] {
    const ids = this.api.GetLineIDsWithType(this.modelId, typeCode, true);
    return Array.from({ length: ids.size() }, (_, index) => this.getEntity(ids.get(index)));
  }
}

/** Typed access to the attributes of an entity, which are parsed on first use. */
export class StepEntity {
  private attributes?: Record<string, Attribute>;
  private className?: string;

  constructor(
    readonly file: StepFile,
    readonly id: number,
  ) {}

  getClassName(): string {
    const { api, modelId } = this.file;
    return (this.className ??= this.file.getClassName(api.GetLineType(modelId, this.id)));
  }

  /** Nested lists are flattened, and an unset attribute is empty. */
  listValues(name: string): StepValue[] {
    return this.listTokens(name)
      .map(({ type, value }) => (type === REFERENCE_TYPE ? undefined : value))
      .filter(value => value !== undefined && value !== null);
  }

  findValueType(name: string): string | undefined {
    return this.listTokens(name)[0]?.name;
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

  listEntities(name: string): StepEntity[] {
    return this.listTokens(name)
      .filter(({ type, value }) => type === REFERENCE_TYPE && value)
      .map(({ value }) => this.file.getEntity(Number(value)));
  }

  findEntity(name: string): StepEntity | undefined {
    return this.listEntities(name)[0];
  }

  /** Frees the parsed attributes of an entity that is read only once. */
  releaseAttributes(): void {
    this.attributes = undefined;
  }

  private listTokens(name: string): Token[] {
    this.attributes ??= this.file.api.GetLine(this.file.modelId, this.id);
    return flattenAttribute(this.attributes?.[name]);
  }
}

function flattenAttribute(attribute: Attribute, tokens: Token[] = []): Token[] {
  if (Array.isArray(attribute)) {
    attribute.forEach(item => flattenAttribute(item, tokens));
  } else if (attribute !== null && attribute !== undefined) {
    tokens.push(typeof attribute === 'object' ? attribute : { value: attribute });
  }
  return tokens;
}
