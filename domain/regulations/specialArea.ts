import * as v from 'valibot';

import { multiPolygonSchema } from './regulation';

/** A park, closed area or controlled use area. It may overlap others, and any subunits. */
export const specialAreaSchema = v.object({
  id: v.string(),
  name: v.string(),
  effect: v.picklist(['closed', 'restricted', 'info']),
  textMd: v.string(),
  /** The species that `effect` applies to. Empty means all of them. */
  speciesCodes: v.array(v.string()),
  /** The leaf areas that it overlaps. */
  areaIds: v.array(v.string()),
  geometry: multiPolygonSchema,
});
export type SpecialArea = v.InferOutput<typeof specialAreaSchema>;
