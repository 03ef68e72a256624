import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { maxFontScale, radius, sizes, spacing, textStyles } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import { MAX_QUERY_LENGTH } from '../../domain/search';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

export function SearchField({
  value,
  onChange,
}: {
  value: string;
  onChange: (value: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface }]}>
      <Icon name="search-outline" color="tertiaryText" size={20} />
      <TextInput
        autoFocus
        aria-label={t('search.field')}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={maxFontScale.pinned}
        placeholder={t('search.placeholder')}
        placeholderTextColor={colors.tertiaryText}
        value={value}
        onChangeText={onChange}
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          label={t('search.clear')}
          icon="close-circle"
          color="tertiaryText"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: sizes.touchTarget,
    paddingVertical: 0,
    paddingLeft: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: textStyles.reading.fontFamily,
    fontSize: textStyles.reading.fontSize,
  },
});
