import { findDefinition, TABLE_NAMES } from '#features/model/domain';
import type { Editor } from '#features/editor/application';
import type {
  Category,
  FilterRule,
  Id,
  ParameterDescriptor,
  ParameterValue,
  RecordEntry,
  RecordOf,
  TableName,
} from '#features/model/domain';
import { createFilterRule, listFilterOperators, type FilterField } from '#features/views/domain';
import type { TextContext } from '#shared/domain/display-list';
import { interpolate2, type Point2, type Point3 } from '#shared/domain/geometry';
import type { Random } from './Random';

const TYPICAL_NUMBERS = [1, 2, 4, 10, 25, 45, 89, 90, 180, 200, 600, 900, 1500, 3000, 8000];
const EXTREME_NUMBERS = [0, 0.001, 0.5, -1, -90, -700, 360, 100_000, 1e12];
const SCALES = [5, 20, 50, 100, 500, 5000];
const TEXTS = [
  '',
  ' ',
  'Kitchen',
  'Level 1',
  '"a",\n\\b\u2028',
  '厨房 🏠',
  '{{name}}',
  '__proto__',
];

/** Picks the arguments of random edits. Points often coincide with the lines of the model. */
export class ModelSampler {
  constructor(
    readonly editor: Editor,
    readonly random: Random,
    readonly text: TextContext,
  ) {}

  pickRecord<Table extends TableName>(table: Table): RecordOf<Table> | undefined {
    return this.random.pickItem(this.editor.model.listRecords(table));
  }

  /** `table` must be one that is never empty. */
  pickId(table: TableName): Id {
    return this.random.pickItem(this.editor.model.listRecords(table)).id;
  }

  /** Returns one id of `table`, or none if it is empty. */
  pickOptionalIds(table: TableName): Id[] {
    const record = this.pickRecord(table);
    return record ? [record.id] : [];
  }

  pickCategory(): Category {
    return this.pickElement()?.category ?? 'wall';
  }

  pickEntry(): RecordEntry {
    const table = this.random.getBoolean(0.75) ? 'elements' : this.random.pickItem(TABLE_NAMES);
    const record = table === 'elements' ? this.pickElement() : this.pickRecord(table);
    return record ? ({ table, record } as RecordEntry) : this.pickEntry();
  }

  pickNumber(): number {
    return this.random.pickItem(this.random.getBoolean(0.8) ? TYPICAL_NUMBERS : EXTREME_NUMBERS);
  }

  pickText(): string {
    return this.random.pickItem(TEXTS);
  }

  pickScale(): number {
    return this.random.pickItem(SCALES);
  }

  pickRule(fields: readonly FilterField[]): FilterRule | undefined {
    const field = this.random.pickItem(fields);
    return (
      field && {
        ...createFilterRule(field),
        op: this.random.pickItem(listFilterOperators(field.kind)),
      }
    );
  }

  pickOffset(): Point2 {
    const pickComponent = (): number =>
      this.random.pickItem([
        0,
        this.random.getNumber(-2, 2),
        this.random.getInteger(-6, 6) * 500,
        this.random.getNumber(-3000, 3000),
      ]);
    return { x: pickComponent(), y: pickComponent() };
  }

  pickPoint(entry = this.pickEntry()): Point3 {
    const { random, editor } = this;
    const definition = findDefinition(editor.definitions, entry);
    const references = definition?.getReferences?.(entry.record, editor.model) ?? [];
    const { start, end } = random.pickItem(references)?.curve ?? {
      start: this.pickOffset(),
      end: { x: 10_000, y: 8000 },
    };
    const { x, y } = interpolate2(start, end, random.pickItem([0, 0.5, 1, random.getNumber(0, 1)]));
    const offset = random.getBoolean() ? { x: 0, y: 0 } : this.pickOffset();
    return { x: x + offset.x, y: y + offset.y, z: random.getInteger(-1, 14) * 500 };
  }

  pickValue<Target>(parameter: ParameterDescriptor<Target>, record: Target): ParameterValue {
    switch (parameter.kind) {
      case 'boolean':
        return this.random.getBoolean();
      case 'text':
        return this.pickText();
      case 'choice':
        return this.random.pickItem(parameter.listChoices(record, this.editor.model))?.value ?? '';
      case 'integer':
        return Math.round(this.pickNumber());
      default:
        return this.pickNumber();
    }
  }

  /** Picks the category first, so that the one stair is edited as often as all the furniture. */
  private pickElement(): RecordOf<'elements'> | undefined {
    const elements = this.editor.model.listRecords('elements');
    const categories = Array.from(new Set(elements.map(element => element.category)));
    const category = this.random.getBoolean(0.25) ? 'wall' : this.random.pickItem(categories);
    return this.random.pickItem(elements.filter(element => element.category === category));
  }
}
