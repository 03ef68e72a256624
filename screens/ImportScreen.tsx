import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../components/chart/ProgressBar';
import { Heading } from '../components/Heading';
import { BrandHeader } from '../components/layout/BrandHeader';
import { ScrollColumn } from '../components/layout/Column';
import { Sheet } from '../components/layout/Sheet';
import { ThemedText } from '../components/ThemedText';
import { spacing } from '../constants/theme';
import { useContentMeta } from '../hooks/contentQueries';

export function ImportScreen({ importedCount }: { importedCount: number }): ReactNode {
  const { t } = useTranslation();
  const { questionTotal } = useContentMeta();
  return (
    <Sheet header={<BrandHeader />}>
      <ScrollColumn contentContainerStyle={styles.content}>
        <Heading variant="heading" isCentered>
          {t('import.title')}
        </Heading>
        <ThemedText color="secondaryText" isCentered>
          {t('import.message')}
        </ThemedText>
        <View
          accessible
          role="progressbar"
          aria-label={t('import.title')}
          aria-valuemin={0}
          aria-valuemax={questionTotal}
          aria-valuenow={importedCount}
          style={styles.progress}
        >
          <ProgressBar fraction={importedCount / questionTotal} />
          <ThemedText variant="caption" color="tertiaryText" isCentered>
            {t('import.progress', { value: importedCount, total: questionTotal })}
          </ThemedText>
        </View>
      </ScrollColumn>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingBottom: 2 * spacing.xxl },
  progress: { gap: spacing.md, padding: spacing.lg },
});
