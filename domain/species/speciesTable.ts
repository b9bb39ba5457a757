import type { Residency } from '../accounts/user';

const BIG_GAME_NAMES = {
  bison: 'Bison',
  'black-bear': 'Black bear',
  'brown-bear': 'Brown/grizzly bear',
  caribou: 'Caribou',
  deer: 'Deer',
  elk: 'Elk',
  goat: 'Mountain goat',
  moose: 'Moose',
  muskox: 'Muskox',
  sheep: 'Dall sheep',
  wolf: 'Wolf',
  wolverine: 'Wolverine',
};

const SMALL_GAME_NAMES = {
  crane: 'Sandhill crane',
  duck: 'Duck',
  goose: 'Goose',
  grouse: 'Grouse',
  hare: 'Hare',
  ptarmigan: 'Ptarmigan',
  snipe: 'Snipe',
};

const FUR_ANIMAL_NAMES = {
  'arctic-fox': 'Arctic fox',
  beaver: 'Beaver',
  coyote: 'Coyote',
  lynx: 'Lynx',
  'red-fox': 'Red fox',
  squirrel: 'Squirrel',
};

const TRAPPING_ONLY_NAMES = {
  marmot: 'Marmot',
  marten: 'Marten',
  mink: 'Mink',
  muskrat: 'Muskrat',
  'river-otter': 'River otter',
  weasel: 'Weasel',
};

const SALMON_NAMES = {
  'chinook-salmon': 'Chinook (king) salmon',
  'chum-salmon': 'Chum salmon',
  'coho-salmon': 'Coho (silver) salmon',
  'pink-salmon': 'Pink salmon',
  'sockeye-salmon': 'Sockeye (red) salmon',
};

const OTHER_SPORT_FISH_NAMES = {
  'arctic-char': 'Arctic char',
  'arctic-grayling': 'Arctic grayling',
  'black-rockfish': 'Black rockfish',
  burbot: 'Burbot',
  'cutthroat-trout': 'Cutthroat trout',
  'dolly-varden': 'Dolly Varden',
  flounder: 'Flounder',
  'lake-trout': 'Lake trout',
  lingcod: 'Lingcod',
  'northern-pike': 'Northern pike',
  'pacific-cod': 'Pacific cod',
  'pacific-halibut': 'Pacific halibut',
  'rainbow-trout': 'Rainbow trout',
  sheefish: 'Sheefish',
  steelhead: 'Steelhead',
  whitefish: 'Whitefish',
  'yelloweye-rockfish': 'Yelloweye rockfish',
};

const SPECIES_NAMES = new Map(
  Object.entries({
    ...BIG_GAME_NAMES,
    ...SMALL_GAME_NAMES,
    ...FUR_ANIMAL_NAMES,
    ...TRAPPING_ONLY_NAMES,
    ...SALMON_NAMES,
    ...OTHER_SPORT_FISH_NAMES,
  }),
);

/** A catalogue row can name a group in place of its species codes. */
export const SPECIES_GROUPS = {
  'big-game': Object.keys(BIG_GAME_NAMES),
  'small-game': Object.keys(SMALL_GAME_NAMES),
  /** Taken with a hunting licence. */
  'fur-animals': Object.keys(FUR_ANIMAL_NAMES),
  /** Taken with a trapping licence. */
  furbearers: [
    ...Object.keys({ ...FUR_ANIMAL_NAMES, ...TRAPPING_ONLY_NAMES }),
    'wolf',
    'wolverine',
  ],
  salmon: Object.keys(SALMON_NAMES),
  'sport-fish': Object.keys({ ...SALMON_NAMES, ...OTHER_SPORT_FISH_NAMES }),
  'personal-use': [...Object.keys(SALMON_NAMES), 'flounder'],
} satisfies Record<string, readonly string[]>;

export function isSpeciesCode(code: string): boolean {
  return SPECIES_NAMES.has(code);
}

/** Falls back to `code` itself, which a newer server may have added. */
export function getSpeciesName(code: string): string {
  return SPECIES_NAMES.get(code) ?? code;
}

/** Resolves a group name or a species code to species codes. Returns null for any other text. */
export function resolveSpeciesCodes(groupOrCode: string): readonly string[] | null {
  if (isSpeciesCode(groupOrCode)) return [groupOrCode];
  return Object.entries(SPECIES_GROUPS).find(([name]) => name === groupOrCode)?.[1] ?? null;
}

/** "optional" means that it depends on the hunt, in a way that the app cannot check. */
type Requirement = 'required' | 'optional' | 'none';

export interface HuntRequirements {
  /** A registration permit replaces the harvest ticket. */
  ticketOrPermit: Requirement;
  lockingTag: Requirement;
}

interface BigGameRule {
  ticketOrPermit: Requirement;
  /** If present, `ticketOrPermit` applies only in these game management units. */
  ticketUnits?: readonly number[];
  residentTag: Requirement;
  /** Also applies to aliens. */
  nonresidentTag: Requirement;
}

// AS 16.05.340(a) and 5 AAC 92.010. A tag is optional if some units waive it. A permit is optional
// if the species has no harvest ticket, because its hunter may hold a drawing permit on paper.
const BIG_GAME_RULES = new Map<string, BigGameRule>(
  Object.entries({
    bison: { ticketOrPermit: 'optional', residentTag: 'none', nonresidentTag: 'required' },
    'black-bear': {
      ticketOrPermit: 'required',
      ticketUnits: [1, 2, 3, 4, 5, 6, 7, 11, 12, 13, 14, 15, 16, 20],
      residentTag: 'none',
      nonresidentTag: 'required',
    },
    'brown-bear': { ticketOrPermit: 'none', residentTag: 'optional', nonresidentTag: 'required' },
    caribou: { ticketOrPermit: 'required', residentTag: 'none', nonresidentTag: 'required' },
    deer: { ticketOrPermit: 'required', residentTag: 'none', nonresidentTag: 'required' },
    elk: { ticketOrPermit: 'optional', residentTag: 'none', nonresidentTag: 'required' },
    goat: { ticketOrPermit: 'optional', residentTag: 'none', nonresidentTag: 'required' },
    moose: { ticketOrPermit: 'required', residentTag: 'none', nonresidentTag: 'required' },
    muskox: { ticketOrPermit: 'optional', residentTag: 'optional', nonresidentTag: 'required' },
    sheep: { ticketOrPermit: 'required', residentTag: 'none', nonresidentTag: 'required' },
    wolf: { ticketOrPermit: 'none', residentTag: 'none', nonresidentTag: 'optional' },
    wolverine: { ticketOrPermit: 'none', residentTag: 'none', nonresidentTag: 'required' },
  } satisfies Record<keyof typeof BIG_GAME_NAMES, BigGameRule>),
);

export function hasTicketUnits(speciesCode: string): boolean {
  return BIG_GAME_RULES.get(speciesCode)?.ticketUnits !== undefined;
}

/** If `unitNumber` is null, a ticket that any unit requires is required. */
export function getHuntRequirements(
  speciesCode: string,
  residency: Residency,
  unitNumber: number | null,
): HuntRequirements {
  const rule = BIG_GAME_RULES.get(speciesCode);
  if (!rule) return { ticketOrPermit: 'none', lockingTag: 'none' };
  const isExemptUnit = unitNumber !== null && rule.ticketUnits?.includes(unitNumber) === false;
  return {
    ticketOrPermit: isExemptUnit ? 'none' : rule.ticketOrPermit,
    lockingTag: residency === 'resident' ? rule.residentTag : rule.nonresidentTag,
  };
}
