const NO_MODIFIERS = { hasCommandModifier: false, hasShiftModifier: false, hasAltModifier: false };

export class FakeHardwareInput {
  private readonly keyListeners = new Set();
  private readonly mouseListeners = new Set();
  private readonly backListeners = new Set();

  subscribeToKeys(listener) {
    this.keyListeners.add(listener);
    return () => {
      this.keyListeners.delete(listener);
    };
  }

  subscribeToMouse(listener) {
    this.mouseListeners.add(listener);
    return () => {
      this.mouseListeners.delete(listener);
    };
  }

  subscribeToBackButton(listener) {
    this.backListeners.add(listener);
    return () => {
      this.backListeners.delete(listener);
    };
  }

  /** Returns true if a listener consumed the press. */
  pressBackButton() {
    return [...this.backListeners].some(listener => listener());
  }

  pressKey(key, modifiers = {}) {
    for (const phase of ['down', 'up']) {
      [...this.keyListeners].forEach(listener =>
        listener({ phase, key, ...NO_MODIFIERS, ...modifiers }),
      );
    }
  }

  emitMouseInput(input) {
    [...this.mouseListeners].forEach(listener => listener(input));
  }
}
