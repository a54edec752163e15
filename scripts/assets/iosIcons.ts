// Writes the AppIcon and SplashIcon sets of the iOS asset catalog.

import sharp from 'sharp';
import { renderAppIcon, renderMark, SPLASH_MARK_SIZE } from './artwork';
import { writeProjectFile } from './projectFiles';

const CATALOG_DIRECTORY = 'ios/Dozeline/Images.xcassets';
const APP_ICON_SIZE_PX = 1024;
const SCREEN_SCALES = [1, 2, 3];

type CatalogImage = Record<string, string>;

function writeContents(
  directory: string,
  images: CatalogImage[]
): Promise<void> {
  const contents = { images, info: { author: 'xcode', version: 1 } };
  return writeProjectFile(
    `${directory}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`
  );
}

/** Xcode derives the other sizes. The App Store rejects an alpha channel. */
async function writeAppIconSet(): Promise<void> {
  const directory = `${CATALOG_DIRECTORY}/AppIcon.appiconset`;
  const filename = 'AppIcon.png';
  const icon = await renderAppIcon(APP_ICON_SIZE_PX, 'square');
  await writeProjectFile(
    `${directory}/${filename}`,
    await sharp(icon).removeAlpha().toBuffer()
  );
  await writeContents(directory, [
    {
      filename,
      idiom: 'universal',
      platform: 'ios',
      size: `${APP_ICON_SIZE_PX}x${APP_ICON_SIZE_PX}`,
    },
  ]);
}

async function writeSplashIconSet(): Promise<void> {
  const directory = `${CATALOG_DIRECTORY}/SplashIcon.imageset`;
  const images: CatalogImage[] = [];
  for (const scale of SCREEN_SCALES) {
    const filename = `SplashIcon@${scale}x.png`;
    await writeProjectFile(
      `${directory}/${filename}`,
      await renderMark(SPLASH_MARK_SIZE * scale)
    );
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  await writeContents(directory, images);
}

export async function writeIosIcons(): Promise<void> {
  await writeAppIconSet();
  await writeSplashIconSet();
}
