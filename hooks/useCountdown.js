import { useEffect, useState } from "react";

/** Returns [remainingSeconds, restart]. Time in the background counts. */
export const useCountdown = (initialSeconds) => {
  const [endTime, setEndTime] = useState(() => Date.now() + initialSeconds * 1000);
  const [remainingSeconds, setRemainingSeconds] = useState(initialSeconds);

  useEffect(() => {
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.ceil((endTime - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(timer);
  }, [endTime]);

  const restart = (seconds) => {
    setEndTime(Date.now() + seconds * 1000);
    setRemainingSeconds(seconds);
  };
  return [remainingSeconds, restart];
};
