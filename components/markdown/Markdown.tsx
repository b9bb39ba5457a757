import { Suspense, useMemo, type ReactNode } from 'react';

import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

import { PassageText } from './PassageText';
import { useMarkdownParser } from './useMarkdownParser';

interface MarkdownProps {
  source: string;
}

function ParsedMarkdown({ source }: MarkdownProps): ReactNode {
  const parseMarkdown = useMarkdownParser();
  const passages = useMemo(() => parseMarkdown(source), [parseMarkdown, source]);
  return (
    <Column gap="sm">
      {passages.map((passage, index) => (
        <PassageText key={index} passage={passage} />
      ))}
    </Column>
  );
}

/** Shows `source` as plain text until the parser has loaded. */
export function Markdown({ source }: MarkdownProps): ReactNode {
  return (
    <Suspense fallback={<Text>{source}</Text>}>
      <ParsedMarkdown source={source} />
    </Suspense>
  );
}
