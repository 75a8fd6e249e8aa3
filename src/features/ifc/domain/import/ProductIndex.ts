import type { RepresentedCategory } from '#features/model/domain';
import { groupBy } from '#shared/domain/collections';
import type { SourceProduct } from './SourceModel';

const CATEGORIES_BY_CLASS: Partial<Record<string, RepresentedCategory>> = {
  IfcWall: 'wall',
  IfcCurtainWall: 'curtainWall',
  IfcDoor: 'door',
  IfcWindow: 'window',
  IfcOpening: 'opening',
  IfcOpeningElement: 'opening',
  IfcVoidingFeature: 'opening',
  IfcSlab: 'floor',
  'IfcSlab.ROOF': 'roof',
  'IfcCovering.CEILING': 'ceiling',
  'IfcCovering.FLOORING': 'floor',
  'IfcCovering.ROOFING': 'roof',
  IfcRoof: 'roof',
  IfcStair: 'stair',
  IfcStairFlight: 'stair',
  IfcRamp: 'ramp',
  IfcRampFlight: 'ramp',
  IfcRailing: 'railing',
  IfcColumn: 'column',
  IfcBeam: 'beam',
  IfcMember: 'beam',
  IfcFooting: 'footing',
  IfcPile: 'footing',
  IfcReinforcingBar: 'rebar',
  IfcReinforcingMesh: 'rebar',
  IfcSpace: 'room',
  IfcSpatialZone: 'room',
};

/** A member, plate or slab of one of these assemblies takes the assembly's category. */
const ASSEMBLY_CATEGORIES: RepresentedCategory[] = ['curtainWall', 'roof', 'stair', 'ramp'];
const GENERIC_PART_CLASS = /^Ifc(Member|Plate|Slab)/;

/** The products of a file, with their categories and the inverses of their relations. */
export class ProductIndex {
  readonly products: readonly SourceProduct[];
  /** The parts that are missing from `products`, because their parent has taken their shapes. */
  readonly mergedParts: readonly SourceProduct[];
  private readonly productsById: Map<number | undefined, SourceProduct>;
  private readonly productsByHostId: Map<number | undefined, SourceProduct[]>;
  private readonly parentIds: Set<number | undefined>;
  private readonly categoriesById: Record<number, RepresentedCategory> = {};

  constructor(products: readonly SourceProduct[]) {
    this.products = mergeParts(products);
    this.productsById = new Map(this.products.map(product => [product.id, product]));
    this.mergedParts = products.filter(({ id }) => !this.productsById.has(id));
    this.productsByHostId = groupBy(this.products, product => product.hostId);
    this.parentIds = new Set(this.products.map(product => product.parentId));
  }

  getCategory(product: SourceProduct): RepresentedCategory {
    return (this.categoriesById[product.id] ??= this.selectCategory(product));
  }

  private selectCategory(product: SourceProduct): RepresentedCategory {
    const parent = this.findParent(product);
    const isAssemblyPart =
      parent &&
      GENERIC_PART_CLASS.test(product.ifcClass) &&
      ASSEMBLY_CATEGORIES.includes(getClassCategory(parent));
    return getClassCategory(isAssemblyPart ? parent : product);
  }

  /** Omits the products that have no shape. */
  listProducts(...categories: RepresentedCategory[]): SourceProduct[] {
    return this.products.filter(
      product => product.parts.length > 0 && categories.includes(this.getCategory(product)),
    );
  }

  findParent(product: SourceProduct): SourceProduct | undefined {
    return this.productsById.get(product.parentId);
  }

  findHost(product: SourceProduct): SourceProduct | undefined {
    return this.productsById.get(product.hostId);
  }

  /** Returns the openings of an element, or the doors and windows of an opening. */
  listHosted(host: SourceProduct): SourceProduct[] {
    return this.productsByHostId.get(host.id) ?? [];
  }

  /** True if the product's only geometry is that of its children. */
  isAssembly(product: SourceProduct): boolean {
    return !product.hasBody && this.parentIds.has(product.id);
  }
}

/** A wall, door or window is one element even if its shape is in its children, and so is any set of layers. */
function mergeParts(products: readonly SourceProduct[]): SourceProduct[] {
  const childrenByParentId = groupBy(products, product => product.parentId);
  const mergedIds = new Set<number>();
  return products
    .map(product => {
      const isWhole = ['wall', 'door', 'window'].includes(getClassCategory(product));
      const children = (childrenByParentId.get(product.id) ?? []).filter(
        child =>
          child.parts.length > 0 &&
          (child.ifcClass === 'IfcBuildingElementPart' ||
            (isWhole && getClassCategory(child) !== getClassCategory(product))),
      );
      if (product.parts.length > 0 || children.length === 0) {
        return product;
      }
      children.forEach(child => mergedIds.add(child.id));
      return { ...product, hasBody: true, parts: children.flatMap(child => child.parts) };
    })
    .filter(({ id }) => !mergedIds.has(id));
}

function getClassCategory({ ifcClass, predefinedType }: SourceProduct): RepresentedCategory {
  const name = ifcClass.replace(/(Standard|Elemented)Case$/, '');
  return (
    CATEGORIES_BY_CLASS[`${name}.${predefinedType}`] ?? CATEGORIES_BY_CLASS[name] ?? 'component'
  );
}
