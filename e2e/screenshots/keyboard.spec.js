import { expect, test } from "./fixtures";
import { STUDENT_EMAIL } from "../support/api";
import { pressButton } from "../support/page";

// The area above the keyboard, and below the status bar, of a 568-point-high phone.
const VIEWPORT = { width: 320, height: 295 };

const FORMS = {
  "sign-in": { path: "/sign-in", label: "College email", buttonName: "Email me a code" },
  attendance: { path: "/attendance", label: "Student ID", buttonName: "Mark attendance" },
  "check-in-code": { path: "/check-in/code", label: "Student ID", buttonName: "Check in" },
  feedback: { path: "/voice?tab=feedback", label: "Your feedback", buttonName: "Send feedback" },
  task: { path: "/tasks/new", label: "Title", buttonName: "Save task", email: STUDENT_EMAIL },
  ticket: {
    path: "/tickets/new",
    label: "Message",
    buttonName: "Send ticket",
    email: STUDENT_EMAIL,
  },
};

for (const [name, { path, label, buttonName, email }] of Object.entries(FORMS)) {
  test(`${name}: an invalid field above the keyboard`, async ({ page, openApp, capture }) => {
    await openApp(path, { email });
    await pressButton(page, buttonName, { exact: true });
    const field = page.getByRole("textbox", { name: label });
    await field.focus();
    await page.setViewportSize(VIEWPORT);
    await expect(field).toBeInViewport({ ratio: 1 });
    await capture(`keyboard-${name}`, [VIEWPORT]);
  });
}
