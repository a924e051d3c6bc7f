import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Photo } from 'likeness-engine';
import React, { useState } from 'react';
import BriefNotices from '../components/BriefNotices';
import { LARGE_TEXT_SCALE, palette } from '../config/theme';
import { OpenPhotoContext } from '../hooks/useOpenPhoto';
import { TextScaleContext } from '../hooks/useTextScale';
import AboutScreen from '../screens/AboutScreen';
import ContactScreen from '../screens/ContactScreen';
import DetectingScreen from '../screens/DetectingScreen';
import EditorScreen from '../screens/EditorScreen';
import HomeScreen from '../screens/HomeScreen';
import LicencesScreen from '../screens/LicencesScreen';
import ProScreen from '../screens/ProScreen';
import SaveScreen from '../screens/SaveScreen';
import SettingsScreen from '../screens/SettingsScreen';
import SharedPhotosScreen from '../screens/SharedPhotosScreen';
import { useAppSelector } from '../store/hooks';
import type { Routes } from '../types/navigation';

const Stack = createNativeStackNavigator<Routes>();
const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: palette.ground } };
const FROM_BELOW = { animation: 'slide_from_bottom', animationDuration: 250 } as const;
// A swipe back would fight the dial and the split line.
const NO_SWIPE = { gestureEnabled: false, animation: 'fade' } as const;

const AppNavigator: React.FC = () => {
  const largeText = useAppSelector(state => state.settings.largeText);
  const openPhoto = useState<Photo | null>(null);
  return (
    <TextScaleContext value={largeText ? LARGE_TEXT_SCALE : 1}>
      <OpenPhotoContext value={openPhoto}>
        <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="Home" component={HomeScreen} />
            <Stack.Screen name="SharedPhotos" component={SharedPhotosScreen} />
            <Stack.Screen name="Detecting" component={DetectingScreen} options={NO_SWIPE} />
            <Stack.Screen name="Editor" component={EditorScreen} options={NO_SWIPE} />
            <Stack.Screen name="Save" component={SaveScreen} />
            <Stack.Screen name="Pro" component={ProScreen} options={FROM_BELOW} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Contact" component={ContactScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Licences" component={LicencesScreen} />
          </Stack.Navigator>
        </NavigationContainer>
      </OpenPhotoContext>
      <BriefNotices />
    </TextScaleContext>
  );
};

export default AppNavigator;
