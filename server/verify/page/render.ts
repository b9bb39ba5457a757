import {
  describeSignedFields,
  type LabelledValue,
} from '@ptarmigan/domain/credentials/describeFields';
import type { SignedFields } from '@ptarmigan/domain/credentials/signedCode';
import { describeValidation } from '@ptarmigan/domain/credentials/verdictText';
import { formatAlaskaDateTime } from '@ptarmigan/domain/dates/alaskaTime';
import { MILLISECONDS_PER_DAY } from '@ptarmigan/domain/dates/calendarDate';
import { formatAge } from '@ptarmigan/domain/dates/formatAge';

import { describeCheck } from './describeCheck';
import { createElement, elements, setText } from './elements';
import { renderStop } from './renderStop';
import type { Check, DataState, VerifierState } from './verifier';

const STALE_LIST_AGE_MS = MILLISECONDS_PER_DAY;
const CLOCK_SKEW_TOLERANCE_MS = 5 * 60_000;

function createField({ label, value }: LabelledValue): HTMLElement {
  return createElement('div', createElement('dt', label), createElement('dd', value));
}

function renderHolder(fields: SignedFields | null): void {
  elements.holder.hidden = fields === null;
  setText(elements.holderName, fields?.name ?? '');
  setText(elements.credentialType, fields?.type ?? '');
  elements.fields.replaceChildren(...(fields ? describeSignedFields(fields) : []).map(createField));
}

function renderCheck(check: Check | null): void {
  elements.result.hidden = check === null;
  renderHolder(check?.verification.fields ?? null);
  const description = check && describeCheck(check);
  setText(elements.verdictLabel, description?.label ?? '');
  setText(elements.verdictExplanation, description?.explanation ?? '');
  if (!check || !description) return;

  elements.verdict.dataset.tone = description.tone;
  elements.verdictIcon.setAttribute('href', `#icon-${description.icon}`);
  const validation = describeValidation(check.verification);
  elements.validation.hidden = validation === null;
  setText(elements.validationLabel, validation?.label ?? '');
  setText(elements.validationExplanation, validation?.explanation ?? '');
  setText(elements.checkedAt, `Checked ${formatAlaskaDateTime(check.verification.checkedAt)}`);
}

function describeOfflineStatus({ data, isStored, updateStatus }: DataState): string {
  if (data === null) return updateStatus === 'failed' ? 'Connect once to get it.' : '';
  const isPageStored = 'serviceWorker' in navigator && navigator.serviceWorker.controller !== null;
  const readiness =
    isStored && isPageStored ? 'Ready to work offline.' : 'Not saved for offline use.';
  return updateStatus === 'failed' ? `No connection. ${readiness}` : readiness;
}

function renderDataStatus(state: VerifierState): void {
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
    state.currentCheck?.stage === 'offline'
      ? `The list is from ${age}. Anything revoked, validated or used since then does not show.`
      : '',
  );
  elements.resultWarning.classList.toggle('warning', isStale);
  elements.clockWarning.hidden = ageMs >= -CLOCK_SKEW_TOLERANCE_MS;
  elements.dataStatus.classList.toggle('warning', isStale || isMissing);
  setText(elements.updateButton, updateStatus === 'pending' ? 'Updating' : 'Update');
}

export function renderPage(state: VerifierState): void {
  const { currentCheck, checks } = state;
  const isWaiting = currentCheck?.stage === 'waiting';
  elements.introduction.hidden = currentCheck !== null;
  elements.progress.hidden = !isWaiting;
  renderCheck(isWaiting ? null : currentCheck);
  renderStop(checks.filter(({ stage }) => stage !== 'waiting'));
  renderDataStatus(state);
}
