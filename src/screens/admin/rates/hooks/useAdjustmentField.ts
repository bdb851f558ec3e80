import { useEffect, useState } from 'react';

import { parseAdjustmentPercent } from '@/domain/rateChanges';

const DEBOUNCE_MS = 400;

interface AdjustmentField {
  text: string;
  setText: (text: string) => void;
  error: string | undefined;
  /** The last valid value, which lags `text` so that a keystroke does not upload the file. */
  appliedPercent: string;
  isApplied: boolean;
}

export function useAdjustmentField(): AdjustmentField {
  const [text, setText] = useState('0');
  const [appliedPercent, setAppliedPercent] = useState('0');
  const [isInvalid, setIsInvalid] = useState(false);
  const percent = parseAdjustmentPercent(text);
  const isSettled = percent === null ? isInvalid : percent === appliedPercent && !isInvalid;

  useEffect(() => {
    if (isSettled) {
      return;
    }
    const timer = setTimeout(() => {
      setIsInvalid(percent === null);
      setAppliedPercent((current) => percent ?? current);
    }, DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [isSettled, percent]);

  return {
    text,
    setText,
    error: isInvalid ? 'Enter a percentage from −99 to 999, such as −7.5.' : undefined,
    appliedPercent,
    isApplied: percent === appliedPercent,
  };
}
