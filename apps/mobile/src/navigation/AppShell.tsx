import Ionicons from '@expo/vector-icons/Ionicons';
import { useIsRestoring } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { View } from 'react-native';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Toast } from '../components/Toast';
import { makeStyles, MAX_APP_WIDTH, SHADOW } from '../constants/theme';
import { CrashBoundary } from './CrashBoundary';
import { RootNavigator } from './RootNavigator';

/** Holds the splash until the offline cache and the icons are read, then draws the app's column. */
export const AppShell = () => {
  const styles = useStyles();
  const isRestoring = useIsRestoring();
  const [iconsLoaded, iconsError] = useFonts(Ionicons.font);
  const isReady = !isRestoring && (iconsLoaded || iconsError !== null);

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  return (
    <View style={styles.window}>
      <View style={styles.column}>
        <CrashBoundary>{isReady && <RootNavigator />}</CrashBoundary>
        <Toast />
      </View>
      <ConfirmDialog />
    </View>
  );
};

const useStyles = makeStyles((palette) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: palette.well },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_APP_WIDTH,
    backgroundColor: palette.canvas,
    boxShadow: SHADOW.high,
  },
}));
