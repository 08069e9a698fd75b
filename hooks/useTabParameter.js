import { router, useLocalSearchParams } from "expo-router";

const selectTab = (value) => router.setParams({ tab: value });

/** Returns [selectedTab, selectTab] for the `tab` route parameter. The first tab is the default. */
export const useTabParameter = (tabs) => {
  const { tab } = useLocalSearchParams();
  return [tabs.find(({ value }) => value === tab) ?? tabs[0], selectTab];
};
