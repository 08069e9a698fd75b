import { Tabs } from "expo-router";

import TabBar, { TABS } from "@/components/navigation/TabBar";

const TabNavigator = () => (
  <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
    {TABS.map(({ name }) => (
      <Tabs.Screen key={name} name={name} />
    ))}
  </Tabs>
);

export default TabNavigator;
