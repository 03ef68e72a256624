import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxFontScale, spacing } from '../../constants/theme';
import { useColors } from '../../context/ThemeContext';
import type { NextStep } from '../../domain/course';
import { useNextStepDisplay } from '../../hooks/useNextStepDisplay';
import { useHasLargeText } from '../../hooks/windowSize';
import { Button } from '../Button';
import { Card } from '../Card';
import { FigureThumbnail } from '../figure/FigureThumbnail';
import { IconTile } from '../IconTile';
import { PageTitle } from '../layout/PageTitle';
import { MaxFontScaleContext, ThemedText } from '../ThemedText';

const PICTURE_SIZE = 56;

export function NextStepCard({ nextStep }: { nextStep: NextStep }): ReactNode {
  const borderColor = useColors().accent;
  const hasLargeText = useHasLargeText();
  const { overline, title, subtitle, thumbnailAssetName, icon, actionLabel, runAction } =
    useNextStepDisplay(nextStep);
  const picture = thumbnailAssetName ? (
    <FigureThumbnail assetName={thumbnailAssetName} size={PICTURE_SIZE} />
  ) : (
    <IconTile icon={icon} size={PICTURE_SIZE} />
  );
  return (
    <Card style={{ borderColor }}>
      <View style={styles.row}>
        {!hasLargeText && picture}
        <View style={styles.texts}>
          <PageTitle overline={overline} title={title} variant="title" />
          {subtitle && (
            <ThemedText variant="caption" color="tertiaryText" maxFontSizeMultiplier={maxFontScale.pinned}>
              {subtitle}
            </ThemedText>
          )}
        </View>
      </View>
      <MaxFontScaleContext value={maxFontScale.pinned}>
        <Button label={actionLabel} trailingIcon="arrow-forward" onPress={runAction} />
      </MaxFontScaleContext>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
