const LONGEST_TAP_PIXELS = 10;

/** A page moves with the mouse that drags it, so the browser takes the drag for a click on a verse. */
export function ignoreDragClicks(): void {
  let pressedAtX = 0;
  addEventListener('pointerdown', ({ clientX }) => (pressedAtX = clientX), { capture: true });
  addEventListener(
    'click',
    (event) => {
      const isFromPointer = event.detail > 0;
      if (isFromPointer && Math.abs(event.clientX - pressedAtX) > LONGEST_TAP_PIXELS)
        event.stopPropagation();
    },
    { capture: true },
  );
}
