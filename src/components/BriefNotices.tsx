import React from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager, { Toast } from 'toastify-react-native';
import { palette, space, TOUCH_TARGET } from '../config/theme';
import AppText from './AppText';
import Card from './Card';

const SHOWN_MS = 4000;

export function showBriefly(notice: string) {
  Toast.show({ type: 'info', text1: notice, visibilityTime: SHOWN_MS });
  AccessibilityInfo.announceForAccessibility(notice);
}

const config = {
  info: ({ text1 }: { text1?: string }) => (
    <Card role="alert" style={styles.notice}>
      <AppText variant="strong" tone="inkOnAccent">
        {text1}
      </AppText>
    </Card>
  ),
};

const BriefNotices: React.FC = () => {
  const belowTopBar = useSafeAreaInsets().top + TOUCH_TARGET + space.margin;
  return (
    <ToastManager
      config={config}
      useModal={false}
      showProgressBar={false}
      topOffset={belowTopBar}
    />
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.margin, backgroundColor: palette.ink },
});

export default BriefNotices;
