import { createContext, use } from "react";

export const ClockContext = createContext(null);

/**
 * Returns the argument that utils/dates.js takes. `now` advances once a minute, so use Date.now()
 * to timestamp an action.
 * @returns {import("@/utils/dates").Clock}
 */
export const useClock = () => use(ClockContext);
