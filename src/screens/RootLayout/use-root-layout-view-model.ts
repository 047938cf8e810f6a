import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { useServices } from '../../contexts/services-context';
import { createStore } from '../../store/create-store';
import { cleanUpStorage } from '../../store/startup-thunks';
import { APP_FONTS } from '../../styles/fonts';

/** Keeps the splash screen up until the fonts are loaded and the storage is consistent. */
export function useRootLayoutViewModel() {
  const services = useServices();
  const [store] = useState(() => createStore(services));
  const [isStorageReady, setIsStorageReady] = useState(false);
  const [areFontsLoaded, fontError] = useFonts(APP_FONTS);
  const isReady = isStorageReady && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    void store.dispatch(cleanUpStorage()).then(() => setIsStorageReady(true));
  }, [store]);

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return { store, isReady };
}
