import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { monitor } from '@platform/monitor';
import { fontFiles } from '@theme/typography';

void preventAutoHideAsync();

/** Holds the splash screen until the fonts and the user's own data are in. */
export function useStartup(): boolean {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const [dataLoaded, setDataLoaded] = useState(false);
  const ready = dataLoaded && (fontsLoaded || fontError !== null);

  useEffect(() => void monitor.loadAndSaveUserData().then(() => setDataLoaded(true)), []);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  return ready;
}
