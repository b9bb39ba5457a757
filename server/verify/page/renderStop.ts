import { describeValidation } from '@ptarmigan/domain/credentials/verdictText';
import { formatDate } from '@ptarmigan/domain/dates/calendarDate';

import { describeCheck } from './describeCheck';
import { createElement, elements } from './elements';
import type { Check } from './verifier';

function describeHolder({ verification: { fields } }: Check): string {
  return fields ? `${fields.name} · ${formatDate(fields.dob)}` : 'Holder unknown';
}

function createRow(check: Check): HTMLElement {
  const { fields } = check.verification;
  const { label, tone } = describeCheck(check);
  const badge = createElement('strong', label);
  badge.dataset.tone = tone;
  const lines = [
    fields?.type ?? 'Unverified code',
    fields?.number,
    describeValidation(check.verification)?.label,
    check.stage === 'offline' ? 'By the stored list, which may be outdated' : undefined,
  ].filter((line) => line !== undefined);
  const summary = createElement('div', ...lines.map((line) => createElement('p', line)));
  return createElement('li', summary, badge);
}

/** Lists `checks` by holder, so that a ticket in another name stands apart from the licence. */
export function renderStop(checks: Check[]): void {
  const holders = [...new Set(checks.map(describeHolder))];
  elements.stop.hidden = checks.length === 0;
  elements.stopResults.replaceChildren(
    ...holders.flatMap((holder) => {
      const rows = checks.filter((check) => describeHolder(check) === holder).map(createRow);
      return [createElement('h3', holder), createElement('ul', ...rows)];
    }),
  );
}
