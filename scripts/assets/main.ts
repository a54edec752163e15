// Entry point of `npm run assets`: regenerates the committed tones and icons.

import { writeAndroidIcons } from './androidIcons';
import { renderAppIcon } from './artwork';
import { writeIosIcons } from './iosIcons';
import { writeProjectFile } from './projectFiles';
import { writeTones } from './tones';

const ABOUT_ICON_SIZE_PX = 192;

async function writeAssets(): Promise<void> {
  await writeTones();
  await writeIosIcons();
  await writeAndroidIcons();
  await writeProjectFile(
    'src/assets/icon/app-icon.png',
    await renderAppIcon(ABOUT_ICON_SIZE_PX, 'rounded')
  );
}

void writeAssets();
