import { useMemo, type ReactNode } from 'react';

import { Column } from '@/components/ui/Layout';

import { parseMarkdown } from './parseMarkdown';
import { PassageText } from './PassageText';

export function Markdown({ source }: { source: string }): ReactNode {
  const passages = useMemo(() => parseMarkdown(source), [source]);
  return (
    <Column gap="sm">
      {passages.map((passage, index) => (
        <PassageText key={index} passage={passage} />
      ))}
    </Column>
  );
}
