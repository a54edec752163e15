// Writes the Android launcher, notification and splash images at each density.

import {
  ICON_MARK_RATIO,
  renderAppIcon,
  renderBackground,
  renderMark,
  SPLASH_MARK_SIZE,
} from './artwork';
import { writeProjectFile } from './projectFiles';

const RESOURCE_DIRECTORY = 'android/app/src/main/res';
const DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const LEGACY_ICON_DP = 48;
const ADAPTIVE_LAYER_DP = 108;
/** No launcher mask clips this central circle of an adaptive layer. */
const ADAPTIVE_SAFE_ZONE_DP = 66;
const NOTIFICATION_ICON_DP = 24;
const NOTIFICATION_MARK_DP = 22;
const SPLASH_ICON_DP = 288;

interface ImageResource {
  type: 'mipmap' | 'drawable';
  name: string;
  render: (scale: number) => Promise<Buffer>;
}

const IMAGE_RESOURCES: ImageResource[] = [
  {
    type: 'mipmap',
    name: 'ic_launcher',
    render: scale => renderAppIcon(LEGACY_ICON_DP * scale, 'rounded'),
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_round',
    render: scale => renderAppIcon(LEGACY_ICON_DP * scale, 'circle'),
  },
  {
    type: 'mipmap',
    name: 'ic_launcher_background',
    render: scale => renderBackground(ADAPTIVE_LAYER_DP * scale, 'square'),
  },
  {
    // Also the monochrome layer, of which the launcher uses only the alpha.
    type: 'mipmap',
    name: 'ic_launcher_foreground',
    render: scale =>
      renderMark(
        ADAPTIVE_LAYER_DP * scale,
        ADAPTIVE_SAFE_ZONE_DP * ICON_MARK_RATIO * scale
      ),
  },
  {
    type: 'drawable',
    name: 'ic_notification',
    render: scale =>
      renderMark(NOTIFICATION_ICON_DP * scale, NOTIFICATION_MARK_DP * scale),
  },
  {
    type: 'drawable',
    name: 'splash_icon',
    render: scale =>
      renderMark(SPLASH_ICON_DP * scale, SPLASH_MARK_SIZE * scale),
  },
];

export async function writeAndroidIcons(): Promise<void> {
  for (const { type, name, render } of IMAGE_RESOURCES) {
    for (const [density, scale] of Object.entries(DENSITY_SCALES)) {
      await writeProjectFile(
        `${RESOURCE_DIRECTORY}/${type}-${density}/${name}.png`,
        await render(scale)
      );
    }
  }
}
