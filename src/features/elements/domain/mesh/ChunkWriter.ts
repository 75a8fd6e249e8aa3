import { MAXIMUM_CHUNK_LENGTH } from '#features/model/domain';
import type { Id, IfcData, RecordOf } from '#features/model/domain';
import type { MeshSolid } from '#shared/domain/geometry';
import { encodeMesh } from './meshText';
import { encodePropertySet, type PropertySet } from './propertySets';

export interface StoredMesh extends MeshSolid {
  readonly chunkIds: Id[];
}

interface PropertyChunk {
  readonly id: Id;
  readonly lines: string[];
  length: number;
}

interface LineLocation {
  readonly chunkId: Id;
  readonly lineIndex: number;
}

/** Collects the chunk records of one import. Equal meshes and property sets are stored once. */
export class ChunkWriter {
  private readonly meshChunks: RecordOf<'chunks'>[] = [];
  private readonly meshesByText = new Map<string, StoredMesh>();
  private readonly meshesBySource = new Map<MeshSolid, StoredMesh>();
  private readonly propertyChunks: PropertyChunk[] = [];
  private readonly locationsByLine = new Map<string, LineLocation>();
  private readonly locationsBySet = new Map<PropertySet, LineLocation[]>();

  constructor(private readonly createId: () => Id) {}

  addMesh(mesh: MeshSolid): StoredMesh {
    const storedMesh = this.meshesBySource.get(mesh) ?? this.addSolid(mesh);
    this.meshesBySource.set(mesh, storedMesh);
    return storedMesh;
  }

  addPropertySets(sets: readonly PropertySet[]): IfcData['propertySets'] {
    const references: IfcData['propertySets'] = [];
    function addReference({ chunkId, lineIndex }: LineLocation): void {
      const reference = references.find(candidate => candidate.chunkId === chunkId);
      if (reference) {
        reference.lineIndices.push(lineIndex);
      } else {
        references.push({ chunkId, lineIndices: [lineIndex] });
      }
    }
    sets.forEach(set => this.addPropertySet(set).forEach(addReference));
    return references;
  }

  listChunks(): RecordOf<'chunks'>[] {
    return this.meshChunks.concat(
      this.propertyChunks.map(({ id, lines }) => ({ id, data: lines.join('\n') })),
    );
  }

  private addSolid(mesh: MeshSolid): StoredMesh {
    const text = encodeMesh(mesh);
    const storedMesh = this.meshesByText.get(text) ?? { ...mesh, chunkIds: this.addMeshText(text) };
    this.meshesByText.set(text, storedMesh);
    return storedMesh;
  }

  private addPropertySet(set: PropertySet): LineLocation[] {
    const locations =
      this.locationsBySet.get(set) ??
      encodePropertySet(set).map(
        line => this.locationsByLine.get(line) ?? this.addPropertyLine(line),
      );
    this.locationsBySet.set(set, locations);
    return locations;
  }

  private addMeshText(text: string): Id[] {
    const chunkIds: Id[] = [];
    for (let offset = 0; offset < text.length; offset += MAXIMUM_CHUNK_LENGTH) {
      const id = this.createId();
      this.meshChunks.push({ id, data: text.slice(offset, offset + MAXIMUM_CHUNK_LENGTH) });
      chunkIds.push(id);
    }
    return chunkIds;
  }

  private addPropertyLine(line: string): LineLocation {
    let chunk: PropertyChunk | undefined = this.propertyChunks[this.propertyChunks.length - 1];
    if (!chunk || chunk.length + line.length > MAXIMUM_CHUNK_LENGTH) {
      chunk = { id: this.createId(), lines: [], length: 0 };
      this.propertyChunks.push(chunk);
    }
    chunk.length += line.length + 1;
    const location = { chunkId: chunk.id, lineIndex: chunk.lines.push(line) - 1 };
    this.locationsByLine.set(line, location);
    return location;
  }
}
