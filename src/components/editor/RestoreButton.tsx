import React from 'react';
import { StyleSheet, View } from 'react-native';
import { text } from '../../config/text';
import { palette, radius, space } from '../../config/theme';
import AppText from '../AppText';
import Icon from '../Icon';
import Tappable from '../Tappable';

const { restore, restoreCaption } = text.editor;

const RestoreButton: React.FC<{ onPress(): void }> = ({ onPress }) => (
  <Tappable label={`${restore}. ${restoreCaption}`} style={styles.button} onPress={onPress}>
    <Icon name="rotate-left" />
    <View style={styles.words}>
      <AppText variant="strong">{restore}</AppText>
      <AppText variant="small" tone="inkSoft">
        {restoreCaption}
      </AppText>
    </View>
  </Tappable>
);

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    maxWidth: '100%',
    paddingHorizontal: space.large,
    paddingVertical: space.tight,
    borderRadius: radius.pill,
    backgroundColor: palette.control,
  },
  words: { flexShrink: 1 },
});

export default RestoreButton;
