import React from 'react';
import { StyleSheet, View } from 'react-native';
import { palette } from '../config/theme';

interface Props {
  label: string;
  share: number;
}

const ProgressBar: React.FC<Props> = ({ label, share }) => (
  <View
    accessible
    role="progressbar"
    aria-label={label}
    aria-valuemin={0}
    aria-valuemax={100}
    aria-valuenow={Math.round(share * 100)}
    style={styles.track}
  >
    <View style={[styles.done, { width: `${share * 100}%` }]} />
  </View>
);

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: palette.control },
  done: { height: '100%', backgroundColor: palette.accent },
});

export default ProgressBar;
