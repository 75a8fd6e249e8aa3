import isEqual from 'fast-deep-equal';
import type {
  ComponentFamily,
  ElementType,
  Id,
  Material,
  RecordReader,
} from '#features/model/domain';
import type { HexColour } from '#shared/domain/display-list';
import { clamp } from '#shared/domain/geometry';
import { createUniqueName } from '#shared/domain/naming';

export const UNSTYLED_COLOUR: HexColour = '#d9d6d0';

const CUT_PATTERN_KEYWORDS: [RegExp, Material['cutPattern']][] = [
  [/insul|dämm|isol|aisl/i, 'insulation'],
  [/block|bloc|cmu/i, 'block'],
  [/brick|ziegel|brique|ladrillo|tijolo|matton/i, 'brick'],
  [/concret|b[eé]ton|hormig|calcestruzzo/i, 'concrete'],
  [/steel|stahl|acier|acero|acciaio|aço/i, 'steel'],
  [/wood|timber|lumber|holz|bois|madei?ra|legno/i, 'timber'],
];

interface MaterialSource {
  readonly name: string;
  readonly colour?: HexColour;
  readonly opacity?: number;
}

/** Collects the materials and types of an import, and reuses equal ones of the project. */
export class ImportLibrary {
  readonly materials: Material[];
  readonly types: ElementType[];
  readonly families: ComponentFamily[] = [];
  /** The first GlobalId that each type was added with, by type id. */
  readonly typeGuids = new Map<Id, string>();
  private readonly idsByKey = new Map<string, Id>();

  constructor(
    records: RecordReader,
    private readonly createId: () => Id,
    private readonly shouldReuseMaterials: boolean,
  ) {
    this.materials = records.listRecords('materials');
    this.types = records.listRecords('elementTypes');
  }

  addMaterial({ name, colour = UNSTYLED_COLOUR, opacity = 1 }: MaterialSource): Id {
    return this.addOnce(`${name} ${colour} ${opacity}`, () => {
      const equalMaterial = this.materials.find(
        other =>
          other.name === name &&
          other.colour.toLowerCase() === colour &&
          other.opacity.toFixed(2) === opacity.toFixed(2),
      );
      if (equalMaterial && this.shouldReuseMaterials) {
        return equalMaterial.id;
      }
      const id = this.createId();
      const uniqueName = createUniqueName(name || `IFC ${colour}`, this.materials);
      this.materials.push({
        id,
        name: uniqueName,
        ...(name && name !== uniqueName && { ifcName: name }),
        class: 'IFC',
        description: '',
        cutPattern: CUT_PATTERN_KEYWORDS.find(([keyword]) => keyword.test(name))?.[1] ?? 'none',
        surfacePattern: 'none',
        colour,
        cutColour: '#FFFFFF',
        opacity: clamp(opacity, 0, 1),
        textureId: null,
        textureScale: 1,
        textureRotation: 0,
        tint: '#FFFFFF',
        roughness: opacity < 1 ? 0.1 : 0.8,
      });
      return id;
    });
  }

  /** Ignores the id of `draft`. A different type of the same name gets a numbered name. */
  addType(draft: ElementType, globalId: string | undefined): Id {
    const typeId = this.addOnce(JSON.stringify(draft), () => {
      const equalType = this.types.find(
        type => type.name === draft.name && isEqual(type, { ...draft, id: type.id }),
      );
      if (equalType) {
        return equalType.id;
      }
      const id = this.createId();
      this.types.push({ ...draft, id, name: createUniqueName(draft.name, this.types) });
      return id;
    });
    if (globalId && !this.typeGuids.has(typeId)) {
      this.typeGuids.set(typeId, globalId);
    }
    return typeId;
  }

  private addOnce(key: string, addRecord: () => Id): Id {
    const id = this.idsByKey.get(key) ?? addRecord();
    this.idsByKey.set(key, id);
    return id;
  }
}
