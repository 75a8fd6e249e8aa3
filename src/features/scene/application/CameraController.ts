import isEqual from 'fast-deep-equal';
import type { Size } from '#features/canvas/domain';
import type { Camera, CameraView } from '#features/model/domain';
import type { SceneCamera } from '#shared/application/ports';
import type { Point2, Vector2 } from '#shared/domain/geometry';
import {
  convertToSceneCamera,
  fitCamera,
  getCameraRay,
  orbitCamera,
  panCamera,
  zoomCamera,
} from '../domain';
import type { Ray } from '../domain';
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
    this.isFramingAutomatic = view.kind === 'threeD';
  }

  getCamera(): Camera {
    return this.camera;
  }

  getRay(position: Point2): Ray {
    return getCameraRay(this.camera, this.size, position);
  }

  /** Takes the camera of another view, or the stored camera of this view if that has changed. */
  setView(view: CameraView): void {
    const isOtherView = view.id !== this.view.id;
    if (isOtherView) {
      this.isFramingAutomatic = view.kind === 'threeD';
    }
    if (isOtherView || !isEqual(view.camera, this.view.camera)) {
      this.camera = view.camera;
      this.publishCamera();
    }
    this.view = view;
  }

  setSize(size: Size): void {
    if (size.width > 0 && size.height > 0) {
      this.size = size;
      this.publishCamera();
    }
  }

  setSummary(summary: SceneSummary): void {
    this.summary = summary;
    this.publishCamera();
  }

  orbit(translation: Vector2): void {
    this.navigateTo(orbitCamera(this.camera, translation));
  }

  panAndZoom(step: { translation: Vector2; focus: Point2; scale: number }): void {
    const pannedCamera = panCamera(this.camera, this.size, step.translation);
    this.navigateTo(zoomCamera(pannedCamera, this.size, step));
  }

  zoomToFit(): void {
    this.isFramingAutomatic = true;
    this.publishCamera();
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
