import React from 'react';
import { Image, StyleSheet } from 'react-native';
import { version } from '../../package.json';
import icon from '../assets/icon.png';
import AppText from '../components/AppText';
import Bullets from '../components/Bullets';
import Page from '../components/Page';
import PillButton from '../components/PillButton';
import TopBar from '../components/TopBar';
import { text } from '../config/text';
import { radius } from '../config/theme';
import type { ScreenProps } from '../types/navigation';

const { about } = text;

const AboutScreen: React.FC<ScreenProps<'About'>> = ({ navigation }) => (
  <Page header={<TopBar exit="close" title={about.title} />}>
    <Image source={icon} style={styles.icon} aria-hidden />
    <AppText tone="inkQuiet" centred>
      {text.appName} · {about.version(version)}
    </AppText>
    <AppText centred>{about.summary}</AppText>
    <AppText variant="title" role="heading">
      {about.limitsTitle}
    </AppText>
    <Bullets items={about.limits} />
    <AppText variant="title" role="heading">
      {about.creditsTitle}
    </AppText>
    <Bullets items={about.credits} />
    <PillButton
      kind="link"
      label={about.licences}
      onPress={() => navigation.navigate('Licences')}
    />
  </Page>
);

const styles = StyleSheet.create({
  icon: { alignSelf: 'center', width: 80, height: 80, borderRadius: radius.card },
});

export default AboutScreen;
