import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

interface EditorExitOptions {
  hasChanges: boolean;
  isSaving: boolean;
  /** When set, Back calls it and stays on the screen. */
  onStepBack?: () => void;
}

interface EditorExit {
  isConfirmingDiscard: boolean;
  isClosing: boolean;
  resumeEditing: () => void;
  /** Leaves the screen without confirmation. */
  closeEditor: () => void;
}

/** Intercepts the Back button, Android's hardware back and the iOS swipe while there are changes. */
export function useEditorExit({ hasChanges, isSaving, onStepBack }: EditorExitOptions): EditorExit {
  const navigation = useNavigation();
  const [phase, setPhase] = useState<'editing' | 'confirming_discard' | 'closing'>('editing');

  usePreventRemove(phase !== 'closing' && (hasChanges || onStepBack !== undefined), () => {
    // A save in progress closes the screen itself, and must keep its photos.
    if (isSaving) {
      return;
    }
    if (onStepBack) {
      onStepBack();
    } else {
      setPhase('confirming_discard');
    }
  });

  // goBack has to follow the render in which usePreventRemove is turned off.
  useEffect(() => {
    if (phase === 'closing') {
      navigation.goBack();
    }
  }, [navigation, phase]);

  return {
    isConfirmingDiscard: phase === 'confirming_discard',
    isClosing: phase === 'closing',
    resumeEditing: () => setPhase('editing'),
    closeEditor: () => setPhase('closing'),
  };
}
