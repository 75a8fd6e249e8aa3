const NO_MODIFIERS = { hasCommandModifier: false, hasShiftModifier: false, hasAltModifier: false };

export class FakeHardwareInput {
  private readonly keyListeners = new Set();
  private readonly backListeners = new Set();

  subscribeToKeys(listener) {
    this.keyListeners.add(listener);
    return () => {
      this.keyListeners.delete(listener);
    };
  }

  subscribeToMouse() {
    return () => {};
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
}
