import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

interface OpenRow {
  openKey: string | null;
  toggleRow: (rowKey: string) => void;
}

/** An accordion's one open row. `onLeaveRow` must be stable, or every row re-renders. */
export function useOpenRow(initialKey: string | undefined, onLeaveRow: () => void): OpenRow {
  const [openKey, setOpenKey] = useState(initialKey ?? null);
  const toggleRow = useCallback(
    (rowKey: string) => {
      onLeaveRow();
      Keyboard.dismiss();
      setOpenKey((previousKey) => (previousKey === rowKey ? null : rowKey));
    },
    [onLeaveRow],
  );
  return { openKey, toggleRow };
}
