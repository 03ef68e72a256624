import type { Tone } from '../../constants/theme';
import type { TopicLevel } from '../../domain/topicProgress';

export const LEVEL_TONES: Record<TopicLevel, Tone> = {
  unanswered: 'neutral',
  undetermined: 'accent',
  weak: 'warning',
  strong: 'success',
};
