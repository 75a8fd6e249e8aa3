import { getElementGeometry } from '#features/elements/domain';
import { selectElementScope } from '#features/model/domain';
import type {
  CurtainWall,
  Element,
  Id,
  IfcData,
  IfcEntity,
  ModelReader,
  Wall,
} from '#features/model/domain';
import { ignoreRuleError, RuleError } from '#shared/domain/errors';
import { runInBatches, type Job } from '#shared/domain/job';
import { addQuantities, omitBaseQuantities } from './baseQuantities';
import { classifyElement } from './classifyElement';
import type { ProductShape } from './convertBody';
import { describeCurtainWall } from './describeCurtainWall';
import { describeImportedEntity, listRemainingOpenings } from './describeImportedEntity';
import { describeShape } from './describeShape';
import { describeType } from './describeType';
import { describeWall } from './describeWall';
import { getConnectionKey, listConnections } from './exportedConnections';
import { findRoomLabels, getAttributes } from './getAttributes';
import type {
  ExportedClass,
  ExportedConnection,
  ExportedItem,
  ExportedProduct,
  ExportedType,
  IfcExportData,
} from './IfcExportData';
import { listPropertySets } from './listPropertySets';
import { getAssemblyKey, SourceRelations } from './SourceRelations';

export type ExportedContent = Pick<
  IfcExportData,
  'types' | 'bodies' | 'products' | 'connections' | 'omittedIds'
>;

/** Converts elements one at a time, and stores each distinct type and body once. */
export class ProductCollector {
  private readonly productsByElement = new Map<Id, ExportedProduct[]>();
  private readonly connectionsByWall = new Map<Id, ExportedConnection[]>();
  private readonly bodies: (readonly ExportedItem[])[] = [];
  private readonly types = new Map<string, ExportedType>();
  private readonly omittedIds = new Set<Id>();
  private readonly bodyIndices = new Map<string, number>();
  private readonly assemblyKeys = new Set<string>();
  private readonly relations = new SourceRelations();

  constructor(private readonly statusPhaseId: Id) {}

  /** Omits an element whose shape cannot be built. */
  addElement(model: ModelReader, element: Element): void {
    try {
      const products = this.createProducts(selectElementScope(model, element), element);
      if (element.ifc) {
        products.push(...this.createAssemblies(model, element.ifc, products[0]));
        this.relations.addElement(model, element, element.ifc);
      }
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
        const { bodyIndex, fillingKeys } = product;
        newBodyIndices[bodyIndex] ??= bodies.push(this.bodies[bodyIndex]) - 1;
        products.push({
          ...product,
          bodyIndex: newBodyIndices[bodyIndex],
          // The opening of an omitted door or window stays, without a filling.
          fillingKeys: fillingKeys?.filter(key => !this.omittedIds.has(key)),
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
      products: this.relations.linkProducts(products),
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
      default: {
        const product = this.createProduct(model, element, describeShape(model, element));
        return [
          product,
          ...this.createImportedOpenings(model, listRemainingOpenings(element), product),
        ];
      }
    }
  }

  private createWallProducts(model: ModelReader, wall: Wall): ExportedProduct[] {
    const { shape, openings } = describeWall(model, wall);
    return [
      this.createProduct(model, wall, shape),
      ...openings.map(({ body, ...opening }) => {
        const source = wall.ifc?.openings?.find(({ guid }) => guid === opening.globalId);
        const imported = source && describeImportedEntity(model, source);
        return {
          ...opening,
          name: imported?.name ?? 'Opening',
          ifcClass: 'IfcOpeningElement',
          storeyKey: wall.levelId,
          voidedKey: wall.id,
          bodyIndex: this.addBody(body),
          attributes: imported?.attributes,
          propertySets: omitBaseQuantities(imported?.propertySets ?? []),
        };
      }),
    ];
  }

  /** They have no body, because that of `host` already has the holes. */
  private createImportedOpenings(
    model: ModelReader,
    openings: readonly IfcEntity[] | undefined,
    host: ExportedProduct,
  ): ExportedProduct[] {
    return (openings ?? []).map((opening, index) => ({
      ...describeImportedEntity(model, opening),
      key: `${host.key}/opening/${index}`,
      storeyKey: host.storeyKey,
      voidedKey: host.key,
      placement: host.placement,
      bodyIndex: this.addBody([]),
    }));
  }

  /** An assembly is created with the first of its parts, and gets its level and placement. */
  private createAssemblies(
    model: ModelReader,
    { assemblies = [] }: IfcData,
    { storeyKey, placement }: ExportedProduct,
  ): ExportedProduct[] {
    return assemblies.flatMap(assembly => {
      const key = getAssemblyKey(assembly);
      if (this.assemblyKeys.has(key)) {
        return [];
      }
      this.assemblyKeys.add(key);
      const fields = describeImportedEntity(model, assembly);
      const typeKey = this.addType(describeType(model, undefined, assembly, fields));
      const bodyIndex = this.addBody([]);
      const product = { ...fields, key, storeyKey, typeKey, placement, bodyIndex };
      return [product, ...this.createImportedOpenings(model, assembly.openings, product)];
    });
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
      name: findRoomLabels(element)?.number ?? name,
      storeyKey: element.levelId,
      typeKey: this.addType(describeType(model, type, element.ifc, classification)),
      sourceLayers: element.ifc?.layers,
      bodyIndex: this.addBody(body),
      attributes: getAttributes(element),
      propertySets: addQuantities(propertySets, classification.ifcClass, quantities),
    };
  }

  private addType(type: ExportedType | undefined): string | undefined {
    if (type) {
      this.types.set(type.key, type);
    }
    return type?.key;
  }

  private addBody(body: readonly ExportedItem[]): number {
    const key = JSON.stringify(body);
    const index = this.bodyIndices.get(key) ?? this.bodies.push(body) - 1;
    this.bodyIndices.set(key, index);
    return index;
  }
}
