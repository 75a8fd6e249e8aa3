import { unwrapResult, type Editor } from '#features/editor/application';
import {
  createRoom,
  createSlab,
  createSlabInEnclosure,
  createWall,
  insertHostedElement,
} from '#features/elements/application';
import type { Command, Door, Id, Wall } from '#features/model/domain';
import type { PathVertex, Point2 } from '#shared/domain/geometry';

export type Coordinates = readonly [x: number, y: number];

type FillingFields = Partial<Pick<Door, 'sillHeight' | 'isHandFlipped' | 'isFacingFlipped'>>;

export function createPoint([x, y]: Coordinates): Point2 {
  return { x, y };
}

/** Adds elements to one level with the app's own commands. Types are given by name. */
export class StoreyBuilder {
  constructor(
    private readonly editor: Editor,
    readonly levelId: Id,
  ) {}

  addWall(typeName: string, start: Coordinates, end: Coordinates, fields: Partial<Wall> = {}): Id {
    const baseLine: Wall['baseLine'] = [createPoint(start), createPoint(end)];
    return this.runCommand(
      createWall({ levelId: this.levelId, typeId: this.getTypeId(typeName), baseLine, ...fields }),
    );
  }

  addDoor(typeName: string, hostWallId: Id, offsetAlong: number, fields: FillingFields = {}): Id {
    return this.runCommand(
      insertHostedElement({
        category: 'door',
        typeId: this.getTypeId(typeName),
        hostWallId,
        offsetAlong,
        ...fields,
      }),
    );
  }

  addWindows(
    typeName: string,
    hostWallId: Id,
    offsets: number[],
    fields: FillingFields = {},
  ): Id[] {
    const typeId = this.getTypeId(typeName);
    return offsets.map(offsetAlong =>
      this.runCommand(
        insertHostedElement({ category: 'window', typeId, hostWallId, offsetAlong, ...fields }),
      ),
    );
  }

  addFloor(typeName: string, boundary: PathVertex[][]): Id {
    return this.runCommand(
      createSlab({
        category: 'floor',
        levelId: this.levelId,
        typeId: this.getTypeId(typeName),
        boundary,
      }),
    );
  }

  addRoom(name: string, coordinates: Coordinates, ceilingTypeName?: string): Id {
    const fields = { levelId: this.levelId, point: createPoint(coordinates) };
    if (ceilingTypeName) {
      this.runCommand(
        createSlabInEnclosure({
          category: 'ceiling',
          typeId: this.getTypeId(ceilingTypeName),
          ...fields,
        }),
      );
    }
    return this.runCommand(createRoom({ name, ...fields }));
  }

  runCommand<Result>(command: Command<Result>): Result {
    return unwrapResult(this.editor.runTransaction(command));
  }

  getTypeId(typeName: string): Id {
    const type = this.editor.model
      .listRecords('elementTypes')
      .find(({ name }) => name === typeName);
    if (!type) {
      throw new Error(`the project has no element type named "${typeName}"`);
    }
    return type.id;
  }
}
