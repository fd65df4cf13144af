import sharp from 'sharp';

import { expo } from '../app.json';
import { fromRoot } from './paths';

const MARK = fromRoot('assets/icons/mark.svg');
const SIZE = 1024;
/** Android may crop an adaptive icon to a circle of 61% of its width. */
const ADAPTIVE_MARGIN = 172;

async function drawIcons(): Promise<void> {
  const { backgroundColor, foregroundImage } = expo.android.adaptiveIcon;
  await sharp(MARK).flatten({ background: backgroundColor }).toFile(fromRoot(expo.icon));
  await sharp(MARK)
    .resize(SIZE - 2 * ADAPTIVE_MARGIN)
    .extend({
      top: ADAPTIVE_MARGIN,
      bottom: ADAPTIVE_MARGIN,
      left: ADAPTIVE_MARGIN,
      right: ADAPTIVE_MARGIN,
      background: 'transparent',
    })
    .toFile(fromRoot(foregroundImage));
}

void drawIcons();
