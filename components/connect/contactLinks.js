import { openExternalApp } from "@/components/navigation/links";
import { createEmailUrl, createPhoneUrl } from "@/utils/contactUrls";

export const composeEmail = (address) =>
  openExternalApp(createEmailUrl(address), `Couldn't open an email app. Write to ${address}.`);

export const dialNumber = (phoneNumber) =>
  openExternalApp(createPhoneUrl(phoneNumber), `Couldn't start a call. Dial ${phoneNumber}.`);
