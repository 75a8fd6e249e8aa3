import { expect } from '@playwright/test';
import { dragWithFingers, dragWithPen, hoverPen, tapWithFingers, tapWithPen } from './pointerInput';
import { setCanvasZoom } from './setCanvasZoom';

const CONTROL_TIMEOUT_MS = 45_000;

/** Runs in the page. Throws while `element` is moving or covered. */
async function findUncoveredCentre(element) {
  element.scrollIntoViewIfNeeded();
  const initialBox = element.getBoundingClientRect();
  await new Promise(requestAnimationFrame);
  const { x, y, width, height } = element.getBoundingClientRect();
  const centre = { x: x + width / 2, y: y + height / 2 };
  const isStill = x === initialBox.x && y === initialBox.y;
  if (!isStill || !element.contains(document.elementFromPoint(centre.x, centre.y))) {
    throw new Error(`control "${element.ariaLabel}" is moving or covered`);
  }
  return centre;
}

/** Operates the app with one kind of pointer, `pen` or `finger`, and counts the user's actions. */
export class WorkspacePage {
  actionCount = 0;

  static async create(page, pointerKind = 'pen') {
    await page.goto('/?dev=false');
    return new WorkspacePage(page, await page.context().newCDPSession(page), pointerKind);
  }

  constructor(page, cdp, pointerKind) {
    Object.assign(this, { page, cdp, pointerKind });
  }

  /** The 3D inset is closed unless `hasInset` is set, because software rendering is slow. */
  async createProject({ templateName, hasInset = false } = {}) {
    await this.pressButton('New');
    if (templateName) {
      await this.pressControl(this.page.getByRole('radio', { name: templateName }));
    }
    await this.pressButton('Create project');
    await this.page.getByRole('img', { name: 'Drawing area' }).waitFor();
    if (!hasInset) {
      await this.pressButton('Hide the 3D view');
    }
  }

  /** Afterwards, points are `[x, y]` in mm, with `centre` in the middle of the canvas. */
  async setZoom(mmPerPoint, centre = [0, 0]) {
    const convertOffset = await setCanvasZoom(this.page, mmPerPoint);
    this.getPosition = ([x, y]) => convertOffset({ x: x - centre[0], y: y - centre[1] });
  }

  getControl(role, name, scope = this.page) {
    return scope.getByRole(role, { name, exact: true }).first();
  }

  async pressControl(locator) {
    let position;
    await expect(async () => {
      position = await locator.evaluate(findUncoveredCentre);
    }).toPass({ timeout: CONTROL_TIMEOUT_MS, intervals: [50] });
    await this.tapPosition(position);
  }

  pressButton(name, scope) {
    return this.pressControl(this.getControl('button', name, scope));
  }

  pressRadio(name) {
    return this.pressControl(this.getControl('radio', name));
  }

  chooseTool(name) {
    return this.pressButton(name, this.getControl('toolbar', 'Tools'));
  }

  async chooseMenuItem(name) {
    await this.pressControl(this.getControl('menuitem', name));
    await this.waitForFrames(4);
  }

  async chooseOption(selectName, optionName) {
    await this.pressControl(this.getControl('combobox', selectName));
    await this.chooseMenuItem(optionName);
  }

  /** Types into a text field as the on-screen keyboard does, without key events. */
  async fillField(name, text, scope) {
    const field = this.getControl('textbox', name, scope);
    await field.fill(String(text));
    await field.blur();
    this.actionCount += String(text).length + 2;
  }

  /** Taps the value whose label starts with `name`, and types `text` on the keypad. */
  async enterValue(name, text) {
    await this.pressButton(new RegExp(`^${name} -?\\d`));
    await this.pressKeypadKeys(...String(text), 'OK');
  }

  async pressKeypadKeys(...keyNames) {
    for (const keyName of keyNames) {
      await this.pressButton(keyName, this.page.getByLabel('Keypad'));
    }
  }

  async tapPoints(...points) {
    for (const point of points) {
      await this.tapPosition(this.getPosition(point));
    }
  }

  async selectAt(point) {
    await this.chooseTool('Select');
    await this.tapPoints(point);
  }

  async dragBetween(startPoint, endPoint) {
    const [start, end] = [startPoint, endPoint].map(this.getPosition);
    const middle = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
    this.actionCount++;
    await (this.pointerKind === 'pen'
      ? dragWithPen(this.cdp, [start, middle, end])
      : dragWithFingers(this.cdp, [start], [end]));
    await this.endContact();
  }

  async tapPosition(position) {
    this.actionCount++;
    await (this.pointerKind === 'pen'
      ? tapWithPen(this.cdp, position)
      : tapWithFingers(this.cdp, [position]));
    await this.endContact();
  }

  /** Chromium treats a lifted pen as hovering where it was, so it is moved off the canvas. */
  async endContact() {
    await hoverPen(this.cdp, { x: 0, y: 0 });
    // Value labels take a few frames to leave their previous positions.
    await this.waitForFrames(4);
  }

  waitForFrames(frameCount) {
    return this.page.evaluate(async count => {
      for (let index = 0; index < count; index++) {
        await new Promise(requestAnimationFrame);
      }
    }, frameCount);
  }
}
