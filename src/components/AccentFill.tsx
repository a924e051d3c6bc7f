import React from 'react';
import { StyleSheet } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { palette } from '../config/theme';

const COLOURS = [palette.accent, palette.accentEnd];
const LEFT = { x: 0, y: 0 };
const RIGHT = { x: 1, y: 0 };

const AccentFill: React.FC = () => (
  <LinearGradient colors={COLOURS} start={LEFT} end={RIGHT} style={StyleSheet.absoluteFill} />
);

export default AccentFill;
