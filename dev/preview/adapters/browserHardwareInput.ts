import type { HardwareInput, KeyInput } from '#shared/application/ports';
import type { Point2 } from '#shared/domain/geometry';

const MIDDLE_BUTTON_MASK = 4;

/** With Ctrl or Cmd, these keys would select the page's text or open the browser's save dialog. */
const OVERRIDDEN_COMMAND_KEYS = ['a', 's'];

function isInTextField({ target }: Event): boolean {
  return target instanceof Element && target.matches('textarea, input:not([type=checkbox])');
}

function createKeyInput(phase: KeyInput['phase'], event: KeyboardEvent): KeyInput {
  return {
    phase,
    key: event.key,
    hasCommandModifier: event.ctrlKey || event.metaKey,
    hasShiftModifier: event.shiftKey,
    hasAltModifier: event.altKey,
  };
}

function getPosition(event: MouseEvent): Point2 {
  return { x: event.clientX, y: event.clientY };
}

export const browserHardwareInput: HardwareInput = {
  subscribeToBackButton: () => () => undefined,

  subscribeToKeys: listener => {
    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };

    function handleKeyDown(event: KeyboardEvent): void {
      if (isInTextField(event)) {
        return;
      }
      const input = createKeyInput('down', event);
      if (input.hasCommandModifier && OVERRIDDEN_COMMAND_KEYS.includes(input.key)) {
        event.preventDefault();
      }
      listener(input);
    }

    window.addEventListener('keydown', handleKeyDown, options);
    window.addEventListener('keyup', event => listener(createKeyInput('up', event)), options);
    return () => controller.abort();
  },

  subscribeToMouse: listener => {
    const controller = new AbortController();
    const options = { capture: true, passive: false, signal: controller.signal };

    function handleWheel(event: WheelEvent): void {
      // A trackpad pinch arrives as a wheel event with Ctrl, and would zoom the page.
      if (event.ctrlKey) {
        event.preventDefault();
      }
      listener({ type: 'wheel', position: getPosition(event), deltaY: event.deltaY });
    }

    function handleMouseMove(event: MouseEvent): void {
      if (event.buttons === MIDDLE_BUTTON_MASK) {
        const translation = { x: event.movementX, y: event.movementY };
        listener({ type: 'middleDrag', position: getPosition(event), translation });
      }
    }

    function handleContextMenu(event: PointerEvent): void {
      if (isInTextField(event)) {
        return;
      }
      event.preventDefault();
      if (event.pointerType === 'mouse') {
        listener({ type: 'secondaryClick', position: getPosition(event) });
      }
    }

    window.addEventListener('wheel', handleWheel, options);
    window.addEventListener('mousemove', handleMouseMove, options);
    window.addEventListener('contextmenu', handleContextMenu, options);
    return () => controller.abort();
  },
};
