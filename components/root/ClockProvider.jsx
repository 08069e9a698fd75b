import { useEffect, useMemo, useState } from "react";

import { ClockContext } from "@/hooks/useClock";
import { useDepartment } from "@/hooks/useDepartment";
import { subscribeToResume } from "@/services/network";
import { MINUTE_MS } from "@/utils/dates";

/** Provides useClock. Until /config has loaded once, timeZone is undefined: the phone's own zone. */
const ClockProvider = ({ children }) => {
  const timeZone = useDepartment().data?.timeZone;
  const [now, setNow] = useState(Date.now);

  useEffect(() => subscribeToResume(() => setNow(Date.now())), []);
  useEffect(() => {
    const timer = setTimeout(() => setNow(Date.now()), MINUTE_MS - (now % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);

  const clock = useMemo(() => ({ now, timeZone }), [now, timeZone]);
  return <ClockContext value={clock}>{children}</ClockContext>;
};

export default ClockProvider;
