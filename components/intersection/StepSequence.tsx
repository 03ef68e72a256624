import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { IntersectionStep } from '../../domain/intersection';
import { Badge } from '../Badge';
import { Icon } from '../Icon';

/** The order of passage as chips. Steps after `stepNumber` hide their letters. */
export function StepSequence({
  steps,
  stepNumber,
}: {
  steps: IntersectionStep[];
  stepNumber: number;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.sequence}>
      {steps.map(({ letters, movement }, index) => (
        <Fragment key={index}>
          {index > 0 && <Icon name="chevron-forward" color="tertiaryText" size={12} />}
          {index < stepNumber ? (
            <Badge
              label={t(`intersections.chip.${movement}`, { letters: letters.join(' + ') })}
              tone={index + 1 === stepNumber ? 'filled' : 'accent'}
            />
          ) : (
            <Badge label={t('readiness.unknownValue')} />
          )}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sequence: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
