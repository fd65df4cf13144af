export type Point = [number, number];

/** A rectangle, turned clockwise about its centre by `angle` radians. */
export type Box = { centre: Point; width: number; height: number; angle: number };

export function uprightBox(centre: Point, width: number, height: number): Box {
  return { centre, width, height, angle: 0 };
}

export function grow(box: Box, margin: number): Box {
  return { ...box, width: box.width + 2 * margin, height: box.height + 2 * margin };
}

export function corners({ centre: [x, y], width, height, angle }: Box): Point[] {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return [-width / 2, width / 2].flatMap((dx) =>
    [-height / 2, height / 2].map((dy): Point => [
      x + dx * cos - dy * sin,
      y + dx * sin + dy * cos,
    ]),
  );
}

/** How far the box reaches from its centre in one direction. */
function reach(box: Box, direction: number): number {
  const turn = direction - box.angle;
  return (box.width * Math.abs(Math.cos(turn)) + box.height * Math.abs(Math.sin(turn))) / 2;
}

/** Two rectangles are apart exactly when a gap shows along a side of one of them. */
export function overlap(a: Box, b: Box): boolean {
  const dx = b.centre[0] - a.centre[0];
  const dy = b.centre[1] - a.centre[1];
  return [a.angle + Math.PI / 2, a.angle, b.angle + Math.PI / 2, b.angle].every((direction) => {
    const apart = Math.abs(dx * Math.cos(direction) + dy * Math.sin(direction));
    return apart < reach(a, direction) + reach(b, direction);
  });
}

export function covers(box: Box, point: Point): boolean {
  return overlap(box, uprightBox(point, 0, 0));
}

export function encloses(outer: Box, inner: Box): boolean {
  return corners(inner).every((corner) => covers(outer, corner));
}
