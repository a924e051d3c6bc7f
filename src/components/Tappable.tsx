import React from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from '../config/theme';

export interface TappableProps extends Omit<PressableProps, 'style'> {
  /** Required, so that no control goes unnamed. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

const Tappable: React.FC<TappableProps> = ({ label, style, disabled, ...props }) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
    {...props}
  />
);

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  dimmed: { opacity: 0.6 },
});

export default Tappable;
