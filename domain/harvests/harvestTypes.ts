import type { Credential, CredentialKind } from '../credentials/credential';
import { SPECIES_GROUPS } from '../species/speciesTable';
import type { HarvestType } from './harvest';

interface HarvestTypeDefinition {
  label: string;
  speciesCodes: ReadonlySet<string>;
  credentialKinds: CredentialKind[];
  /** The methods that the form offers. */
  methods: string[];
}

export const HARVEST_TYPE_DEFINITIONS: Record<HarvestType, HarvestTypeDefinition> = {
  hunt: {
    label: 'Hunt',
    speciesCodes: new Set([
      ...SPECIES_GROUPS['big-game'],
      ...SPECIES_GROUPS['small-game'],
      ...SPECIES_GROUPS.furbearers,
    ]),
    credentialKinds: ['harvestTicket', 'permit', 'lockingTag', 'hunting', 'combo', 'trapping'],
    methods: [
      'Rifle',
      'Shotgun',
      'Handgun',
      'Muzzleloader',
      'Bow',
      'Crossbow',
      'Trap or snare',
      'Other',
    ],
  },
  sport_fish: {
    label: 'Sport fish',
    speciesCodes: new Set(SPECIES_GROUPS['sport-fish']),
    credentialKinds: ['fishing', 'combo'],
    methods: ['Rod and reel', 'Fly fishing', 'Trolling', 'Ice fishing', 'Spear', 'Other'],
  },
  pu_fish: {
    label: 'Personal use',
    speciesCodes: new Set(SPECIES_GROUPS['personal-use']),
    credentialKinds: ['puPermit'],
    methods: ['Dip net', 'Set gillnet', 'Other'],
  },
};

export function coversHarvestType(
  credential: Pick<Credential, 'kind' | 'speciesCodes'>,
  type: HarvestType,
): boolean {
  const { credentialKinds, speciesCodes } = HARVEST_TYPE_DEFINITIONS[type];
  return (
    credentialKinds.includes(credential.kind) &&
    credential.speciesCodes.some((code) => speciesCodes.has(code))
  );
}
