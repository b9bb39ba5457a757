import { STATEWIDE_PACKAGE_ID } from '@ptarmigan/domain/packages/packageFile';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { useDocument } from '@/hooks/useDocuments';
import { useRegionRules } from '@/hooks/useRegionRules';
import type { RulesFailure } from '@/state/packages/packagesData';

interface FailureAppearance {
  icon: IconName;
  title: string;
  /** Replaces the failure's own message. */
  message?: string;
  actionLabel: string;
}

const FAILURE_APPEARANCES: Record<RulesFailure['reason'], FailureAppearance> = {
  offline: {
    icon: 'cloud-off-outline',
    title: 'Connect once to get started',
    message: 'Regulations and maps are not on this phone yet. They load when you have a signal.',
    actionLabel: 'Try again',
  },
  notPublished: {
    icon: 'book-clock-outline',
    title: 'Nothing published yet',
    message: 'The agency has not published regulations here. Use its printed regulations for now.',
    actionLabel: 'Check again',
  },
  damaged: {
    icon: 'file-alert-outline',
    title: 'Regulations are damaged',
    actionLabel: 'Download again',
  },
  other: {
    icon: 'alert-circle-outline',
    title: 'Regulations could not be opened',
    actionLabel: 'Try again',
  },
};

interface RulesGateProps {
  /** A document that `children` cannot do without. */
  document?: 'outlines' | 'sections';
  children: ReactNode;
}

/** Renders `children` once the rules are available to `useRules`, and `document` is held. */
export function RulesGate({ document = 'sections', children }: RulesGateProps): ReactNode {
  const result = useRegionRules(STATEWIDE_PACKAGE_ID);
  if (useDocument(document).status === 'current') return children;
  if (result.status !== 'failed') return <LoadingState message="Loading regulations" />;

  const { icon, title, message, actionLabel } = FAILURE_APPEARANCES[result.reason];
  return (
    <EmptyState icon={icon} tone="amber" title={title} message={message ?? result.message}>
      <Button label={actionLabel} onPress={result.retry} />
    </EmptyState>
  );
}
