import { screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";

import { createErrorResponse } from "@/dev/fakeApi/responses";
import { pressButton, pressControl } from "@/tests/support/actions";
import { api, services } from "@/tests/support/app";
import { attachFile, failOperation, renderWithTicket, sendReply } from "@/tests/support/tickets";
import { MINUTE_MS } from "@/utils/dates";

jest.mock("expo-web-browser");

const UPLOAD_OPERATION = "POST /attachments";

/** Attaches a file whose upload stops at 40%, and resolves with the request's axios config. */
const startIncompleteUpload = async () => {
  let uploadConfig;
  api.intercept(UPLOAD_OPERATION, (_getResponse, config) => {
    uploadConfig = config;
    config.onUploadProgress({ progress: 0.4 });
    return new Promise(() => {});
  });
  await attachFile();
  return uploadConfig;
};

beforeEach(() => renderWithTicket());

it("sends an uploaded file with the reply", async () => {
  await attachFile();

  await sendReply("Here it is");

  expect(screen.getByRole("link", { name: "Open error.png, 2 KB" })).toBeOnTheScreen();
});

it("opens a file through its signed URL", async () => {
  await attachFile();
  await sendReply("Here it is");

  await pressControl("link", /error.png/);

  expect(openBrowserAsync).toHaveBeenCalledWith(
    expect.stringContaining(`${api.state.attachments[0].id}/content?signature=`),
    expect.anything(),
  );
});

it("uploads as multipart form data", async () => {
  const { headers } = await startIncompleteUpload();

  expect(headers.get("Content-Type")).toBe("multipart/form-data");
});

it("allows an upload ten minutes", async () => {
  const { timeout } = await startIncompleteUpload();

  expect(timeout).toBe(10 * MINUTE_MS);
});

it("shows upload progress", async () => {
  await startIncompleteUpload();

  expect(screen.getByText("Uploading… 40%")).toBeOnTheScreen();
});

it("refuses to send during an upload", async () => {
  await startIncompleteUpload();

  await sendReply("Here it is");

  expect(screen.getByRole("alert")).toHaveTextContent(/Wait for your files/);
  expect(api.listRequests("POST /tickets/{id}/messages")).toEqual([]);
});

it("aborts the upload of a removed file", async () => {
  const { signal } = await startIncompleteUpload();

  await pressButton("Remove error.png");

  expect(signal.aborted).toBe(true);
  expect(screen.queryByText("error.png")).toBeNull();
});

it("refuses an oversized file without a request", async () => {
  await attachFile({ sizeBytes: 11_000_000 });

  expect(screen.getByRole("alert")).toHaveTextContent(/error.png wasn't attached.*over 10 MB/);
  expect(api.listRequests(UPLOAD_OPERATION)).toEqual([]);
});

it("shows the server's refusal of a file of unknown size, without a retry", async () => {
  api.intercept(UPLOAD_OPERATION, () => createErrorResponse(413, "attachment_too_large"));

  await attachFile({ sizeBytes: null });

  expect(screen.getByRole("alert")).toHaveTextContent(/over 10 MB/);
  expect(screen.queryByRole("button", { name: "Retry error.png" })).toBeNull();
});

it("retries a failed upload", async () => {
  const restoreApi = failOperation(UPLOAD_OPERATION);
  await attachFile();
  restoreApi();

  await pressButton("Retry error.png");

  expect(screen.getByText("2 KB")).toBeOnTheScreen();
});

it("refuses to send with a failed upload", async () => {
  failOperation(UPLOAD_OPERATION);
  await attachFile();

  await sendReply("Here it is");

  expect(screen.getByText("Retry or remove the file that didn't upload")).toBeOnTheScreen();
});

it("reports a failure of the file picker", async () => {
  services.pickAttachments.mockRejectedValue(new Error("Failed to read the selected document"));

  await pressButton("Attach files");

  expect(screen.getByRole("alert")).toHaveTextContent(/Couldn't open your files/);
});
