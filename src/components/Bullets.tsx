import React from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../config/theme';
import AppText from './AppText';

const Bullets: React.FC<{ items: string[] }> = ({ items }) => (
  <View style={styles.list}>
    {items.map(item => (
      <View key={item} style={styles.item}>
        <AppText tone="accent" aria-hidden>
          •
        </AppText>
        <AppText tone="inkSoft" style={styles.words}>
          {item}
        </AppText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: { gap: space.small },
  item: { flexDirection: 'row', gap: space.small },
  words: { flex: 1 },
});

export default Bullets;
