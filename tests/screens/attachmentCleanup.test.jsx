import { services } from "@/tests/support/app";
import { attachFile, renderWithTicket, sendReply } from "@/tests/support/tickets";

beforeEach(async () => {
  await renderWithTicket();
  services.deleteAttachmentCopies.mockClear();
});

it("keeps the picker's copy while a draft has the file", async () => {
  await attachFile();

  expect(services.deleteAttachmentCopies).not.toHaveBeenCalled();
});

it("deletes the picker's copy once the reply is sent", async () => {
  await attachFile();

  await sendReply("Here it is");

  expect(services.deleteAttachmentCopies).toHaveBeenCalledTimes(1);
});
