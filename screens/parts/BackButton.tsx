import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { useTranslator } from '../../context/TranslationContext';

export function BackButton({
  label,
  icon = 'chevron-back',
}: {
  label?: string;
  icon?: 'chevron-back' | 'close';
}): ReactNode {
  const t = useTranslator();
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
