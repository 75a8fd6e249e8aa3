// Real pen and touch events, sent through a Chrome DevTools Protocol session.
// Positions are `{ x, y }` in page coordinates. Get `cdp` from `page.context().newCDPSession(page)`.
import { setTimeout as waitForDuration } from 'node:timers/promises';

const MOVE_STEP_COUNT = 6;

/** Longer than the canvas's velocity window, so that a release starts no inertia. */
const REST_DURATION_MS = 150;

function interpolatePosition(start, end, ratio) {
  return { x: start.x + (end.x - start.x) * ratio, y: start.y + (end.y - start.y) * ratio };
}

function dispatchPenEvent(cdp, type, { x, y }, buttonState) {
  return cdp.send('Input.dispatchMouseEvent', { type, x, y, pointerType: 'pen', ...buttonState });
}

export function hoverPen(cdp, position) {
  return dispatchPenEvent(cdp, 'mouseMoved', position, { button: 'none', buttons: 0 });
}

export function pressPen(cdp, position) {
  const buttonState = { button: 'left', buttons: 1, clickCount: 1, force: 0.5 };
  return dispatchPenEvent(cdp, 'mousePressed', position, buttonState);
}

export function movePen(cdp, position) {
  return dispatchPenEvent(cdp, 'mouseMoved', position, { button: 'left', buttons: 1, force: 0.5 });
}

export function releasePen(cdp, position) {
  const buttonState = { button: 'left', buttons: 0, clickCount: 1 };
  return dispatchPenEvent(cdp, 'mouseReleased', position, buttonState);
}

/** Sends no hover event, like a stylus that cannot hover. */
export async function tapWithPen(cdp, position) {
  await pressPen(cdp, position);
  await releasePen(cdp, position);
}

/** Presses at the first of `positions`, moves through the others, and lifts at the last. */
export async function dragWithPen(cdp, positions) {
  await pressPen(cdp, positions[0]);
  for (const position of positions.slice(1)) {
    await movePen(cdp, position);
  }
  await releasePen(cdp, positions[positions.length - 1]);
}

function dispatchTouchEvent(cdp, type, positions) {
  const touchPoints = positions.map(({ x, y }, id) => ({ x, y, id }));
  return cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
}

/** `positions` lists every finger that is down afterwards. A finger keeps its index. */
export function pressFingers(cdp, positions) {
  return dispatchTouchEvent(cdp, 'touchStart', positions);
}

export function moveFingers(cdp, positions) {
  return dispatchTouchEvent(cdp, 'touchMove', positions);
}

function releaseFingers(cdp) {
  return dispatchTouchEvent(cdp, 'touchEnd', []);
}

/** Both events are queued together, so that a slow frame cannot turn the tap into a long press. */
export async function tapWithFingers(cdp, positions) {
  await Promise.all([pressFingers(cdp, positions), releaseFingers(cdp)]);
}

/** Moves each finger from its start position to its end position, and lifts without inertia. */
export async function dragWithFingers(cdp, startPositions, endPositions) {
  await pressFingers(cdp, startPositions);
  for (let stepIndex = 1; stepIndex <= MOVE_STEP_COUNT; stepIndex++) {
    const ratio = stepIndex / MOVE_STEP_COUNT;
    await moveFingers(
      cdp,
      startPositions.map((start, index) => interpolatePosition(start, endPositions[index], ratio)),
    );
  }
  await waitForDuration(REST_DURATION_MS);
  await releaseFingers(cdp);
}

/** A `scale` above 1 zooms in about `centre`. The fingers start 80 points apart. */
export function pinchWithFingers(cdp, centre, scale) {
  const getPositions = radius => [-radius, radius].map(x => ({ x: centre.x + x, y: centre.y }));
  return dragWithFingers(cdp, getPositions(40), getPositions(40 * scale));
}
