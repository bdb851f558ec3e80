import { type ReactElement, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { Button } from '@/components/ui/Button';

interface NextSurveyButtonProps {
  /** A decision unmounts the focused button, so this one takes the keyboard focus. */
  autoFocus: boolean;
  onPress: () => void;
}

export function NextSurveyButton({ autoFocus, onPress }: NextSurveyButtonProps): ReactElement {
  const buttonRef = useRef<View>(null);
  useEffect(() => {
    if (autoFocus) {
      buttonRef.current?.focus();
    }
  }, [autoFocus]);

  return <Button ref={buttonRef} label="Next to review" icon="arrow-right" onPress={onPress} />;
}
