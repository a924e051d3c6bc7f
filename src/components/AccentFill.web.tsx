import React from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../config/theme';

const AccentFill: React.FC = () => <View style={[StyleSheet.absoluteFill, styles.fill]} />;

const styles = StyleSheet.create({
  fill: { backgroundImage: `linear-gradient(to right, ${palette.accent}, ${palette.accentEnd})` },
});

export default AccentFill;
