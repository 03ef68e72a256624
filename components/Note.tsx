import type { ReactNode } from 'react';

import { Card } from './Card';
import { ThemedText } from './ThemedText';
import { tones, type Tone } from '../constants/theme';

export function Note({ text, tone = 'neutral' }: { text: string; tone?: Tone }): ReactNode {
  return (
    <Card fill={tones[tone].background}>
      <ThemedText variant="caption" color={tones[tone].foreground}>
        {text}
      </ThemedText>
    </Card>
  );
}
