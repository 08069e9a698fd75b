const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export const isCheckInCode = (text) => /^[a-z0-9]{6}$/i.test(text);

export const normalizeCheckInCode = (text) => text.replace(/[\s-]/g, "").toUpperCase();

/** Returns the fields of `checkin:<eventId>:<checkInCode>`, or null for any other text. */
export const parseCheckInPayload = (text) => {
  const parts = text.trim().split(":");
  const [prefix, eventId, checkInCode] = parts;
  if (parts.length !== 3 || prefix !== "checkin") return null;
  if (!UUID_PATTERN.test(eventId) || !isCheckInCode(checkInCode)) return null;
  return { eventId: eventId.toLowerCase(), checkInCode: normalizeCheckInCode(checkInCode) };
};
