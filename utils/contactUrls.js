/** Percent-encodes address, so that it cannot add recipients, a subject or a body. */
export const createEmailUrl = (address) =>
  `mailto:${encodeURIComponent(address).replace("%40", "@")}`;

export const createPhoneUrl = (phoneNumber) =>
  `tel:${encodeURIComponent(phoneNumber.replace(/\s/g, "")).replace(/^%2B/, "+")}`;
