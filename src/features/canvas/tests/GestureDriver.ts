import {
  IDLE_GESTURE_STATE,
  movePointers,
  pressPointer,
  releasePointer,
} from '#features/canvas/domain';

/** Runs pointer events through the gesture transitions, and collects their effects. */
export class GestureDriver {
  effects = [];
  timeMs = 0;
  private state = IDLE_GESTURE_STATE;
  private nextId = 0;

  constructor(private readonly options = { isStylusOnly: false }) {}

  pressPointer(kind, startX = 0, startY = 0) {
    let touch = { id: this.nextId++, x: startX, y: startY };
    const canDraw = kind !== 'finger' || !this.options.isStylusOnly;
    this.applyTransition(pressPointer(this.state, { touch, kind, canDraw }, this.timeMs));
    return {
      moveTo: (x, y) => {
        touch = { ...touch, x, y };
        this.applyTransition(movePointers(this.state, [touch], this.timeMs));
      },
      release: () => this.applyTransition(releasePointer(this.state, touch, this.timeMs)),
    };
  }

  listEffects(...types) {
    return this.effects.filter(effect => types.includes(effect.type));
  }

  listContacts() {
    return this.listEffects('contact').map(({ contact }) => `${contact.kind} ${contact.phase}`);
  }

  private applyTransition({ state, effects }) {
    this.state = state;
    this.effects.push(...effects);
  }
}
