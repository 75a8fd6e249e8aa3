import { Platform } from 'react-native';
import { BufferedTextField } from '../controls';

export interface QuantityProps {
  label: string;
  /** Null shows `placeholder`, as for a selection with mixed values. */
  value: number | null;
  placeholder?: string;
  autoFocus?: boolean;
  /** Returns an error message if it refuses `value`. */
  onCommit: (value: number) => string | undefined;
}

interface QuantityFieldProps extends QuantityProps {
  suffix?: string;
  formatValue: (value: number) => string;
  parseText: (text: string) => number | undefined;
  invalidTextMessage: string;
}

// The numeric keypads lack the foot, inch and fraction marks, and on iOS the minus sign.
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation';

export function QuantityField({
  value,
  onCommit,
  formatValue,
  parseText,
  invalidTextMessage,
  ...fieldProps
}: QuantityFieldProps): React.JSX.Element {
  return (
    <BufferedTextField
      {...fieldProps}
      autoCapitalize="none"
      keyboardType={KEYBOARD_TYPE}
      value={value === null ? '' : formatValue(value)}
      onCommit={text => {
        const parsedValue = parseText(text);
        return parsedValue === undefined ? invalidTextMessage : onCommit(parsedValue);
      }}
    />
  );
}
