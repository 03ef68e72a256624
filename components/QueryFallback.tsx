import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { ErrorPanel } from './ErrorPanel';
import { Column } from './layout/Column';

const SKELETON_DELAY_MS = 200;
const SKELETON_CARD_HEIGHTS = [120, 76, 76];

export interface QueryStatus {
  isError: boolean;
  refetch: () => unknown;
}

function DelayedSkeleton(): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsVisible(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);

  if (!isVisible) return null;
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {SKELETON_CARD_HEIGHTS.map((height, index) => (
        <Card key={index} fill="surfaceVariant" style={{ height }} />
      ))}
    </Column>
  );
}

/** What a screen shows in place of a query's data: a skeleton while it loads, a retry when it has failed. */
export function QueryFallback({ query }: { query: QueryStatus }): ReactNode {
  return (
    <View style={styles.area}>
      {query.isError ? <ErrorPanel kind="read" onRetry={() => query.refetch()} /> : <DelayedSkeleton />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
});
