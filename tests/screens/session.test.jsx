import { screen } from "@testing-library/react-native";

import { createResponse } from "@/dev/fakeApi/responses";
import { buildUser } from "@/tests/factories/content";
import { completeSignIn, pressButton } from "@/tests/support/actions";
import { api, readStorage, renderApp, restartApp, services, setOnline } from "@/tests/support/app";

const renderSignedInSettings = () => renderApp("/settings", { user: buildUser() });

it("shows the account after signing in and relaunching offline", async () => {
  await renderApp("/sign-in");
  await completeSignIn(buildUser());
  await setOnline(false);

  await restartApp("/settings");

  expect(screen.getByText("Amara Okafor")).toBeOnTheScreen();
});

it("stays signed in through an offline launch and a reconnect", async () => {
  await setOnline(false);
  await renderSignedInSettings();

  await setOnline(true);

  expect(screen.getByText("Amara Okafor")).toBeOnTheScreen();
});

it("signs out on a 401", async () => {
  await renderSignedInSettings();
  api.state.usersByToken.clear();

  await restartApp("/settings");

  expect(screen.getByRole("button", { name: /^Sign in/ })).toBeOnTheScreen();
});

it("stays signed in on a proxy's 401 page", async () => {
  api.intercept("*", () => createResponse("<html>Unauthorized</html>", 401));

  await renderSignedInSettings();

  expect(screen.getByRole("button", { name: "Sign out" })).toBeOnTheScreen();
});

it("removes the account from storage on sign-out", async () => {
  await renderSignedInSettings();
  expect(await readStorage()).toContain("Amara Okafor");

  await pressButton("Sign out");

  expect(await readStorage()).not.toContain("Amara Okafor");
});

it("reconnects the socket without the token on sign-out", async () => {
  await renderSignedInSettings();

  await pressButton("Sign out");

  expect(services.socketService.disconnect).toHaveBeenCalledTimes(1);
  expect(services.socketService.connect).toHaveBeenLastCalledWith(null);
});

it("revokes the token of an offline sign-out on reconnect", async () => {
  await renderSignedInSettings();
  await setOnline(false);
  await pressButton("Sign out");

  await setOnline(true);

  expect(api.state.usersByToken.size).toBe(0);
});
