import { randomUUID } from "node:crypto";

import { createFakeApi } from "@/dev/fakeApi";
import { issueToken } from "@/dev/fakeApi/accounts";
import { getAccount } from "@/services/api/accounts";
import { httpClient } from "@/services/api/client";
import { listCourses } from "@/services/api/courses";
import { sendFeedback } from "@/services/api/feedback";
import { setSession, useSessionStore } from "@/stores/session";
import { buildUser } from "@/tests/factories/content";

let api;

const signInAsNewUser = () => {
  const user = buildUser();
  setSession({ token: issueToken(api.state, user), userId: user.id });
  return user;
};

beforeEach(() => {
  api = createFakeApi();
  httpClient.defaults.adapter = jest.fn(api.adapter);
  signInAsNewUser();
});

it("discards a personal response that arrives after its session has ended", async () => {
  const request = getAccount();

  signInAsNewUser();

  await expect(request).rejects.toMatchObject({ code: "unauthorized" });
});

it("delivers a public response that arrives after its session has ended", async () => {
  const request = listCourses();

  signInAsNewUser();

  expect(await request).toEqual([]);
});

it("keeps the current session after a 401 for the previous token", async () => {
  api.state.usersByToken.clear();
  const request = getAccount();

  const nextUser = signInAsNewUser();

  await expect(request).rejects.toMatchObject({ status: 401 });
  expect(useSessionStore.getState().userId).toBe(nextUser.id);
});

it("sends anonymous feedback without cookies", async () => {
  await sendFeedback({ id: randomUUID(), topic: "Other", text: "Lab 4 is cold.", anonymous: true });

  expect(httpClient.defaults.adapter.mock.lastCall[0].withCredentials).toBe(false);
});
