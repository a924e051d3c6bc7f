import React from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radius, space } from '../../config/theme';

interface Props {
  /** Stays in sight when the rest must scroll. */
  footer: React.ReactNode;
  children: React.ReactNode;
}

const Sheet: React.FC<Props> = ({ footer, children }) => (
  <View style={[styles.sheet, { paddingBottom: useSafeAreaInsets().bottom + space.medium }]}>
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
    <View style={styles.footer}>{footer}</View>
  </View>
);

const styles = StyleSheet.create({
  sheet: {
    maxHeight: '52%',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    overflow: 'hidden',
    backgroundColor: palette.raised,
  },
  content: { gap: space.tight, paddingHorizontal: space.margin, paddingTop: space.large },
  footer: { paddingHorizontal: space.margin, paddingTop: space.medium },
});

export default Sheet;
