import isEqual from 'fast-deep-equal';
import { createContinuousEdit } from '#features/editor/application';
import type { ContinuousEdit, Editor } from '#features/editor/application';
import type { Id } from '#features/model/domain';
import { updateCameraView } from '#features/views/application';
import type { CameraController } from './CameraController';

/** Each wheel event is a gesture of its own, so the camera is stored once they have stopped. */
const STORE_DELAY_MS = 250;

/**
 * Writes the camera on screen to its view, for exports and for the next time the view is opened.
 * Navigating a 3D view is no undo step. Moving a saved camera is one, however many gestures it takes.
 */
export class CameraRecorder {
  private readonly moveSavedCamera: ContinuousEdit;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly editor: Editor,
    private readonly camera: CameraController,
    private readonly getViewId: () => Id,
  ) {
    this.moveSavedCamera = createContinuousEdit(editor);
  }

  scheduleStore(): void {
    this.cancelStore();
    this.timer = setTimeout(() => this.storeCamera(), STORE_DELAY_MS);
  }

  completeScheduledStore(): void {
    if (this.timer !== undefined) {
      this.storeCamera();
    }
  }

  cancelStore(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }

  storeCamera(): void {
    this.cancelStore();
    const view = this.editor.model.findRecord('views', this.getViewId());
    if (!view) {
      return;
    }
    const fields = this.camera.getViewFields();
    const command = updateCameraView(view.id, fields);
    if (view.kind === 'camera' && !isEqual(view.camera, fields.camera)) {
      this.moveSavedCamera(command);
    } else {
      this.editor.runTransaction(command, { isUndoable: false });
    }
  }
}
