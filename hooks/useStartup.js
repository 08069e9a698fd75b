import { Arimo_400Regular } from "@expo-google-fonts/arimo/400Regular";
import { Arimo_700Bold } from "@expo-google-fonts/arimo/700Bold";
import { SquadaOne_400Regular } from "@expo-google-fonts/squada-one/400Regular";
import { useFonts } from "expo-font";
import { useEffect, useState } from "react";

import { removeOtherAccountQueries } from "@/services/queryClient";
import { startQueryPersistence } from "@/services/queryPersistence";
import { restoreStores } from "@/stores/persistedStores";
import { useSessionStore } from "@/stores/session";

/** Loads the fonts, the stores and the query cache, without the network. Returns true when done. */
export const useStartup = () => {
  const [areFontsLoaded, fontError] = useFonts({
    Arimo_400Regular,
    Arimo_700Bold,
    SquadaOne_400Regular,
  });
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const [stopQueryPersistence, cacheRestoration] = startQueryPersistence();
    // An unreadable cache rejects, and is discarded and refetched.
    Promise.allSettled([restoreStores(), cacheRestoration]).then(() => {
      removeOtherAccountQueries(useSessionStore.getState().userId);
      setIsRestored(true);
    });
    return stopQueryPersistence;
  }, []);

  return isRestored && (areFontsLoaded || fontError !== null);
};
