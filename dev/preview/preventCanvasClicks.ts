/**
 * A browser follows a tap with a click on whatever is at that position by then, such as the value
 * label that the tap has just produced. Devices send no such click.
 */
export function preventCanvasClicks(): void {
  document.addEventListener('touchend', event => {
    if (event.target instanceof HTMLCanvasElement && event.cancelable) {
      event.preventDefault();
    }
  });
}
