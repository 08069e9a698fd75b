import { ExpoRoot } from "expo-router";

import { ServicesContext } from "@/hooks/useServices";

const routeContext = require.context("./app");

const AppRoot = ({ services }) => (
  <ServicesContext value={services}>
    <ExpoRoot context={routeContext} />
  </ServicesContext>
);

export default AppRoot;
