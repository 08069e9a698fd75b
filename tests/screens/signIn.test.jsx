import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { createErrorResponse } from "@/dev/fakeApi/responses";
import { buildUser } from "@/tests/factories/content";
import { completeSignIn, enterText, pressButton } from "@/tests/support/actions";
import { advanceTime, api, renderApp, setOnline } from "@/tests/support/app";

const submitEmail = async (email = "a.okafor@college.example") => {
  await renderApp("/sign-in");
  await enterText("College email", email);
  await pressButton("Email me a code");
};

it("shows and announces a wrong domain", async () => {
  const expectedMessage = "Use your college email address, ending in @college.example";

  await submitEmail("amara@other.example");

  expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(expectedMessage);
});

it("keeps the email when the server is unreachable", async () => {
  await setOnline(false);

  await submitEmail();

  expect(screen.getByRole("alert")).toHaveTextContent("Can't reach the server");
  expect(screen.getByLabelText("College email")).toHaveDisplayValue("a.okafor@college.example");
});

it("returns to the previous screen after signing in", async () => {
  await renderApp("/settings");
  await pressButton(/^Sign in/);

  await completeSignIn(buildUser());

  expect(screen).toHavePathname("/settings");
  expect(screen.getByText("Amara Okafor")).toBeOnTheScreen();
});

it("shows an error for a wrong code", async () => {
  await submitEmail();

  await enterText("6-digit code", "000000");

  expect(screen.getByRole("alert")).toHaveTextContent(/That code isn't right/);
});

it("accepts a pasted code that contains spaces", async () => {
  await submitEmail();

  await enterText("6-digit code", " 012 345 ");

  expect(api.listRequests("POST /auth/verify")[0].body.code).toBe("012345");
});

it("disables resending for 60 seconds", async () => {
  await submitEmail();

  await advanceTime(18_000);

  expect(screen.getByRole("button", { name: "Send a new code in 0:42" })).toBeDisabled();
});

it("sends a new code after 60 seconds", async () => {
  await submitEmail();
  await advanceTime(60_000);

  await pressButton("Send a new code");

  expect(api.state.mailLog).toHaveLength(2);
});

it("continues to the code step when a code was sent moments ago", async () => {
  api.intercept("POST /auth/request-code", () => ({
    ...createErrorResponse(429, "sign_in_code_resend_too_soon"),
    headers: { "retry-after": "20" },
  }));

  await submitEmail();

  expect(screen.getByText("Send a new code in 0:20")).toBeOnTheScreen();
});
