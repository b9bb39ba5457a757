import { VERDICT_TEXTS } from '@ptarmigan/domain/credentials/verdictText';
import type { Verification } from '@ptarmigan/domain/credentials/verifyCode';

import type { Check } from './verifier';

/** `tone` selects colours in styles.css, and `icon` a symbol in index.html. */
interface Appearance {
  tone: 'success' | 'warning' | 'danger' | 'neutral';
  icon: string;
}

interface CheckDescription extends Appearance {
  label: string;
  explanation: string;
}

const APPEARANCES: Record<Verification['verdict'], Appearance> = {
  active: { tone: 'success', icon: 'check' },
  notYetValid: { tone: 'warning', icon: 'clock' },
  expired: { tone: 'danger', icon: 'clock' },
  used: { tone: 'neutral', icon: 'minus' },
  revoked: { tone: 'danger', icon: 'ban' },
  withdrawn: { tone: 'warning', icon: 'minus' },
  malformed: { tone: 'warning', icon: 'question' },
  badSignature: { tone: 'danger', icon: 'cross' },
  unknownKey: { tone: 'danger', icon: 'cross' },
  cannotCheck: { tone: 'warning', icon: 'question' },
};

/** Not the green Valid, which would let a second animal pass at a glance. */
const VALIDATED_DESCRIPTION: CheckDescription = {
  label: 'Validated',
  explanation: 'A kill has been recorded on it. Compare the date with the animal.',
  tone: 'neutral',
  icon: 'check',
};

export function describeCheck({ verification, stage }: Check): CheckDescription {
  const { verdict } = verification;
  const isValidated = verification.verdict === 'active' && verification.validationDate !== null;
  const description = isValidated
    ? VALIDATED_DESCRIPTION
    : { ...VERDICT_TEXTS[verdict], ...APPEARANCES[verdict] };
  if (stage === 'final' || stage === 'offline') return description;

  const explanation = 'Still checking with the agency. This result may change.';
  return description.tone === 'success'
    ? { label: 'Valid so far', explanation, tone: 'warning', icon: 'clock' }
    : { ...description, explanation };
}
