import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { StyleSheet, View } from 'react-native';
import { text } from '../config/text';
import { space, TOUCH_TARGET } from '../config/theme';
import AppText from './AppText';
import Chip from './Chip';

interface Props {
  title?: string;
  /** `close` is at the right, for screens that lie over another. */
  exit?: 'back' | 'close';
  /** Takes the title's place. */
  children?: React.ReactNode;
}

const TopBar: React.FC<Props> = ({ title, exit = 'back', children }) => {
  const navigation = useNavigation();
  return (
    <View style={[styles.bar, exit === 'close' && styles.mirrored]}>
      <Chip
        iconOnly
        icon={exit === 'back' ? 'chevron-left' : 'xmark'}
        label={text[exit]}
        onPress={() => navigation.goBack()}
      />
      <View style={styles.middle}>
        {children}
        {title && (
          <AppText variant="title" role="heading" centred>
            {title}
          </AppText>
        )}
      </View>
      <View style={styles.balance} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    paddingHorizontal: space.medium,
    paddingVertical: space.small,
  },
  mirrored: { flexDirection: 'row-reverse' },
  middle: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
  // Centres the title, and gives way to a long one.
  balance: { width: TOUCH_TARGET, flexShrink: 1000 },
});

export default TopBar;
