import { ChunkWriter, createElementBase, createMeshElement } from '#features/elements/domain';
import type { PlacedMesh } from '#features/elements/domain';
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
import { createIfcData, describeLayerSet } from './createIfcData';
import { getLifetime } from './getLifetime';
import { ImportLibrary } from './ImportLibrary';
import { listDoorSwings } from './listDoorSwings';
import { FillingFamilies } from './native/FillingFamilies';
import { ProductIndex } from './ProductIndex';
import { getMark, readTextParameters } from './productProperties';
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
    return {
      ifc: { ...createIfcData(product, this.index, this.chunks), ...ifcFields },
      ...createElementBase(this.records, this.createId(), this.getLevel(product).id),
      ...getLifetime(product, this.index, this.phases),
      params: readTextParameters(product),
    };
  }

  /** Stores the product's parts. */
  addMeshes({ parts, materialName }: SourceProduct): PlacedMesh[] {
    // The product's material describes only one of several differently styled parts.
    const name = parts.every(({ colour }) => colour === parts[0].colour) ? materialName : '';
    return parts.map(({ mesh, matrix, colour, opacity }) => ({
      mesh: this.chunks.addMesh(mesh),
      matrix,
      materialId: this.library.addMaterial({ name, colour, opacity }),
    }));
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
    const base = this.createBase(product, describeLayerSet(product));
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
}

export function getRoomLabels({ name, longName }: SourceProduct): { name: string; number: string } {
  return longName ? { name: longName, number: name } : { name, number: '' };
}

/** True for a site or building that only groups other products. */
export function isSpatialContainer({ ifcClass, hasBody }: SourceProduct): boolean {
  return !hasBody && ['IfcSite', 'IfcBuilding'].includes(ifcClass);
}
