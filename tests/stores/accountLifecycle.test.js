import AsyncStorage from "@react-native-async-storage/async-storage";

import { signOut, startSession } from "@/stores/accountLifecycle";

jest.mock("@/services/api/accounts");

it("clears an account's stores before its session, so an interrupted sign-out orphans nothing", () => {
  startSession({ token: "token", userId: "user" });
  AsyncStorage.setItem.mockClear();

  signOut();

  const writtenKeys = AsyncStorage.setItem.mock.calls.map(([key]) => key);
  expect(writtenKeys.slice(0, writtenKeys.indexOf("homerow.session"))).toEqual([
    "homerow.submissionQueue",
    "homerow.taskEdits",
    "homerow.sentFeedback",
  ]);
});
