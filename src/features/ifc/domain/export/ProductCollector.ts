import { getElementGeometry, type PropertySet } from '#features/elements/domain';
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
import { runInBatches, type Job } from '#shared/domain/job';
import { classifyElement } from './classifyElement';
import { convertPrisms, type ProductShape, type Quantity } from './convertBody';
import { describeCurtainWall } from './describeCurtainWall';
import { describeShape } from './describeShape';
import { describeWall } from './describeWall';
import { getConnectionKey, listConnections } from './exportedConnections';
import type {
  ExportedClass,
  ExportedConnection,
  ExportedItem,
  ExportedProduct,
  ExportedType,
  IfcExportData,
} from './IfcExportData';
import { listPropertySets } from './listPropertySets';

export type ExportedContent = Pick<
  IfcExportData,
  'types' | 'bodies' | 'products' | 'connections' | 'omittedIds'
>;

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
  private readonly productsByElement = new Map<Id, ExportedProduct[]>();
  private readonly connectionsByWall = new Map<Id, ExportedConnection[]>();
  private readonly bodies: (readonly ExportedItem[])[] = [];
  private readonly types = new Map<string, ExportedType>();
  private readonly omittedIds = new Set<Id>();
  private readonly bodyIndices = new Map<string, number>();

  constructor(private readonly statusPhaseId: Id) {}

  /** Omits an element whose shape cannot be built. */
  addElement(model: ModelReader, element: Element): void {
    try {
      const products = this.createProducts(selectElementScope(model, element), element);
      this.productsByElement.set(element.id, products);
    } catch (error) {
      const isDefect =
        !(error instanceof RuleError) &&
        ignoreRuleError(() => getElementGeometry(model, element.id));
      if (isDefect) {
        throw error;
      }
      this.omittedIds.add(element.id);
    }
  }

  /** Every list follows the order of `elements`, whatever the order in which they were added. */
  *assembleContent(elements: readonly Element[]): Job<ExportedContent> {
    const products: ExportedProduct[] = [];
    const bodies: (readonly ExportedItem[])[] = [];
    const newBodyIndices: number[] = [];
    const connections = new Map<string, ExportedConnection>();
    yield* runInBatches(elements, ({ id }) => {
      for (const product of this.productsByElement.get(id) ?? []) {
        const { bodyIndex, fillingKey } = product;
        newBodyIndices[bodyIndex] ??= bodies.push(this.bodies[bodyIndex]) - 1;
        products.push({
          ...product,
          bodyIndex: newBodyIndices[bodyIndex],
          // The opening of an omitted door or window stays, without a filling.
          fillingKey: fillingKey && this.omittedIds.has(fillingKey) ? undefined : fillingKey,
        });
      }
      for (const connection of this.connectionsByWall.get(id) ?? []) {
        if (!connection.keys.some(key => this.omittedIds.has(key))) {
          connections.set(getConnectionKey(connection), connection);
        }
      }
    });
    const typeKeys = new Set(products.flatMap(product => product.typeKey ?? []));
    return {
      types: Array.from(typeKeys).flatMap(key => this.types.get(key) ?? []),
      bodies,
      products,
      connections: Array.from(connections.values()),
      omittedIds: elements.map(({ id }) => id).filter(id => this.omittedIds.has(id)),
    };
  }

  private createProducts(model: ModelReader, element: Element): ExportedProduct[] {
    switch (element.category) {
      case 'wall':
        this.connectionsByWall.set(element.id, listConnections(model, element.id));
        return this.createWallProducts(model, element);
      case 'curtainWall':
        return this.createCurtainWallProducts(model, element);
      default:
        return [this.createProduct(model, element, describeShape(model, element))];
    }
  }

  private createWallProducts(model: ModelReader, wall: Wall): ExportedProduct[] {
    const { shape, openings } = describeWall(model, wall);
    return [
      this.createProduct(model, wall, shape),
      ...openings.map(({ prisms, ...opening }) => ({
        ...opening,
        name: 'Opening',
        ifcClass: 'IfcOpeningElement',
        predefinedType: 'OPENING',
        storeyKey: wall.levelId,
        voidedKey: wall.id,
        bodyIndex: this.addBody(convertPrisms(prisms, opening.placement)),
        propertySets: [],
      })),
    ];
  }

  /** A door has the level and phases of its wall, and the type and texts of its panel. */
  private createCurtainWallProducts(model: ModelReader, wall: CurtainWall): ExportedProduct[] {
    const { shape, doors } = describeCurtainWall(model, wall);
    const products = [this.createProduct(model, wall, shape)];
    for (const { key, type, params, operationType, width, height, shape: doorShape } of doors) {
      const classification = { ifcClass: 'IfcDoor', predefinedType: 'DOOR', operationType };
      products.push({
        ...this.createProduct(
          model,
          { ...wall, typeId: type.id, params },
          doorShape,
          classification,
        ),
        key,
        attributes: { Tag: String(params.mark ?? ''), OverallWidth: width, OverallHeight: height },
      });
    }
    return products;
  }

  private createProduct(
    model: ModelReader,
    element: Element,
    { body, quantities, ...shape }: ProductShape,
    classification: ExportedClass = classifyElement(model, element),
  ): ExportedProduct {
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
      typeKey: this.addType(model, element, type, classification),
      bodyIndex: this.addBody(body),
      attributes: getAttributes(element),
      propertySets: addQuantities(propertySets, classification.ifcClass, quantities),
    };
  }

  /** One type of the model can serve several of IFC, such as left-hand and right-hand doors. */
  private addType(
    model: ModelReader,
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
      ? model.getProject().ifcSource?.typeGuids[type.id]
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
