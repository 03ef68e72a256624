import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { IconButton } from '../../components/IconButton';
import { useTranslator } from '../../context/TranslationContext';

export function SearchButton(): ReactNode {
  const t = useTranslator();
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
