import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect, useState } from 'react';

/** Updates each minute, so due dates and countdowns on an open screen remain correct. */
export function useCurrentTime(): Date {
  const [currentTime, setCurrentTime] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(new Date()), millisecondsInMinute);
    return () => clearInterval(timer);
  }, []);

  return currentTime;
}
