import { covers, encloses, grow, uprightBox } from './boxes';
import { drawLabel } from './labels';
import type { MapFile } from './map-file';
import type { DrawnPanel } from './panel';
import { createPen, type Pen } from './pen';

/** A 4:3 detail of the panel, with only the labels that fit in it whole. */
export function drawThumbnail(
  { frame, unlabelled, labels }: DrawnPanel,
  { centre, width }: MapFile['thumbnail'],
): Pen {
  const detail = uprightBox(frame.project(centre), width, (width * 3) / 4);
  if (!encloses(frame, detail)) throw new Error('The thumbnail runs off the edge');

  const pen = createPen(detail.width, detail.height);
  pen.translate(detail.width / 2 - detail.centre[0], detail.height / 2 - detail.centre[1]);
  pen.drawImage(unlabelled.canvas, 0, 0, frame.width, frame.height);
  const inside = grow(detail, -8);
  for (const label of labels) {
    if (encloses(inside, label.box) && covers(inside, label.anchor ?? label.box.centre))
      drawLabel(pen, label);
  }
  return pen;
}
