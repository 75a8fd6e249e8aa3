import type { ChunkWriter } from '#features/elements/domain';
import type { IfcData, IfcEntity, IfcProduct } from '#features/model/domain';
import { roundLength } from '#shared/domain/geometry';
import type { ProductIndex } from './ProductIndex';
import { hasSourceTag, listSourceSets } from './productProperties';
import type { SourceProduct } from './SourceModel';

/** These aggregate products as places. IFC4X3 adds the facilities and their parts. */
const SPATIAL_CLASS_PATTERN =
  /^Ifc(Site|Building|Space|SpatialZone|(Facility|Bridge|Road|Railway|Marine(Facility)?)(Part(Common)?)?)$/;

/** In IFC2X3, only the type of such a product says what it is. */
const GENERIC_CLASS_PATTERN =
  /^Ifc(Flow(Controller|Fitting|Segment|Terminal|\w+Device)|Distribution(Control|Flow)Element|EnergyConversionDevice)$/;
const TYPES_WITHOUT_IFC4_CLASS = ['IfcElectricHeaterType', 'IfcGasTerminalType'];

/** Returns what an element keeps of `product`, including the related products that get no element. */
export function createIfcData(
  product: SourceProduct,
  index: ProductIndex,
  chunks: ChunkWriter,
): IfcData {
  const data: IfcData = describeProduct(product, index, chunks);
  const assemblies = listAssemblies(product, index);
  if (assemblies.length > 0) {
    data.assemblies = assemblies.map(assembly => describeProduct(assembly, index, chunks));
  }
  const host = index.findHost(product);
  if (host && index.getCategory(host) === 'opening') {
    data.openingGuid = host.globalId;
  }
  return data;
}

/** For a mesh. An editable element has its layers in its type. */
export function describeLayerSet({ layers }: SourceProduct): Pick<IfcData, 'layers'> {
  return layers.length > 0
    ? {
        layers: layers.map(({ materialName, thickness }) => ({
          materialName,
          thickness: roundLength(thickness),
        })),
      }
    : {};
}

function findParentElement(product: SourceProduct, index: ProductIndex): SourceProduct | undefined {
  const parent = index.findParent(product);
  return parent && !SPATIAL_CLASS_PATTERN.test(parent.ifcClass) ? parent : undefined;
}

/** A damaged file can aggregate in a cycle. */
function listAssemblies(product: SourceProduct, index: ProductIndex): SourceProduct[] {
  const assemblies: SourceProduct[] = [];
  let parent = findParentElement(product, index);
  while (parent && index.isAssembly(parent) && !assemblies.includes(parent)) {
    assemblies.push(parent);
    parent = findParentElement(parent, index);
  }
  return assemblies;
}

function describeProduct(
  product: SourceProduct,
  index: ProductIndex,
  chunks: ChunkWriter,
): IfcProduct {
  const data: IfcProduct = describeEntity(product, chunks);
  const parent = findParentElement(product, index);
  if (parent) {
    data.parentGuid = parent.globalId;
  }
  const openings = index.getCategory(product) === 'opening' ? [] : index.listHosted(product);
  if (openings.length > 0) {
    data.openings = openings.map(opening => describeEntity(opening, chunks));
  }
  return data;
}

function findSpecificClass({ ifcClass, typeClass }: SourceProduct): string | undefined {
  const hasSpecificType =
    typeClass?.endsWith('Type') &&
    GENERIC_CLASS_PATTERN.test(ifcClass) &&
    !TYPES_WITHOUT_IFC4_CLASS.includes(typeClass);
  return hasSpecificType ? typeClass?.replace(/Type$/, '') : undefined;
}

function describeEntity(product: SourceProduct, chunks: ChunkWriter): IfcEntity {
  const { description, objectType, tag, predefinedType, operationType } = product;
  const specificClassName = findSpecificClass(product);
  return {
    guid: product.globalId,
    className: product.ifcClass,
    ...(specificClassName && { specificClassName }),
    name: product.name,
    typeName: product.typeName,
    ...(product.typeGlobalId && { typeGuid: product.typeGlobalId }),
    ...(description && { description }),
    ...(objectType && { objectType }),
    ...(tag && hasSourceTag(product) && { tag }),
    ...(predefinedType && { predefinedType }),
    ...(operationType && { operationType }),
    propertySets: chunks.addPropertySets(listSourceSets(product)),
  };
}
