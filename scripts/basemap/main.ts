import { runMain } from '@ptarmigan/server/operatorError';
import { createProgressReporter } from '@ptarmigan/server/progress';

import { createOutputDirectory, parseOptions } from './options';
import { renderBasemap } from './renderBasemap';

await runMain(async () => {
  const { outputDirectory, maxZoom } = parseOptions(process.argv.slice(2));
  await createOutputDirectory(outputDirectory);
  console.log('Reading seas, lakes and rivers.');
  const reportProgress = createProgressReporter(process.stdout);
  const tileCount = await renderBasemap({
    outputDirectory,
    maxZoom,
    onProgress: (renderedCount, totalCount) =>
      reportProgress(`Rendered ${renderedCount} of ${totalCount} tiles.`),
  });
  console.log(`Wrote ${tileCount} tiles to ${outputDirectory}.`);
});
