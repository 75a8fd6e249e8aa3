import type { NavigationStep } from '#features/canvas/domain';
import { createContinuousEdit, type Editor } from '#features/editor/application';
import { updateCameraView } from '#features/views/application';
import { moveBoxSide } from '#features/views/domain';
import { subtract2, type Point2 } from '#shared/domain/geometry';
import { getDragOffset, listBoxHandles, pickBoxHandle } from '../domain';
import type { CameraController } from './CameraController';
import type { SceneBuilder } from './SceneBuilder';

/** What a drag with one pointer does, so that a stylus alone can reach every position. */
export const NAVIGATION_MODES = ['orbit', 'pan', 'zoom', 'look'] as const;
export type NavigationMode = (typeof NAVIGATION_MODES)[number];

/** An upward drag of this length magnifies twice. */
const ZOOM_DOUBLING_POINTS = 160;

interface NavigatorOptions {
  readonly mode: NavigationMode;
  readonly hasBoxHandles: boolean;
}

type StepHandler = (step: NavigationStep) => void;

/** Decides at the start of each gesture whether it moves a side of the section box or the camera. */
export class SceneNavigator {
  private options: NavigatorOptions = { mode: 'orbit', hasBoxHandles: false };
  private gesture?: { readonly source: NavigationStep['source']; readonly handleStep: StepHandler };

  constructor(
    private readonly editor: Editor,
    private readonly builder: SceneBuilder,
    private readonly camera: CameraController,
  ) {}

  setOptions(options: NavigatorOptions): void {
    this.options = options;
  }

  applyStep(step: NavigationStep): void {
    const { source } = step;
    if (this.gesture?.source !== source) {
      const start = subtract2(step.focus, step.translation);
      const handleStep =
        source === 'drag'
          ? (this.startBoxDrag(start) ?? this.startNavigation(start, this.options.mode))
          : this.startNavigation(start, 'pan');
      this.gesture = { source, handleStep };
    }
    this.gesture.handleStep(step);
  }

  endGesture(): void {
    this.gesture = undefined;
  }

  private startNavigation(start: Point2, mode: NavigationMode): StepHandler {
    const { camera } = this;
    const touchedPoint = this.builder.pickPoint(camera.getRay(start));
    switch (mode) {
      case 'orbit':
        return ({ translation }) => camera.orbitView(translation, touchedPoint);
      case 'look':
        return ({ translation }) => camera.swivelView(translation);
      case 'pan':
        return step => camera.panAndZoom(step, touchedPoint);
      case 'zoom':
        return ({ translation }) => {
          const scale = 2 ** (-translation.y / ZOOM_DOUBLING_POINTS);
          camera.panAndZoom({ translation: { x: 0, y: 0 }, focus: start, scale }, touchedPoint);
        };
    }
  }

  /** Returns undefined if there is no handle at `start`. */
  private startBoxDrag(start: Point2): StepHandler | undefined {
    const { camera } = this;
    const { id, sectionBox } = this.builder.view;
    if (!sectionBox || !this.options.hasBoxHandles) {
      return undefined;
    }
    const handles = listBoxHandles(sectionBox, camera.getCamera(), camera.getSize());
    const handle = pickBoxHandle(handles, start);
    if (!handle) {
      return undefined;
    }
    camera.stopAutomaticFraming();
    const runEdit = createContinuousEdit(this.editor);
    return ({ focus }) => {
      const offset = getDragOffset(handle, subtract2(focus, start));
      runEdit(updateCameraView(id, { sectionBox: moveBoxSide(sectionBox, handle.side, offset) }));
    };
  }
}
