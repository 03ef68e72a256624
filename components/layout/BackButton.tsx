import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';

export function BackButton({
  label,
  icon = 'chevron-back',
}: {
  label?: string;
  icon?: 'chevron-back' | 'close';
}): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      label={label ?? t('common.back')}
      icon={icon}
      color="onFill"
      onPress={() => navigation.goBack()}
    />
  );
}
