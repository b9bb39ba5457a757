import { runMain } from '@ptarmigan/server/operatorError';
import { createProgressReporter } from '@ptarmigan/server/progress';

import { createOutputDirectory, parseOptions } from './options';
import { renderBasemap } from './renderBasemap';

await runMain(async () => {
  const options = parseOptions(process.argv.slice(2));
  await createOutputDirectory(options.outputDirectory);
  console.log('Reading the map data.');
  const tileCount = await renderBasemap({
    ...options,
    printLine: console.log,
    reportProgress: createProgressReporter(process.stdout),
  });
  console.log(`Wrote ${tileCount} tiles to ${options.outputDirectory}.`);
});
