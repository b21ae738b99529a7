import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  restart: () => void;
}

/** Counts down by the clock, so that time in the background counts too. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startTime, setStartTime] = useState(Date.now);
  const [currentTime, setCurrentTime] = useState(startTime);

  useEffect(() => {
    const interval = setInterval(() => setCurrentTime(Date.now()), 1000);
    return () => clearInterval(interval);
  }, []);

  const elapsedSeconds = Math.max(Math.floor((currentTime - startTime) / 1000), 0);
  return {
    remainingSeconds: Math.max(durationSeconds - elapsedSeconds, 0),
    restart: () => setStartTime(Date.now()),
  };
}
