import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { spacing } from '../constants/theme';

export interface ButtonPairProps {
  primary: ButtonProps;
  secondary?: ButtonProps;
}

/** Two buttons side by side, or one above the other when their labels do not fit. */
export function ButtonPair({ primary, secondary }: ButtonPairProps): ReactNode {
  return (
    <View style={styles.row}>
      {secondary && <Button variant="neutral" {...secondary} style={styles.button} />}
      <Button {...primary} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap-reverse', columnGap: spacing.md, rowGap: spacing.sm },
  button: { flexGrow: 1 },
});
