import type { ReactElement } from 'react';
import { Text } from './Text';

/** A large value with a small unit. */
export function Numeral({ value, unit }: { value: string; unit: string }): ReactElement {
  return (
    <Text variant="numeral">
      {value}
      <Text variant="bodyStrong" color="secondaryText" style={UNIT_STYLE}>{` ${unit}`}</Text>
    </Text>
  );
}

// On Android a nested line height replaces the outer one and clips the numeral.
const UNIT_STYLE = { lineHeight: undefined, letterSpacing: 0 };
