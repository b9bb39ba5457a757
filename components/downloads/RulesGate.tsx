import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { useDocument } from '@/hooks/useDocuments';
import { usePackages } from '@/hooks/usePackages';
import { useOptionalRules } from '@/hooks/useRules';
import { selectRulesFailure } from '@/state/packages/selectors';

interface RulesGateProps {
  /** A document that `children` cannot do without. */
  document?: 'outlines' | 'sections';
  children: ReactNode;
}

const LOADING_STATE = <LoadingState message="Loading regulations" />;

/** Takes the place of rules that are not on this phone, and says why they are not arriving. */
export function RulesPlaceholder(): ReactNode {
  const failure = usePackages(selectRulesFailure);
  const isUnpublished = usePackages(({ versions }) => versions?.packages.length === 0);
  const isChecking = usePackages((packages) => packages.isCheckingRules);
  const syncWithServer = usePackages((packages) => packages.syncWithServer);
  if (!failure && !isUnpublished) return LOADING_STATE;

  const button = (
    <Button label="Try again" busy={isChecking} onPress={() => void syncWithServer()} />
  );
  if (!failure) {
    return (
      <EmptyState
        icon="book-clock-outline"
        tone="amber"
        title="Nothing published yet"
        message="The agency has not published regulations here. Use its printed regulations for now."
      >
        {button}
      </EmptyState>
    );
  }
  const isOffline = failure.reason === 'unreachable';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone="amber"
      title={isOffline ? 'Not on this phone yet' : 'Regulations could not be loaded'}
      message={
        isOffline
          ? 'These regulations load by themselves when you have a signal, and then work without one.'
          : failure.message
      }
    >
      {button}
    </EmptyState>
  );
}

function DocumentGate({ document, children }: Required<RulesGateProps>): ReactNode {
  const { status } = useDocument(document);
  if (status === 'loading') return LOADING_STATE;
  return status === 'missing' ? <RulesPlaceholder /> : children;
}

/** Renders `children` once the rules are available to `useRules`, and `document` is held. */
export function RulesGate({ document, children }: RulesGateProps): ReactNode {
  if (!useOptionalRules()) return <RulesPlaceholder />;
  return document ? <DocumentGate document={document}>{children}</DocumentGate> : children;
}
