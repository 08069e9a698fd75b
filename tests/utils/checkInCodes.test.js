import { assert, nat, property, string, stringMatching, uuid } from "fast-check";

import { parseCheckInPayload } from "@/utils/checkInCodes";

const EVENT_ID = "3f2b8c1e-7a4d-4e9b-9c55-0d1e2f3a4b5c";
const PROPERTY_OPTIONS = { seed: 20270111, numRuns: 1000 };

const codeArbitrary = stringMatching(/^[A-Za-z0-9]{6}$/);

it("parses every event ID and code, in either case", () => {
  assert(
    property(uuid(), codeArbitrary, (eventId, code) => {
      expect(parseCheckInPayload(`checkin:${eventId.toUpperCase()}:${code}`)).toEqual({
        eventId,
        checkInCode: code.toUpperCase(),
      });
    }),
    PROPERTY_OPTIONS,
  );
});

it("returns null for arbitrary text", () => {
  assert(
    property(string({ unit: "binary", size: "medium" }), (text) => {
      expect(parseCheckInPayload(text)).toBeNull();
    }),
    PROPERTY_OPTIONS,
  );
});

it("returns null for a payload with text inserted at any index", () => {
  const payload = `checkin:${EVENT_ID}:K7M4QX`;
  const insertionArbitrary = string({ unit: "binary" }).filter((text) => text.trim() !== "");
  assert(
    property(nat(payload.length), insertionArbitrary, (index, insertion) => {
      expect(
        parseCheckInPayload(payload.slice(0, index) + insertion + payload.slice(index)),
      ).toBeNull();
    }),
    PROPERTY_OPTIONS,
  );
});

it.each([
  "checkin::",
  `checkin:${EVENT_ID}`,
  `checkin:${EVENT_ID}:K7M4Q`,
  `checkin:${EVENT_ID}:K7M4QX:extra`,
  "checkin:42:K7M4QX",
  `checkout:${EVENT_ID}:K7M4QX`,
])("returns null for %s", (text) => {
  expect(parseCheckInPayload(text)).toBeNull();
});
