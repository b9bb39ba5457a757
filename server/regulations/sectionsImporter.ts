import {
  SECTION_CATEGORY_LABELS,
  sectionCategorySchema,
  type SectionCategory,
} from '@ptarmigan/domain/regulations/regulation';
import * as v from 'valibot';

import type { Importer } from '../imports/importer';
import { normalizeKey } from '../imports/inputFile';
import { readJsonItems } from '../imports/readJson';
import { OperatorError } from '../operatorError';
import {
  blankAsNullSchema,
  createParsedTextSchema,
  optionalTextSchema,
  regionIdSchema,
  textSchema,
} from './fieldSchemas';
import { createKey, replaceRows } from './replaceRows';
import { sections } from './tables';

/** Accepts a category's code ("methodsMeans") or its label ("Methods and means"). */
function findCategory(text: string): SectionCategory | undefined {
  return sectionCategorySchema.options.find((category) =>
    [category, SECTION_CATEGORY_LABELS[category]].map(normalizeKey).includes(normalizeKey(text)),
  );
}

const sectionItemSchema = v.object({
  category: createParsedTextSchema(
    findCategory,
    `one of: ${sectionCategorySchema.options.join(', ')}`,
  ),
  title: textSchema,
  bodyMd: textSchema,
  citation: optionalTextSchema,
  region: v.pipe(blankAsNullSchema, v.nullish(regionIdSchema)),
});

export const sectionsImporter: Importer = {
  kind: 'sections',
  description: 'general regulatory text (JSON); replaces all, then needs publish',
  importFiles: async ({ transaction, filePaths }) => {
    const items = await readJsonItems(filePaths, sectionItemSchema);
    if (items.length === 0) throw new OperatorError(`${filePaths.join(', ')}: the array is empty.`);
    return replaceRows(transaction, {
      table: sections,
      contents: items.map(({ value: { region, ...section } }) => ({
        ...section,
        regionId: region ?? null,
      })),
      getKey: ({ category, title, citation, regionId }) =>
        createKey(category, title, citation, regionId),
    });
  },
};
