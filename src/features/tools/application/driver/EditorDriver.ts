import type { PointerInput, PointerKind } from '#features/canvas/domain';
import { createViewDrawing, type ViewDrawing } from '#features/drawing/application';
import {
  deleteRecords,
  setElementType,
  unwrapResult,
  type Editor,
} from '#features/editor/application';
import type { Id } from '#features/model/domain';
import type { KeyInput } from '#shared/application/ports';
import type { TextContext } from '#shared/domain/display-list';
import type { RuleError } from '#shared/domain/errors';
import type { UnitFormat } from '#shared/domain/units';
import { createToolError } from '../../domain';
import { createToolSession } from '../session/createToolSession';
import type { ToolSession } from '../session/ToolSession';
import type { WorkspaceRequest } from '../ToolHost';
import type { Coordinates, DriverStep } from './driverSteps';

interface EditorDriverOptions {
  readonly editor: Editor;
  readonly text: TextContext;
  readonly format: UnitFormat;
  /** The view that is open at first. */
  readonly viewId: Id;
  /** The default is 1. */
  readonly mmPerPoint?: number;
  /** The default is the stylus. */
  readonly pointerKind?: PointerKind;
}

/** Runs the real tools without a screen. Input that is refused throws its `RuleError`. */
export class EditorDriver {
  readonly session: ToolSession;
  /** Everything that the tools have asked of the workspace. */
  readonly requests: WorkspaceRequest[] = [];
  private readonly options: Required<EditorDriverOptions>;
  private readonly refusals: RuleError[] = [];
  private drawing?: ViewDrawing;

  constructor({ mmPerPoint = 1, pointerKind = 'stylus', ...options }: EditorDriverOptions) {
    const { editor, text, format, viewId } = options;
    this.options = { ...options, mmPerPoint, pointerKind };
    this.session = createToolSession({
      editor,
      environment: {
        mmPerPoint,
        text,
        format,
        settings: { snapping: true, disabledSnapKinds: [] },
      },
      onRefusal: error => this.refusals.push(error),
      onError: error => {
        throw error;
      },
      onRequest: request => this.requests.push(request),
    });
    this.openView(viewId);
  }

  runStep(step: DriverStep): void {
    if ('keySequence' in step) {
      this.typeKeys(step.keySequence);
    } else if ('key' in step) {
      this.pressKey(step.key);
    } else if ('elementType' in step) {
      this.chooseType(this.findIdByName('elementTypes', step.elementType));
    } else if ('view' in step) {
      this.openView(this.findIdByName('views', step.view));
    } else if ('hover' in step) {
      this.sendPointer('hover', step.hover);
    } else if ('tap' in step) {
      this.tapPoints(step.tap);
    } else {
      this.dragThrough(step.drag);
    }
  }

  typeKeys(characters: string): void {
    Array.from(characters).forEach(character => this.pressKey(character));
  }

  pressKey(key: string, modifiers: Partial<KeyInput> = {}): void {
    const noModifiers = {
      hasCommandModifier: false,
      hasShiftModifier: false,
      hasAltModifier: false,
    };
    this.sendInput(() =>
      this.session.handleKey({ phase: 'down', key, ...noModifiers, ...modifiers }),
    );
  }

  tapPoints(...points: Coordinates[]): void {
    points.forEach(point => this.dragThrough([point]));
  }

  dragThrough(points: readonly Coordinates[]): void {
    points.forEach((point, index) => this.sendPointer(index === 0 ? 'down' : 'move', point));
    this.sendPointer('up', points[points.length - 1]);
  }

  sendPointer(phase: PointerInput['phase'], [x, y]: Coordinates): void {
    const { pointerKind: kind, mmPerPoint } = this.options;
    this.sendInput(() => this.session.handlePointer({ phase, kind, point: { x, y }, mmPerPoint }));
  }

  openView(viewId: Id): void {
    const { editor, text } = this.options;
    this.drawing?.dispose();
    this.drawing = createViewDrawing({ model: editor.model, viewId, text });
    this.session.setView(this.drawing.context);
  }

  /** Like the type picker, it changes the selected elements if there are any. */
  private chooseType(typeId: Id): void {
    const { editor } = this.options;
    const { selectedIds } = editor.store.getState();
    if (selectedIds.length > 0) {
      unwrapResult(editor.runTransaction(setElementType(selectedIds, typeId)));
    } else {
      this.session.setDraftType(typeId);
    }
  }

  private sendInput(sendEvent: () => void): void {
    const requestCount = this.requests.length;
    const previousEntry = this.session.store.getState().entry;
    sendEvent();
    this.requests.slice(requestCount).forEach(request => this.performRequest(request));
    const { entry } = this.session.store.getState();
    const refusal = this.refusals.pop() ?? (entry !== previousEntry && entry?.refusal);
    if (refusal) {
      throw refusal;
    }
  }

  /** Answers a question as a user who agrees. */
  private performRequest(request: WorkspaceRequest): void {
    if (request.type === 'confirmDelete') {
      unwrapResult(this.options.editor.runTransaction(deleteRecords(request.ids)));
    } else if (request.type === 'openView') {
      this.openView(request.viewId);
    }
  }

  private findIdByName(table: 'elementTypes' | 'views', name: string): Id {
    const record = this.options.editor.model
      .listRecords(table)
      .find(candidate => candidate.name === name);
    if (!record) {
      throw createToolError('nameNotFound', `table "${table}" has no record named "${name}"`, {
        name,
      });
    }
    return record.id;
  }
}
