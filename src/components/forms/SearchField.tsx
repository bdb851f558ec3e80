import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/IconButton';
import { palette } from '@/theme/tokens';

import { TextField, type TextFieldProps } from './TextField';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** `label` is also the default placeholder. */
export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <TextField
      isLabelHidden
      role="searchbox"
      icon="magnify"
      placeholder={props.label}
      returnKeyType="search"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      maxLength={MAX_SEARCH_LENGTH}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close"
            label="Clear search"
            iconSize={20}
            color={palette.secondaryText}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
