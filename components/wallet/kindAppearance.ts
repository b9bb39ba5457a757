import type { Credential, CredentialKind } from '@ptarmigan/domain/credentials/credential';

import type { IconName } from '@/components/ui/Icon';
import type { Tone } from '@/constants/theme';

export const KIND_APPEARANCES: Record<CredentialKind, { icon: IconName; tone: Tone }> = {
  hunting: { icon: 'target', tone: 'amber' },
  fishing: { icon: 'fish', tone: 'blue' },
  trapping: { icon: 'paw', tone: 'violet' },
  combo: { icon: 'pine-tree', tone: 'teal' },
  crewmember: { icon: 'anchor', tone: 'blue' },
  lockingTag: { icon: 'tag-outline', tone: 'amber' },
  permit: { icon: 'file-certificate-outline', tone: 'violet' },
  harvestTicket: { icon: 'ticket-confirmation-outline', tone: 'green' },
  puPermit: { icon: 'basket-outline', tone: 'blue' },
};

export const LOCKING_TAG_NOTE = 'Carry the metal tag too. This is only its record.';

/** What must be carried besides the phone, or null if the phone is enough. */
export function getCarryNote({
  kind,
  isPaper,
}: Pick<Credential, 'kind' | 'isPaper'>): string | null {
  const isTag = kind === 'lockingTag';
  if (isPaper) return `Carry the paper${isTag ? ' and the metal tag' : ''}. This is only a record.`;
  return isTag ? LOCKING_TAG_NOTE : null;
}
