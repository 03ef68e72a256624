import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ZoomableFigure } from '../components/figure/ZoomableFigure';
import { BackButton } from '../components/layout/BackButton';
import { Footer } from '../components/layout/Footer';
import { ScreenFrame } from '../components/layout/ScreenFrame';
import { QueryFallback } from '../components/QueryFallback';
import { ThemedText } from '../components/ThemedText';
import { useColors } from '../context/ThemeContext';
import type { Size } from '../domain/zoom';
import { useFigure } from '../hooks/contentQueries';
import type { RootScreenProps } from '../navigation/routes';

/** The title is generic: the figure's name would give an exam answer away. */
export function FigureViewerScreen({ route }: RootScreenProps<'FigureViewer'>): ReactNode {
  const { t } = useTranslation();
  const backgroundColor = useColors().figureBackground;
  const figureQuery = useFigure(route.params.figureId);
  const [viewport, setViewport] = useState<Size | null>(null);
  return (
    <ScreenFrame title={t('figure.title')} leading={<BackButton label={t('common.close')} icon="close" />}>
      {figureQuery.data ? (
        <View
          testID="figure-viewport"
          onLayout={({ nativeEvent: { layout } }) =>
            setViewport({ width: layout.width, height: layout.height })
          }
          style={[styles.viewport, { backgroundColor }]}
        >
          {viewport && <ZoomableFigure key={viewport.width} figure={figureQuery.data} viewport={viewport} />}
        </View>
      ) : (
        <QueryFallback query={figureQuery} />
      )}
      <Footer>
        <ThemedText variant="caption" color="tertiaryText" isCentered>
          {t('figure.zoomHint')}
        </ThemedText>
      </Footer>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
});
