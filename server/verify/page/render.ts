import {
  describeSignedFields,
  type LabelledValue,
} from '@ptarmigan/domain/credentials/describeFields';
import type { SignedFields } from '@ptarmigan/domain/credentials/signedCode';
import { VERDICT_TEXTS } from '@ptarmigan/domain/credentials/verdictText';
import type { Verification } from '@ptarmigan/domain/credentials/verifyCode';
import { formatAlaskaDateTime } from '@ptarmigan/domain/dates/alaskaTime';
import { MILLISECONDS_PER_DAY } from '@ptarmigan/domain/dates/calendarDate';
import { formatAge } from '@ptarmigan/domain/dates/formatAge';

import { elements, setText } from './elements';
import type { DataState, VerifierState } from './verifier';

const STALE_LIST_AGE_MS = MILLISECONDS_PER_DAY;
const CLOCK_SKEW_TOLERANCE_MS = 5 * 60_000;

/** `tone` selects colours in styles.css, and `icon` a symbol in index.html. */
const APPEARANCES: Record<Verification['verdict'], { tone: string; icon: string }> = {
  active: { tone: 'success', icon: 'check' },
  notYetValid: { tone: 'warning', icon: 'clock' },
  expired: { tone: 'danger', icon: 'clock' },
  used: { tone: 'neutral', icon: 'minus' },
  revoked: { tone: 'danger', icon: 'ban' },
  withdrawn: { tone: 'danger', icon: 'ban' },
  malformed: { tone: 'danger', icon: 'cross' },
  badSignature: { tone: 'danger', icon: 'cross' },
  unknownKey: { tone: 'danger', icon: 'cross' },
  cannotCheck: { tone: 'warning', icon: 'question' },
};

function createField({ label, value }: LabelledValue): HTMLElement {
  const term = document.createElement('dt');
  term.textContent = label;
  const description = document.createElement('dd');
  description.textContent = value;
  const field = document.createElement('div');
  field.append(term, description);
  return field;
}

function renderHolder(fields: SignedFields | null): void {
  elements.holder.hidden = fields === null;
  setText(elements.holderName, fields?.name ?? '');
  setText(elements.credentialType, fields?.type ?? '');
  elements.fields.replaceChildren(...(fields ? describeSignedFields(fields) : []).map(createField));
}

function renderVerification(verification: Verification | null): void {
  elements.result.hidden = verification === null;
  renderHolder(verification?.fields ?? null);
  const text = verification && VERDICT_TEXTS[verification.verdict];
  setText(elements.verdictLabel, text?.label ?? '');
  setText(elements.verdictExplanation, text?.explanation ?? '');
  if (verification === null) return;

  const { tone, icon } = APPEARANCES[verification.verdict];
  elements.verdict.dataset.tone = tone;
  elements.verdictIcon.setAttribute('href', `#icon-${icon}`);
  setText(elements.checkedAt, `Checked ${formatAlaskaDateTime(verification.checkedAt)}`);
}

function describeOfflineStatus({ data, isStored, updateStatus }: DataState): string {
  if (data === null) return updateStatus === 'failed' ? 'Connect once to get it.' : '';
  const isPageStored = 'serviceWorker' in navigator && navigator.serviceWorker.controller !== null;
  const readiness =
    isStored && isPageStored ? 'Ready to work offline.' : 'Not saved for offline use.';
  return updateStatus === 'failed' ? `No connection. ${readiness}` : readiness;
}

function renderDataStatus(state: DataState): void {
  const { data, updateStatus } = state;
  const now = new Date();
  const ageMs = data ? now.getTime() - Date.parse(data.revocations.serverTime) : 0;
  const age = data && formatAge(data.revocations.serverTime, now);
  const isStale = ageMs > STALE_LIST_AGE_MS;
  const isMissing = data === null && updateStatus === 'failed';

  setText(elements.issuer, data?.revocations.issuer ?? 'Ptarmigan');
  setText(elements.listAge, age ? `Revocation list updated ${age}` : 'No revocation list yet');
  setText(elements.offlineStatus, describeOfflineStatus(state));
  setText(
    elements.resultWarning,
    isStale ? `The list is from ${age}. Anything revoked or used since then does not show.` : '',
  );
  elements.clockWarning.hidden = ageMs >= -CLOCK_SKEW_TOLERANCE_MS;
  elements.dataStatus.classList.toggle('warning', isStale || isMissing);
  setText(elements.updateButton, updateStatus === 'pending' ? 'Updating' : 'Update');
}

export function renderPage(state: VerifierState): void {
  const { verification } = state;
  elements.introduction.hidden = verification !== null;
  elements.progress.hidden = verification !== 'pending';
  renderVerification(verification === 'pending' ? null : verification);
  renderDataStatus(state);
}
