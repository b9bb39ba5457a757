import * as v from 'valibot';

/** A ticket or permit needs a report even if nothing was taken with it. */
export const NO_HARVEST_OUTCOMES = ['did_not_go', 'took_nothing'] as const;
export type NoHarvestOutcome = (typeof NO_HARVEST_OUTCOMES)[number];

export const OUTCOMES = ['harvested', ...NO_HARVEST_OUTCOMES] as const;
export type Outcome = (typeof OUTCOMES)[number];

/**
 * What the server did with a report or validation that it stored. Only an accepted one counts.
 * One from an account that no longer carries the customer is kept for review.
 */
export const DISPOSITIONS = ['accepted', 'review', 'voided'] as const;
export const dispositionSchema = v.picklist(DISPOSITIONS);
