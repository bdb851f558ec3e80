import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { palette } from '@/theme/tokens';

import { formatDateText, parseDateText } from './dateText';
import type { FieldProps } from './Field';
import { MonthCalendar } from './MonthCalendar';
import { TextField } from './TextField';

export interface DateFieldProps extends FieldProps {
  value: string | null | undefined;
  /** Receives an ISO date, null when blank, or the typed text when it is not a date. */
  onChange: (value: string | null) => void;
  onBlur?: () => void;
  disabled?: boolean;
}

export function DateField({
  value,
  onChange,
  onBlur,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const [draftText, setDraftText] = useState<string | null>(null);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const closeCalendar = () => setIsCalendarOpen(false);

  function changeText(text: string): void {
    setDraftText(text);
    onChange(parseDateText(text));
  }

  function selectDate(isoDate: string): void {
    closeCalendar();
    setDraftText(null);
    onChange(isoDate);
  }

  return (
    <>
      <TextField
        {...fieldProps}
        value={draftText ?? formatDateText(value ?? '')}
        placeholder="DD/MM/YYYY"
        keyboardType="numbers-and-punctuation"
        autoComplete="off"
        onChangeText={changeText}
        onBlur={() => {
          setDraftText(null);
          onBlur?.();
        }}
        trailing={
          <IconButton
            icon="calendar"
            label="Open calendar"
            iconSize={20}
            color={palette.secondaryText}
            disabled={fieldProps.disabled}
            onPress={() => setIsCalendarOpen(true)}
          />
        }
      />
      {isCalendarOpen && (
        <Dialog
          title={fieldProps.label}
          maxWidth={384}
          actions={<Button label="Cancel" variant="text" onPress={closeCalendar} />}
          onClose={closeCalendar}
        >
          <MonthCalendar value={value ?? ''} onSelect={selectDate} />
        </Dialog>
      )}
    </>
  );
}
