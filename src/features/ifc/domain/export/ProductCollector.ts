import {
  getElementGeometry,
  listWallConnections,
  type PropertySet,
} from '#features/elements/domain';
import { selectElementScope } from '#features/model/domain';
import type {
  CurtainWall,
  Element,
  ElementType,
  Id,
  ModelReader,
  Wall,
} from '#features/model/domain';
import { ignoreRuleError, RuleError } from '#shared/domain/errors';
import { classifyElement } from './classifyElement';
import { convertPrisms, type ProductShape, type Quantity } from './convertBody';
import { describeCurtainWall } from './describeCurtainWall';
import { describeShape } from './describeShape';
import { describeWall } from './describeWall';
import type {
  ExportedClass,
  ExportedConnection,
  ExportedItem,
  ExportedProduct,
  ExportedType,
} from './IfcExportData';
import { listPropertySets } from './listPropertySets';

const END_POSITIONS = ['ATSTART', 'ATEND'] as const;

/** Property sets have lengths in mm, areas in m² and volumes in m³. */
const QUANTITY_DIVISORS = { Length: 1, Area: 1e6, Volume: 1e9 };

/** Measured quantities replace imported ones, which an edit may have made wrong. */
function addQuantities(
  sets: PropertySet[],
  ifcClass: string,
  quantities: readonly Quantity[],
): PropertySet[] {
  if (quantities.length === 0) {
    return sets;
  }
  return sets
    .filter(({ name }) => !name.endsWith('BaseQuantities'))
    .concat({
      name: `Qto_${ifcClass.replace(/^Ifc/, '')}BaseQuantities`,
      properties: quantities.map(
        ({ name, kind, value }) =>
          [name, value / QUANTITY_DIVISORS[kind], `IfcQuantity${kind}`] as const,
      ),
    });
}

function getAttributes(element: Element): ExportedProduct['attributes'] {
  const Tag = 'mark' in element ? element.mark : String(element.params.mark ?? '');
  switch (element.category) {
    case 'room':
      return { LongName: element.name };
    case 'door':
    case 'window':
    case 'roofWindow':
      return { Tag, OverallWidth: element.width, OverallHeight: element.height };
    case 'mesh': {
      const [OverallWidth, OverallHeight] = [element.params.width, element.params.height].map(
        Number,
      );
      return OverallWidth > 0 && OverallHeight > 0 ? { Tag, OverallWidth, OverallHeight } : { Tag };
    }
    default:
      return { Tag };
  }
}

/** Converts elements one at a time, and stores each distinct type and body once. */
export class ProductCollector {
  private readonly products: ExportedProduct[] = [];
  readonly bodies: (readonly ExportedItem[])[] = [];
  readonly types = new Map<string, ExportedType>();
  readonly omittedIds = new Set<Id>();
  private readonly connections = new Map<string, ExportedConnection>();
  private readonly bodyIndices = new Map<string, number>();

  constructor(
    private readonly model: ModelReader,
    private readonly statusPhaseId: Id,
  ) {}

  /** Omits an element whose shape cannot be built. */
  addElement(element: Element): void {
    try {
      this.addProducts(element);
    } catch (error) {
      const isDefect =
        !(error instanceof RuleError) &&
        ignoreRuleError(() => getElementGeometry(this.model, element.id));
      if (isDefect) {
        throw error;
      }
      this.omittedIds.add(element.id);
    }
  }

  /** The opening of an omitted door or window stays, without a filling. */
  listProducts(): ExportedProduct[] {
    return this.products.map(product =>
      product.fillingKey && this.omittedIds.has(product.fillingKey)
        ? { ...product, fillingKey: undefined }
        : product,
    );
  }

  listConnections(): ExportedConnection[] {
    return Array.from(this.connections.values()).filter(
      ({ keys }) => !keys.some(key => this.omittedIds.has(key)),
    );
  }

  private addProducts(element: Element): void {
    const model = selectElementScope(this.model, element);
    if (element.category === 'wall') {
      this.addConnections(model, element.id);
      this.addWall(model, element);
    } else if (element.category === 'curtainWall') {
      this.addCurtainWall(model, element);
    } else {
      this.addProduct(element, describeShape(model, element));
    }
  }

  private addWall(model: ModelReader, wall: Wall): void {
    const { shape, openings } = describeWall(model, wall);
    this.addProduct(wall, shape);
    for (const { prisms, ...opening } of openings) {
      this.products.push({
        ...opening,
        name: 'Opening',
        ifcClass: 'IfcOpeningElement',
        predefinedType: 'OPENING',
        storeyKey: wall.levelId,
        voidedKey: wall.id,
        bodyIndex: this.addBody(convertPrisms(prisms, opening.placement)),
        propertySets: [],
      });
    }
  }

  /** A door has the level and phases of its wall, and the type and texts of its panel. */
  private addCurtainWall(model: ModelReader, wall: CurtainWall): void {
    const { shape, doors } = describeCurtainWall(model, wall);
    this.addProduct(wall, shape);
    for (const { key, type, params, operationType, width, height, shape: doorShape } of doors) {
      const classification = { ifcClass: 'IfcDoor', predefinedType: 'DOOR', operationType };
      this.products.push({
        ...this.createProduct({ ...wall, typeId: type.id, params }, doorShape, classification),
        key,
        attributes: { Tag: String(params.mark ?? ''), OverallWidth: width, OverallHeight: height },
      });
    }
  }

  private addConnections(model: ModelReader, wallId: Id): void {
    for (const { endIndex, otherWallId, otherEndIndex } of listWallConnections(model, wallId)) {
      const position = END_POSITIONS[endIndex];
      const otherPosition = otherEndIndex === undefined ? 'ATPATH' : END_POSITIONS[otherEndIndex];
      // Both walls of a corner list it.
      const key = [wallId + position, otherWallId + otherPosition].sort().join();
      this.connections.set(key, {
        keys: [otherWallId, wallId],
        positions: [otherPosition, position],
      });
    }
  }

  private addProduct(element: Element, shape: ProductShape): void {
    this.products.push(this.createProduct(element, shape, classifyElement(this.model, element)));
  }

  private createProduct(
    element: Element,
    { body, quantities, ...shape }: ProductShape,
    classification: ExportedClass,
  ): ExportedProduct {
    const model = selectElementScope(this.model, element);
    const type = element.typeId ? model.getRecord('elementTypes', element.typeId) : undefined;
    const name = element.ifc?.name ?? type?.name ?? classification.ifcClass.replace(/^Ifc/, '');
    const propertySets = listPropertySets(
      model,
      element,
      classification.ifcClass,
      this.statusPhaseId,
    );
    return {
      ...shape,
      ...classification,
      key: element.id,
      globalId: element.ifc?.guid ?? undefined,
      name: element.category === 'room' ? element.number : name,
      storeyKey: element.levelId,
      typeKey: this.addType(element, type, classification),
      bodyIndex: this.addBody(body),
      attributes: getAttributes(element),
      propertySets: addQuantities(propertySets, classification.ifcClass, quantities),
    };
  }

  /** One type of the model can serve several of IFC, such as left-hand and right-hand doors. */
  private addType(
    element: Element,
    type: ElementType | undefined,
    classification: ExportedClass,
  ): string | undefined {
    const name = type?.name ?? element.ifc?.typeName;
    if (!name) {
      return undefined;
    }
    const { ifcClass, predefinedType, operationType } = classification;
    const globalId = type
      ? this.model.getProject().ifcSource?.typeGuids[type.id]
      : element.ifc?.typeGuid;
    const key = [type?.id ?? globalId ?? name, ifcClass, predefinedType]
      .concat(operationType ?? [])
      .join('/');
    const layers = type?.kind === 'layered' ? type.layers : undefined;
    this.types.set(key, { ...classification, key, globalId, name, layers });
    return key;
  }

  private addBody(body: readonly ExportedItem[]): number {
    const key = JSON.stringify(body);
    const index = this.bodyIndices.get(key) ?? this.bodies.push(body) - 1;
    this.bodyIndices.set(key, index);
    return index;
  }
}
