import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { radius, sizes, tones, type Tone } from '../constants/theme';
import { useColors } from '../context/ThemeContext';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

export function IconTile({
  icon,
  tone = 'accent',
  size = sizes.touchTarget,
  isRound,
}: IconTileProps): ReactNode {
  const { foreground, background } = tones[tone];
  const backgroundColor = useColors()[background];
  return (
    <View style={[styles.tile, isRound && styles.round, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} color={foreground} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
  round: { borderRadius: radius.round },
});
