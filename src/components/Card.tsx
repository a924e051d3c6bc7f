import React from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { palette, radius, space } from '../config/theme';

const Card: React.FC<ViewProps> = ({ style, ...props }) => (
  <View style={[styles.card, style]} {...props} />
);

const styles = StyleSheet.create({
  card: {
    gap: space.medium,
    padding: space.large,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.raised,
  },
});

export default Card;
