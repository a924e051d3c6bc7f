import React from 'react';
import { StyleSheet } from 'react-native';
import { palette, radius, space } from '../config/theme';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';
import Tappable, { type TappableProps } from './Tappable';

interface Props extends TappableProps {
  icon?: IconName;
  isOn?: boolean;
  /** Leaves the label to screen readers, where there is no room for it. */
  iconOnly?: boolean;
}

const Chip: React.FC<Props> = ({ icon, isOn, iconOnly, label, style, ...props }) => {
  const tone = isOn ? 'inkOnAccent' : 'ink';
  return (
    <Tappable label={label} style={[styles.chip, isOn && styles.on, style]} {...props}>
      {icon && <Icon name={icon} size={iconOnly ? 18 : 14} tone={tone} />}
      {!iconOnly && (
        <AppText variant="small" tone={tone} selectable={false} style={styles.label}>
          {label}
        </AppText>
      )}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: space.medium,
    paddingVertical: space.tight,
    borderRadius: radius.pill,
    backgroundColor: palette.control,
  },
  on: { backgroundColor: palette.ink },
  label: { flexShrink: 1, fontWeight: '600' },
});

export default Chip;
