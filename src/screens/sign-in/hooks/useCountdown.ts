import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  restartCountdown: () => void;
}

export function useCountdown(durationSeconds: number): Countdown {
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    // Timers pause while the user is in their mail app, so each tick reads the clock.
    const endTime = Date.now() + durationSeconds * 1000;
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.ceil((endTime - Date.now()) / 1000))),
      250,
    );
    return () => clearInterval(timer);
  }, [isRunning, durationSeconds]);

  return { remainingSeconds, restartCountdown: () => setRemainingSeconds(durationSeconds) };
}
