import type { TextFieldProps } from '@/components/ui/TextField';

// A birth date is quicker to type than to scroll to in a calendar.
export const BIRTH_DATE_FIELD: TextFieldProps = {
  label: 'Date of birth',
  placeholder: 'MM/DD/YYYY',
  hint: 'Month first, such as 04/23/1985.',
  keyboardType: 'numbers-and-punctuation',
  autoCorrect: false,
};

export const CODE_FIELD: TextFieldProps = {
  label: 'Code',
  placeholder: 'XXXX-XXXX-XXXX',
  hint: 'Dashes and capitals are optional.',
  autoComplete: 'one-time-code',
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoFocus: true,
};
