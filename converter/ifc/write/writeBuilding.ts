import { IFC4 } from 'web-ifc';
import type { ExportedProduct, ExportedType, IfcExportData } from '#features/ifc/domain';
import { groupBy } from '#shared/domain/collections';
import { subtract3 } from '#shared/domain/geometry';
import type { Attributes, EntityWriter, Reference } from './EntityWriter';
import { MaterialWriter } from './MaterialWriter';
import { resolveClasses } from './resolveClasses';
import { ShapeWriter } from './ShapeWriter';
import { createLabel, createReal } from './stepValues';
import { writePlacement } from './writeGeometry';
import { writeGrid } from './writeGrid';
import { writeProperties } from './writeProperties';
import { writeRelations } from './writeRelations';
import {
  writeAggregation,
  writeProject,
  writeSpatialStructure,
  type WrittenStorey,
} from './writeSpatialStructure';

interface BuildingContext {
  readonly data: IfcExportData;
  readonly writer: EntityWriter;
  readonly materials: MaterialWriter;
  readonly shapes: ShapeWriter;
  /** The products that have been written, by key. */
  readonly references: Record<string, Reference>;
  readonly productsByStorey: ReadonlyMap<string, readonly ExportedProduct[]>;
  readonly typesByKey: ReadonlyMap<string | undefined, ExportedType>;
  readonly onProductWritten: () => void;
}

/** Reports progress after each product, because the app stops a worker that sends no messages. */
export function writeBuilding(
  writer: EntityWriter,
  data: IfcExportData,
  onProgress: (progress: number) => void,
): void {
  const { project, contexts } = writeProject(writer, data);
  const materials = new MaterialWriter(writer, contexts.Body, data.materials);
  const shapes = new ShapeWriter(writer, contexts, materials);
  let writtenCount = 0;
  const context: BuildingContext = {
    data,
    writer,
    materials,
    shapes,
    references: {},
    productsByStorey: groupBy(data.products, product => product.storeyKey),
    typesByKey: new Map(data.types.map(type => [type.key, type])),
    onProductWritten: () => onProgress(++writtenCount / data.products.length),
  };
  writeSpatialStructure(writer, data, project).forEach((storey, index) => {
    const grid = index === 0 ? writeGrid(writer, shapes, data.grids, storey.placement) : undefined;
    writeStoreyContent(context, storey, grid);
  });
  writeTypes(context);
  writeRelations(writer, data, context.references);
}

function writeStoreyContent(
  context: BuildingContext,
  storey: WrittenStorey,
  grid?: Reference,
): void {
  const { writer, references, productsByStorey, onProductWritten } = context;
  const spaces: Reference[] = [];
  const elements = grid ? [grid] : [];
  const products = productsByStorey.get(storey.key) ?? [];
  const productKeys = new Set<string | undefined>(products.map(({ key }) => key));
  for (const product of products) {
    references[product.key] = writeProduct(context, product, storey);
    onProductWritten();
    // An opening is in the storey through the element that it voids, and a part through its whole.
    if (!product.voidedKey && !productKeys.has(product.parentKey)) {
      (product.ifcClass === 'IfcSpace' ? spaces : elements).push(references[product.key]);
    }
  }
  writeAggregation(writer, storey.key, storey.reference, spaces);
  if (elements.length > 0) {
    writer.writeRoot(
      'IfcRelContainedInSpatialStructure',
      { key: `${storey.key}/elements` },
      { RelatedElements: elements, RelatingStructure: storey.reference },
    );
  }
}

function createAttributes({ attributes = {} }: ExportedProduct): Attributes {
  return Object.fromEntries(
    Object.entries(attributes)
      .filter(([, value]) => value !== '')
      .map(([name, value]) => [name, createAttributeValue(name, value)]),
  );
}

function createAttributeValue(name: string, value: string | number): object | undefined {
  if (typeof value === 'number') {
    return createReal(value);
  }
  return name === 'Description' ? new IFC4.IfcText(value) : createLabel(value);
}

function writeProduct(
  { data, writer, materials, shapes, typesByKey }: BuildingContext,
  product: ExportedProduct,
  storey: WrittenStorey,
): Reference {
  const { productClass, productAttributes } = resolveClasses(product);
  const body = data.bodies[product.bodyIndex];
  const type = typesByKey.get(product.typeKey);
  const origin = subtract3(product.placement.origin, { x: 0, y: 0, z: storey.elevation });
  const reference = writer.writeRoot(productClass, product, {
    ...createAttributes(product),
    ...productAttributes,
    ObjectPlacement: writePlacement(writer, { ...product.placement, origin }, storey.placement),
    Representation: shapes.writeProductShape(product, body),
  });
  const material = materials.findProductMaterial(product, type, body);
  materials.writeAssociation(product.key, reference, material);
  writeProperties(writer, product, reference);
  return reference;
}

function writeTypes({ data, writer, materials, shapes, references }: BuildingContext): void {
  const productsByType = groupBy(data.products, product => product.typeKey);
  for (const type of data.types) {
    const { typeClass, typeAttributes } = resolveClasses(type);
    if (!typeClass) {
      continue;
    }
    const reference = writer.writeRoot(typeClass, type, {
      ...typeAttributes,
      RepresentationMaps: shapes.listTypeMaps(type.key),
    });
    materials.writeAssociation(type.key, reference, materials.findLayerSet(type));
    writer.writeRoot(
      'IfcRelDefinesByType',
      { key: `${type.key}/occurrences` },
      {
        RelatedObjects: productsByType.get(type.key)?.map(({ key }) => references[key]),
        RelatingType: reference,
      },
    );
  }
}
