import {
  MAXIMUM_MM_PER_POINT,
  MINIMUM_MM_PER_POINT,
} from '../../../src/features/canvas/domain/Viewport';
import { WHEEL_DELTA_PER_DOUBLING } from '../../../src/features/canvas/domain/gestures/pointerMovement';

/**
 * Zooms the drawing to exactly `mmPerPoint` with the wheel, by way of the zoom limit. Returns a
 * function from `{ x, y }`, in view mm from the centre of the canvas, to a page position.
 */
export async function setCanvasZoom(page, mmPerPoint) {
  const box = await page.getByRole('img', { name: 'Drawing area' }).boundingBox();
  const centre = { x: Math.round(box.x + box.width / 2), y: Math.round(box.y + box.height / 2) };
  await page.mouse.move(centre.x, centre.y);
  await zoomWithWheel(page, MINIMUM_MM_PER_POINT, MAXIMUM_MM_PER_POINT);
  await zoomWithWheel(page, MAXIMUM_MM_PER_POINT, mmPerPoint);
  await page.mouse.move(0, 0);
  return ({ x, y }) => ({ x: centre.x + x / mmPerPoint, y: centre.y - y / mmPerPoint });
}

async function zoomWithWheel(page, startMmPerPoint, endMmPerPoint) {
  await page.mouse.wheel(0, Math.log2(endMmPerPoint / startMmPerPoint) * WHEEL_DELTA_PER_DOUBLING);
  // Chromium adds up the wheel events of one frame.
  await page.evaluate(
    () => new Promise(resolve => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}
