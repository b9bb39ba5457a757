import sharp from 'sharp';

import { colors } from '../../constants/theme';

const IMAGE_DIRECTORY = 'assets/images';

// Android masks an adaptive icon to its middle two thirds, hence the wide padding.
const IMAGES = [
  { fileName: 'icon.png', size: 1024, padding: 90, background: colors.page },
  { fileName: 'adaptive-icon.png', size: 1024, padding: 200 },
  { fileName: 'splash.png', size: 1024, padding: 100 },
  { fileName: 'mark.png', size: 360, padding: 0 },
];

export async function renderImages(): Promise<void> {
  for (const { fileName, size, padding, background } of IMAGES) {
    await sharp(`${IMAGE_DIRECTORY}/mark.svg`, { density: 300 })
      .resize(size - 2 * padding)
      .flatten(background === undefined ? false : { background })
      .extend({
        top: padding,
        bottom: padding,
        left: padding,
        right: padding,
        background: background ?? 'transparent',
      })
      .png({ palette: true })
      .toFile(`${IMAGE_DIRECTORY}/${fileName}`);
  }
}
