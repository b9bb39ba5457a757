import type { ReactNode } from 'react';

import { BrandHeader } from '@/components/account/BrandHeader';
import { ListCard } from '@/components/ui/Card';
import { DetailRow } from '@/components/ui/DetailRow';
import { StackScreen } from '@/components/ui/Screen';

const CREDITS = [
  {
    label: 'Licences and rules',
    value:
      'Each licence names the agency that issued it, and each regulation names its source. ' +
      'The published regulations and written boundaries govern.',
  },
  {
    label: 'Default base map',
    value: '© OpenStreetMap contributors, under the Open Database License.',
  },
  {
    label: 'Species serial numbers',
    value: 'The Integrated Taxonomic Information System (ITIS).',
  },
  {
    label: 'Typeface',
    value: 'Inter, by the Inter Project Authors, under the SIL Open Font License.',
  },
  {
    label: 'Icons',
    value: 'Material Design Icons, by Pictogrammers, under the Apache License 2.0.',
  },
];

export function CreditsScreen(): ReactNode {
  return (
    <StackScreen title="Credits">
      <BrandHeader />
      <ListCard variant="soft">
        {CREDITS.map((credit) => (
          <DetailRow key={credit.label} {...credit} />
        ))}
      </ListCard>
    </StackScreen>
  );
}
