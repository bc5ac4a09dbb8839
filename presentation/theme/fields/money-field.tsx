import type { ReactElement } from 'react';

import { TextField, type TextFieldProps } from './text-field';

/** A rupee amount as typed. The form's schema parses the text into paise. */
export function MoneyField(props: TextFieldProps): ReactElement {
  return <TextField prefix="₹" inputMode="decimal" autoCorrect={false} selectTextOnFocus {...props} />;
}
