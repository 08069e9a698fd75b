import { MINUTE_MS } from "./dates";

const INITIAL_DELAY_MS = 5000;
const MAX_DELAY_MS = 2 * MINUTE_MS;

/** Returns the error's Retry-After, or else an exponential backoff for failureCount. */
export const getRetryDelayMs = ({ retryAfterSeconds }, failureCount) => {
  if (retryAfterSeconds) return retryAfterSeconds * 1000;
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  // Jitter, so that the phones in one room do not retry together.
  return delayMs * (1 - Math.random() / 4);
};
