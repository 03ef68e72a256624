import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../Button';

export function WatchOrderButton({ figureId }: { figureId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('intersections.watchOrder')}
      variant="tonal"
      leadingIcon="play"
      onPress={() => navigation.navigate('Intersection', { figureId })}
    />
  );
}
