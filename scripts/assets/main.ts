import { renderImages } from './renderImages';
import { subsetTextFonts } from './subsetFonts';

await renderImages();
await subsetTextFonts();
