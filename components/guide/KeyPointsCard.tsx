import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { parseLesson } from '../../domain/lesson';
import type { TopicProgress } from '../../domain/topicProgress';
import { Card } from '../Card';
import { LessonBlocks } from '../lesson/LessonBlocks';
import { TopicStatRow } from '../topic/TopicStatRow';

export function KeyPointsCard({ topic, keyPoints }: { topic: TopicProgress; keyPoints: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <View>
      <TopicStatRow
        isFirst
        topic={topic}
        onPress={() => navigation.navigate('TopicDetail', { topicId: topic.id })}
      />
      <Card style={styles.lowerHalf}>
        <LessonBlocks blocks={parseLesson(keyPoints)} scopeIds={[topic.id]} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  lowerHalf: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
});
