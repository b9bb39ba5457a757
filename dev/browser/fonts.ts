import interBold from '@/assets/fonts/Inter-Bold.ttf';
import interRegular from '@/assets/fonts/Inter-Regular.ttf';
import interSemiBold from '@/assets/fonts/Inter-SemiBold.ttf';
import iconFont from '@/assets/fonts/MaterialDesignIcons.ttf';
import { fontFamilies } from '@/constants/theme';

const URLS_BY_FAMILY = {
  [fontFamilies.regular]: interRegular,
  [fontFamilies.semibold]: interSemiBold,
  [fontFamilies.bold]: interBold,
  [fontFamilies.icons]: iconFont,
};

/** Loads the fonts that a phone build has embedded. One that fails leaves the system's font. */
export async function loadFonts(): Promise<void> {
  const fonts = Object.entries(URLS_BY_FAMILY).map(
    ([family, url]) => new FontFace(family, `url("${url}")`),
  );
  for (const font of fonts) document.fonts.add(font);
  await Promise.allSettled(fonts.map((font) => font.load()));
}
