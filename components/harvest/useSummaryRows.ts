import {
  formatCredentialName,
  formatHarvestDate,
  formatHarvestLocation,
  SEX_LABELS,
} from '@ptarmigan/domain/harvests/formatHarvest';
import type { HarvestFields } from '@ptarmigan/domain/harvests/harvest';
import { getSpeciesName } from '@ptarmigan/domain/species/speciesTable';

import { usePerson } from '@/hooks/usePeople';
import { useWallet } from '@/hooks/useWallet';

import { FIELD_LABELS } from './harvestAppearance';
import type { SummaryRow } from './SummaryList';

const NOT_RECORDED = 'Not recorded';

/** Everything that a report says. The optional fields that people overlook are listed even if empty. */
export function useSummaryRows(fields: HarvestFields): SummaryRow[] {
  const person = usePerson(fields.customerId);
  const credentials = useWallet((wallet) => wallet.credentials);

  function getCredentialName(credentialId: string | null): string | null {
    if (credentialId === null) return null;
    const credential = credentials.find(({ id }) => id === credentialId);
    return credential ? formatCredentialName(credential) : 'Not in your wallet';
  }

  const takeRows = [
    { label: 'Tag', value: getCredentialName(fields.lockingTagId) },
    { label: FIELD_LABELS.species, value: getSpeciesName(fields.species) },
    { label: FIELD_LABELS.count, value: fields.count?.toString() },
    { label: FIELD_LABELS.date, value: formatHarvestDate(fields) },
    { label: FIELD_LABELS.water, value: fields.type !== 'hunt' && (fields.water || NOT_RECORDED) },
    { label: FIELD_LABELS.lat, value: formatHarvestLocation(fields) ?? NOT_RECORDED },
    { label: FIELD_LABELS.sex, value: fields.sex && SEX_LABELS[fields.sex] },
    { label: FIELD_LABELS.method, value: fields.method || NOT_RECORDED },
    { label: FIELD_LABELS.notes, value: fields.notes },
  ];
  return [
    { label: 'For', value: person?.name },
    {
      label: 'On',
      value: getCredentialName(fields.credentialId) ?? 'No licence, ticket or permit',
    },
    ...(fields.outcome === 'harvested' ? takeRows : []),
  ].flatMap(({ label, value }) => (value ? { label, value } : []));
}
