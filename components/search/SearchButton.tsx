import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../IconButton';

export function SearchButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      label={t('search.title')}
      icon="search-outline"
      color="onFill"
      onPress={() => navigation.navigate('Search')}
    />
  );
}
