import AsyncStorage from "@react-native-async-storage/async-storage";
import { focusManager } from "@tanstack/react-query";
import { act, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";

import { createFakeApi } from "@/dev/fakeApi";
import { issueToken } from "@/dev/fakeApi/accounts";
import { ServicesContext } from "@/hooks/useServices";
import { httpClient } from "@/services/api/client";
import { configureNetwork } from "@/services/network";
import { queryClient } from "@/services/queryClient";
import { PERSISTED_STORES } from "@/stores/persistedStores";
import { useSessionStore } from "@/stores/session";
import { useTicketDraftStore } from "@/stores/ticketDrafts";
import { useToastStore } from "@/stores/toast";

import { useNetInfo } from "./fakeNetInfo";
import { createTestServices } from "./services";
import { NOW } from "./times";

/** The current test's fake API and services. */
export let api;
export let services;

const resetMemory = () => {
  queryClient.clear();
  for (const store of [...PERSISTED_STORES, useTicketDraftStore, useToastStore]) {
    store.setState(store.getInitialState(), true);
  }
};

const readStorageEntries = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  api = createFakeApi();
  services = createTestServices();
  configureNetwork(services.apiUrl);
  httpClient.defaults.adapter = async (config) => {
    if (!useNetInfo.getState().isConnected) throw new Error("Network Error");
    return api.adapter(config);
  };
  useNetInfo.setState({ isConnected: true });
  focusManager.setFocused(true);
  resetMemory();
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.clearAllTimers();
  expect(api.violations).toEqual([]);
});

/** Advances the fake clock, and lets the requests and renders that it triggers finish. */
export const advanceTime = async (durationMs = 0) => {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  await act(() => jest.advanceTimersByTimeAsync(1));
  await act(() => jest.advanceTimersByTimeAsync(1));
};

/** Launches the whole app at url, signed in if `user` is given, and waits for its first requests. */
export const renderApp = async (url = "/", { user } = {}) => {
  if (user) {
    api.state.users.push(user);
    await useSessionStore.setState({ token: issueToken(api.state, user), userId: user.id });
  }
  const now = Date.now();
  renderRouter("./app", {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  // renderRouter reinstalls the fake timers at the real time.
  jest.setSystemTime(now);
  await advanceTime();
};

/** Closes the app and launches it again, with only its storage kept. */
export const restartApp = async (url) => {
  await advanceTime(2000);
  screen.unmount();
  const entries = await readStorageEntries();
  resetMemory();
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(entries);
  await renderApp(url);
};

/** Returns everything in the phone's storage as one string, after pending writes. */
export const readStorage = async () => {
  await advanceTime(2000);
  return (await readStorageEntries()).flat().join("\n");
};

export const setOnline = async (isConnected) => {
  act(() => useNetInfo.setState({ isConnected }));
  await advanceTime();
};

export const setForeground = async (isForeground) => {
  act(() => focusManager.setFocused(isForeground));
  await advanceTime();
};
