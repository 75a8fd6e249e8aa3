import isEqual from 'fast-deep-equal';
import type { Size } from '#features/canvas/domain';
import type { Camera, CameraView } from '#features/model/domain';
import type { SceneCamera } from '#shared/application/ports';
import type { Point2, Point3, Vector2 } from '#shared/domain/geometry';
import {
  convertToSceneCamera,
  fitCamera,
  focusCamera,
  getCameraRay,
  orbitCamera,
  panCamera,
  swivelCamera,
  orientCamera,
  zoomCamera,
} from '../domain';
import type { Ray, StandardDirection } from '../domain';
import type { SceneSummary } from './SceneBuilder';

/** Applies until the first layout. */
const INITIAL_SIZE: Size = { width: 400, height: 300 };

/** The camera on screen. In a 3D view it keeps the model in frame until the user navigates. */
export class CameraController {
  private size = INITIAL_SIZE;
  private summary?: SceneSummary;
  private isFramingAutomatic: boolean;
  private camera: Camera;

  constructor(
    private view: CameraView,
    private readonly onChange: (camera: SceneCamera) => void,
  ) {
    this.camera = view.camera;
    this.isFramingAutomatic = view.isFramingAutomatic;
  }

  getCamera(): Camera {
    return this.camera;
  }

  getSize(): Size {
    return this.size;
  }

  /** Returns the fields with which the view's record describes the picture on screen. */
  getViewFields(): Pick<CameraView, 'camera' | 'aspectRatio' | 'isFramingAutomatic'> {
    const { camera, size, isFramingAutomatic } = this;
    return { camera, aspectRatio: size.width / size.height, isFramingAutomatic };
  }

  getRay(position: Point2): Ray {
    return getCameraRay(this.camera, this.size, position);
  }

  /** Takes the camera of another view, or the stored camera of this view if that has changed. */
  setView(view: CameraView): void {
    const { id, camera, isFramingAutomatic } = this.view;
    this.view = view;
    if (
      view.id !== id ||
      view.isFramingAutomatic !== isFramingAutomatic ||
      !isEqual(view.camera, camera)
    ) {
      this.camera = view.camera;
      this.isFramingAutomatic = view.isFramingAutomatic;
      this.publishCamera();
    }
  }

  setSize(size: Size): void {
    if (size.width > 0 && size.height > 0) {
      this.size = size;
      this.publishCamera();
    }
  }

  setSummary(summary: SceneSummary): void {
    if (!isEqual(summary, this.summary)) {
      this.summary = summary;
      this.publishCamera();
    }
  }

  /** The default `pivot` is the camera's target. */
  orbitView(translation: Vector2, pivot?: Point3): void {
    this.navigateTo(orbitCamera(this.camera, translation, pivot));
  }

  swivelView(translation: Vector2): void {
    this.navigateTo(swivelCamera(this.camera, this.size, translation));
  }

  /** `anchor` is the touched point of the model, which then stays under the pointers. */
  panAndZoom(step: { translation: Vector2; focus: Point2; scale: number }, anchor?: Point3): void {
    const focusedCamera = anchor ? focusCamera(this.camera, anchor) : this.camera;
    const pannedCamera = panCamera(focusedCamera, this.size, step.translation);
    this.navigateTo(zoomCamera(pannedCamera, this.size, step));
  }

  stopAutomaticFraming(): void {
    this.isFramingAutomatic = false;
  }

  /** A 3D view then keeps the model in frame. A saved camera stays where this leaves it. */
  zoomToFit(direction?: StandardDirection): void {
    this.camera = direction ? orientCamera(this.camera, direction) : this.camera;
    this.isFramingAutomatic = true;
    this.publishCamera();
    this.isFramingAutomatic = this.view.kind === 'threeD';
  }

  private navigateTo(camera: Camera): void {
    // A drag over an empty scene must not leave the first wall out of frame.
    if (this.summary?.ground) {
      this.camera = camera;
      this.isFramingAutomatic = false;
      this.publishCamera();
    }
  }

  private publishCamera(): void {
    if (!this.summary?.ground) {
      return;
    }
    const { boxes, ground, origin } = this.summary;
    if (this.isFramingAutomatic) {
      this.camera = fitCamera(this.camera, this.size, boxes);
    }
    this.onChange(convertToSceneCamera(this.camera, { size: this.size, ground, origin }));
  }
}
