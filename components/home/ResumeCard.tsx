import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslator } from '../../context/TranslationContext';
import type { StudySessionSummary } from '../../domain/session';
import { ProgressBar } from '../chart/ProgressBar';
import { FigureThumbnail } from '../figure/FigureThumbnail';
import { IconTile } from '../IconTile';
import { LinkCard } from '../LinkCard';
import { ThemedText } from '../ThemedText';

export function ResumeCard({
  session,
  onPress,
}: {
  session: StudySessionSummary;
  onPress: () => void;
}): ReactNode {
  const t = useTranslator();
  const { answeredCount, size, thumbnailAssetName } = session;
  const progress = t('home.resume', { value: answeredCount, total: size });
  const title = session.subject ?? t(`study.modes.${session.mode}`);
  const picture = thumbnailAssetName ? (
    <FigureThumbnail assetName={thumbnailAssetName} />
  ) : (
    <IconTile icon="play" size={50} />
  );
  return (
    <LinkCard label={`${progress}, ${title}`} leading={picture} onPress={onPress}>
      <ThemedText variant="overline" color="accent">
        {progress}
      </ThemedText>
      <ThemedText variant="label" style={styles.title}>
        {title}
      </ThemedText>
      <ProgressBar fraction={answeredCount / size} />
    </LinkCard>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: 2 },
});
