import { renderImages } from './renderImages';
import { subsetIconFont, subsetTextFonts } from './subsetFonts';

await renderImages();
await subsetTextFonts();
await subsetIconFont();
