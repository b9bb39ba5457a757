import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import * as v from 'valibot';

// Fails if an export made with --source-maps bundles code that must not ship in the app.
const FORBIDDEN_SOURCE = /^\/(dev|test|scripts|server|node_modules\/(leaflet|react-native-web))\//;
const OTHER_PLATFORMS_MAP_LIBRARY = { ios: '/@maplibre/', android: '/react-native-maps/' };
const ENTRY_SOURCE = '/start.tsx';

const sourceMapSchema = v.object({ sources: v.array(v.string()) });

const [exportDirectory] = process.argv.slice(2);
if (!exportDirectory) throw new Error('Usage: checkPhoneBundles.ts EXPORT_DIRECTORY');

for (const platform of ['ios', 'android'] as const) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const sources: string[] = [];
  for (const fileName of await readdir(bundleDirectory)) {
    if (!fileName.endsWith('.map')) continue;
    const text = await readFile(path.join(bundleDirectory, fileName), 'utf8');
    sources.push(...v.parse(sourceMapSchema, JSON.parse(text)).sources);
  }

  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}.`);
  }
  const forbiddenSources = sources.filter(
    (source) =>
      FORBIDDEN_SOURCE.test(source) || source.includes(OTHER_PLATFORMS_MAP_LIBRARY[platform]),
  );
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle includes ${forbiddenSources.join(', ')}.`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or server/.`);
}
