/** A flick carries the page on for about this long. */
const COAST_SECONDS = 0.2;
const TURNING_POINT = 0.3;

/** Which way a released drag turns. Both measures are in page widths, and forwards is positive. */
export function turnOfDrag(distance: number, speed: number): -1 | 0 | 1 {
  'worklet';
  const reach = distance + speed * COAST_SECONDS;
  if (distance > 0 && reach > TURNING_POINT) return 1;
  if (distance < 0 && reach < -TURNING_POINT) return -1;
  return 0;
}
