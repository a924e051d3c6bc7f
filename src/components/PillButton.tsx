import React from 'react';
import { StyleSheet } from 'react-native';
import { palette, radius, space } from '../config/theme';
import AccentFill from './AccentFill';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Tappable, { type TappableProps } from './Tappable';

interface Props extends TappableProps {
  /** A screen has one `main` button. */
  kind?: 'main' | 'plain' | 'link';
  icon?: IconName;
}

const TONES = { main: 'inkOnAccent', plain: 'ink', link: 'inkSoft' } as const;

const PillButton: React.FC<Props> = ({ kind = 'main', icon, label, style, ...props }) => (
  <Tappable label={label} style={[styles.pill, styles[kind], style]} {...props}>
    {kind === 'main' && <AccentFill />}
    {icon && <Icon name={icon} tone={TONES[kind]} />}
    <AppText
      variant={kind === 'link' ? 'small' : 'strong'}
      tone={TONES[kind]}
      centred
      style={[styles.label, kind === 'link' && styles.underlined]}
    >
      {label}
    </AppText>
  </Tappable>
);

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    paddingHorizontal: space.large,
    paddingVertical: space.small,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  main: { minHeight: 52, backgroundColor: palette.accent },
  plain: { minHeight: 48, backgroundColor: palette.control },
  link: { paddingHorizontal: space.tight },
  label: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
});

export default PillButton;
