const MIN_DRAG_DISTANCE = 20;

/** A browser ends a mouse drag with a click, whereas a swipe on a device presses nothing. */
export function suppressClicksAfterDrag(container: HTMLElement): void {
  let startX = 0;
  container.addEventListener(
    'pointerdown',
    event => {
      startX = event.clientX;
    },
    {capture: true},
  );
  container.addEventListener(
    'click',
    event => {
      const isFromPointer = event.detail > 0;
      if (
        isFromPointer &&
        Math.abs(event.clientX - startX) >= MIN_DRAG_DISTANCE
      ) {
        event.stopImmediatePropagation();
      }
    },
    {capture: true},
  );
}
