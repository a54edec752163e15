// Renders the mark and its background as square PNG images of any size.

import sharp from 'sharp';
import { readProjectFile } from './projectFiles';

const MARK_PATH = 'src/assets/icon/mark.svg';
/** The gradient passes through the brand blue, #0761E0, at half height. */
const BACKGROUND_TOP_COLOR = '#0E74FA';
const BACKGROUND_BOTTOM_COLOR = '#004EC6';

/** The mark's width over the icon's. It fits inside a circular mask. */
export const ICON_MARK_RATIO = 0.62;
/** In points or dp. It fits the 192 dp circle of Android's system splash. */
export const SPLASH_MARK_SIZE = 120;

const CORNER_RADII = { square: '0', rounded: '22%', circle: '50%' };
export type IconShape = keyof typeof CORNER_RADII;

/** Centres the white mark on a transparent canvas. */
export async function renderMark(
  canvasSizePx: number,
  markSizePx: number = canvasSizePx
): Promise<Buffer> {
  const marginPx = Math.round((canvasSizePx - markSizePx) / 2);
  return sharp(await readProjectFile(MARK_PATH))
    .resize(canvasSizePx - 2 * marginPx)
    .extend({
      top: marginPx,
      right: marginPx,
      bottom: marginPx,
      left: marginPx,
      background: 'transparent',
    })
    .png()
    .toBuffer();
}

export function renderBackground(
  sizePx: number,
  shape: IconShape
): Promise<Buffer> {
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}">
      <linearGradient id="fill" x2="0" y2="1">
        <stop stop-color="${BACKGROUND_TOP_COLOR}"/>
        <stop offset="1" stop-color="${BACKGROUND_BOTTOM_COLOR}"/>
      </linearGradient>
      <rect width="100%" height="100%" rx="${CORNER_RADII[shape]}" fill="url(#fill)"/>
    </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export async function renderAppIcon(
  sizePx: number,
  shape: IconShape
): Promise<Buffer> {
  return sharp(await renderBackground(sizePx, shape))
    .composite([{ input: await renderMark(sizePx, sizePx * ICON_MARK_RATIO) }])
    .png()
    .toBuffer();
}
