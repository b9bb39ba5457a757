import { RESIDENCY_LABELS } from '../accounts/user';
import { formatDate } from '../dates/calendarDate';
import type { SignedFields } from './signedCode';

export interface LabelledValue {
  label: string;
  value: string;
}

/** The signed fields below the name and type, as every display of a credential lists them. */
export function describeSignedFields(fields: SignedFields): LabelledValue[] {
  return [
    { label: 'Number', value: fields.number },
    { label: 'Date of birth', value: formatDate(fields.dob) },
    { label: 'Valid from', value: formatDate(fields.validFrom) },
    {
      label: 'Valid to',
      value: fields.validTo === null ? 'No expiry' : formatDate(fields.validTo),
    },
    { label: 'Residency', value: RESIDENCY_LABELS[fields.residency] },
    { label: 'Issued', value: formatDate(fields.issueDate) },
  ];
}
