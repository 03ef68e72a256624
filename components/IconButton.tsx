import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';
import { radius, sizes, type ColorName } from '../constants/theme';
import { useColors } from '../context/ThemeContext';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  color?: ColorName;
  background?: ColorName;
}

export function IconButton({
  icon,
  color = 'accent',
  background = 'transparent',
  style,
  ...touchableProps
}: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      {...touchableProps}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        touchableProps.disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} color={color} size={24} />
    </Touchable>
  );
}

/** An icon button that stands beside a `Button`. */
export function FooterIconButton(props: IconButtonProps): ReactNode {
  return <IconButton color="text" background="surfaceVariant" {...props} style={styles.footerButton} />;
}

const styles = StyleSheet.create({
  footerButton: { width: 60 },
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  disabled: { opacity: 0.35 },
});
