import type { ColorName, Tone } from '../../constants/theme';
import type { TopicLevel } from '../../domain/topicProgress';

export const LEVEL_TONES: Record<TopicLevel, Tone> = {
  unanswered: 'neutral',
  undetermined: 'neutral',
  weak: 'warning',
  strong: 'success',
};

export const LEVEL_BAR_COLORS: Record<TopicLevel, ColorName> = {
  unanswered: 'controlOutline',
  undetermined: 'controlOutline',
  weak: 'warningGraphic',
  strong: 'success',
};
