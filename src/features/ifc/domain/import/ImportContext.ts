import { ChunkWriter, createElementBase, createMeshElement } from '#features/elements/domain';
import type { PlacedMesh, PropertySet } from '#features/elements/domain';
import { listLevels, listPhases } from '#features/model/domain';
import type {
  ElementBase,
  Id,
  IfcData,
  Level,
  MeshElement,
  Phase,
  RecordEntry,
  RecordReader,
} from '#features/model/domain';
import { findMinimumBy } from '#shared/domain/collections';
import { getLifetime } from './getLifetime';
import { ImportLibrary } from './ImportLibrary';
import { listDoorSwings } from './listDoorSwings';
import { FillingFamilies } from './native/FillingFamilies';
import { ProductIndex } from './ProductIndex';
import { getMark, PARAMETER_SET_PREFIX, readTextParameters } from './productProperties';
import type { SourceModel, SourceProduct } from './SourceModel';

interface ImportTarget {
  /** Present for a new project. */
  readonly levelsByStoreyId?: ReadonlyMap<number | undefined, Level>;
  /** Present for a reference. */
  readonly importId?: Id;
}

/** The records that the elements of one import share. */
export class ImportContext {
  readonly index: ProductIndex;
  readonly library: ImportLibrary;
  readonly fillingFamilies: FillingFamilies;
  readonly levels: readonly Level[];
  private readonly chunks: ChunkWriter;
  private readonly phases: readonly Phase[];

  constructor(
    source: SourceModel,
    readonly records: RecordReader,
    readonly createId: () => Id,
    private readonly target: ImportTarget,
  ) {
    this.index = new ProductIndex(source.products);
    // A reference owns its materials, because they are deleted with it.
    this.library = new ImportLibrary(records, createId, target.importId === undefined);
    this.fillingFamilies = new FillingFamilies(this.library, createId);
    this.chunks = new ChunkWriter(createId);
    this.levels = listLevels(records);
    this.phases = listPhases(records);
  }

  /** A product without a storey belongs to the level below it. */
  getLevel({ storeyId, parts }: SourceProduct): Level {
    const z = findMinimumBy(parts, part => part.matrix[11])?.matrix[11] ?? 0;
    return (
      this.target.levelsByStoreyId?.get(storeyId) ??
      this.levels.filter(level => level.elevation <= z).pop() ??
      this.levels[0]
    );
  }

  createBase(product: SourceProduct, ifcFields?: Partial<IfcData>): ElementBase {
    const { globalId, ifcClass, name, typeName, predefinedType, operationType } = product;
    const propertySets = this.chunks.addPropertySets(
      this.listPropertySets(product).filter(set => !set.name.startsWith(PARAMETER_SET_PREFIX)),
    );
    return {
      ifc: {
        guid: globalId,
        className: ifcClass,
        name,
        typeName,
        propertySets,
        ...(predefinedType && { predefinedType }),
        ...(operationType && { operationType }),
        ...ifcFields,
      },
      ...createElementBase(this.records, this.createId(), this.getLevel(product).id),
      ...getLifetime(product, this.index, this.phases),
      params: readTextParameters(product),
    };
  }

  /** Stores the product's parts, and returns those that have a face. */
  addMeshes(product: SourceProduct): PlacedMesh[] {
    return product.parts.flatMap(({ triangles, matrix, colour, opacity }) => {
      const mesh = this.chunks.addMesh(triangles);
      // The product's material describes only one of several differently styled parts.
      const name = product.parts.every(part => part.colour === colour) ? product.materialName : '';
      return mesh
        ? { mesh, matrix, materialId: this.library.addMaterial({ name, colour, opacity }) }
        : [];
    });
  }

  /** Undefined if the product has no face. */
  createMesh(product: SourceProduct): MeshElement | undefined {
    const meshes = this.addMeshes(product);
    if (meshes.length === 0) {
      return undefined;
    }
    const representedCategory = this.index.getCategory(product);
    const params =
      representedCategory === 'room'
        ? getRoomLabels(product)
        : { ...product.overallSize, mark: getMark(product) };
    const base = this.createBase(product, { typeGuid: product.typeGlobalId });
    const element = createMeshElement({
      base: { ...base, params: { ...base.params, ...params } },
      levelElevation: this.getLevel(product).elevation,
      representedCategory,
      meshes,
      importId: this.target.importId,
    });
    return representedCategory === 'door'
      ? { ...element, swings: listDoorSwings(product, element.point) }
      : element;
  }

  /** Returns the chunks, materials, families and types that have been added so far. */
  listSharedEntries(): RecordEntry[] {
    return [
      ...this.chunks.listChunks().map(record => ({ table: 'chunks' as const, record })),
      ...this.library.materials.map(record => ({ table: 'materials' as const, record })),
      ...this.library.families.map(record => ({ table: 'families' as const, record })),
      ...this.library.types.map(record => ({ table: 'elementTypes' as const, record })),
    ].filter(({ table, record }) => !this.records.findRecord(table, record.id));
  }

  /** An assembly has no element, so its children keep its property sets. */
  private listPropertySets(product: SourceProduct): PropertySet[] {
    const parent = this.index.findParent(product);
    const isInherited = parent && this.index.isAssembly(parent) && !isSpatialContainer(parent);
    const parentSets = isInherited ? parent.propertySets : [];
    return product.propertySets.concat(
      parentSets.filter(set => product.propertySets.every(({ name }) => name !== set.name)),
    );
  }
}

export function getRoomLabels({ name, longName }: SourceProduct): { name: string; number: string } {
  return longName ? { name: longName, number: name } : { name, number: '' };
}

/** True for a site or building that only groups other products. */
export function isSpatialContainer({ ifcClass, hasBody }: SourceProduct): boolean {
  return !hasBody && ['IfcSite', 'IfcBuilding'].includes(ifcClass);
}
