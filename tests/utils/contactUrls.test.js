import { createEmailUrl, createPhoneUrl } from "@/utils/contactUrls";

it.each([
  ["s.o'neill+lab@college.example", "mailto:s.o'neill%2Blab@college.example"],
  [
    "a@college.example?bcc=b@college.example",
    "mailto:a@college.example%3Fbcc%3Db%40college.example",
  ],
])("encodes the email address %s as text", (address, expectedUrl) => {
  expect(createEmailUrl(address)).toBe(expectedUrl);
});

it.each([
  ["+44 20 7946 0142", "tel:+442079460142"],
  ["020 7946 0142#21", "tel:02079460142%2321"],
])("encodes the phone number %s as text", (phoneNumber, expectedUrl) => {
  expect(createPhoneUrl(phoneNumber)).toBe(expectedUrl);
});
