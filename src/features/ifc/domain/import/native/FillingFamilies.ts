import {
  calculatePlacedBounds,
  createFamilyType,
  createMeshInstance,
  resizeImportedPart,
} from '#features/elements/domain';
import type { ImportedFillingFamily, PlacedMesh } from '#features/elements/domain';
import type { Id } from '#features/model/domain';
import { findMaximumBy } from '#shared/domain/collections';
import { WORLD_FRAME, type Ring } from '#shared/domain/geometry';
import { createUniqueName } from '#shared/domain/naming';
import type { ImportLibrary } from '../ImportLibrary';
import { isSameShape } from './isSameShape';
import { buildPartSolid } from './sourceShape';

/** A door or window of the file, in the coordinates of its opening. */
interface SourceFilling {
  readonly category: 'door' | 'window';
  readonly name: string;
  readonly typeGlobalId: string | undefined;
  readonly builderName: string | null;
  readonly size: Record<'width' | 'height' | 'wallThickness', number>;
  readonly sillHeight: number;
  readonly meshes: readonly PlacedMesh[];
  /** Of the opening, in the unit square. Absent for a rectangle. */
  readonly shape?: Ring;
}

interface FamilyEntry {
  readonly source: SourceFilling;
  readonly family: ImportedFillingFamily;
  readonly typeId: Id;
}

/** Makes one imported family and type for each distinct shape of door or window. */
export class FillingFamilies {
  private readonly entriesByKey: Record<string, FamilyEntry[]> = {};

  constructor(
    private readonly library: ImportLibrary,
    private readonly createId: () => Id,
  ) {}

  addType(filling: SourceFilling): Id {
    const { category, name, builderName, size, meshes, shape } = filling;
    const materialIds = meshes.map(mesh => mesh.materialId).sort();
    const key = JSON.stringify([
      category,
      name,
      builderName,
      size.width,
      size.height,
      materialIds,
      shape?.length,
    ]);
    const entries = (this.entriesByKey[key] ??= []);
    let entry =
      entries.find(({ source }) => hasSameInstances(source, filling)) ??
      entries.find(candidate => hasShapeOf(candidate, filling));
    if (!entry) {
      entry = this.addFamily(filling);
      entries.push(entry);
    }
    return entry.typeId;
  }

  private addFamily(source: SourceFilling): FamilyEntry {
    const { category, name, builderName, size, sillHeight, meshes, shape } = source;
    const lengths = {
      width: size.width,
      height: size.height,
      ...(category === 'window' && { sillHeight }),
    };
    const materialIdsBySlot = this.assignSlots(meshes);
    const family: ImportedFillingFamily = {
      id: this.createId(),
      name: createUniqueName(name, this.library.families),
      category,
      parameters: Object.entries(lengths).map(([key, length]) => ({
        name: key,
        kind: 'length',
        default: length,
      })),
      geometrySource: 'ifc',
      builderName,
      ifcBlob: null,
      instances: meshes.map(mesh => ({
        ...createMeshInstance(mesh, WORLD_FRAME.origin),
        slot: Object.keys(materialIdsBySlot).find(
          slot => materialIdsBySlot[slot] === mesh.materialId,
        ),
      })),
      hostFit: {
        wallThickness: size.wallThickness,
        bounds: calculatePlacedBounds(meshes),
        ...(shape && { shape: [...shape] }),
      },
    };
    this.library.families.push(family);
    const type = createFamilyType({ id: 'draft', name, family, materialIdsBySlot });
    return { source, family, typeId: this.library.addType(type, source.typeGlobalId) };
  }

  /** The frame is the opaque part with the largest elevation, and the glass the translucent one. */
  private assignSlots(meshes: readonly PlacedMesh[]): Record<string, Id> {
    const isOpaque = ({ materialId }: PlacedMesh): boolean =>
      this.library.materials.some(({ id, opacity }) => id === materialId && opacity === 1);
    const frame = findMaximumBy(meshes.filter(isOpaque), getElevationArea);
    const glass = findMaximumBy(
      meshes.filter(mesh => !isOpaque(mesh)),
      getElevationArea,
    );
    return { ...(frame && { frame: frame.materialId }), ...(glass && { glass: glass.materialId }) };
  }
}

function getElevationArea(mesh: PlacedMesh): number {
  const { minX, minY, maxX, maxY } = calculatePlacedBounds([mesh]);
  return (maxX - minX) * (maxY - minY);
}

/** These move no point within 10 m of the origin by more than 0.5 mm. */
const MATRIX_TOLERANCES = { axis: 1e-5, origin: 0.1 };

/** A fast test that suffices for the occurrences of one mapped shape. */
function hasSameInstances(a: SourceFilling, b: SourceFilling): boolean {
  return (
    a.size.wallThickness === b.size.wallThickness &&
    a.meshes.every(({ mesh, materialId, matrix }, meshIndex) => {
      const other = b.meshes[meshIndex];
      const isClose = (value: number, index: number): boolean =>
        Math.abs(value - other.matrix[index]) <= MATRIX_TOLERANCES[index < 9 ? 'axis' : 'origin'];
      return mesh === other.mesh && materialId === other.materialId && matrix.every(isClose);
    })
  );
}

/** True if the family, fitted to the wall of `filling`, has each of its parts. */
function hasShapeOf({ source, family }: FamilyEntry, { meshes, size }: SourceFilling): boolean {
  const parts = source.meshes.map(mesh => ({
    materialId: mesh.materialId,
    solid: resizeImportedPart(family, buildPartSolid(mesh), size),
  }));
  return meshes.every(mesh => {
    const solid = buildPartSolid(mesh);
    return parts.some(
      part => part.materialId === mesh.materialId && isSameShape([part.solid], [solid]),
    );
  });
}
