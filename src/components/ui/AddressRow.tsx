import type { ReactElement } from 'react';

import { splitAddress } from '@/domain/formatting';
import type { Tone } from '@/theme/tokens';

import { ListRow, type ListRowProps } from './ListRow';

interface AddressRowProps extends Pick<ListRowProps, 'subtitle' | 'trailing' | 'onPress'> {
  address: string;
  /** The colour of the map pin. */
  tone: Tone;
}

export function AddressRow({ address, tone, ...rowProps }: AddressRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      title={splitAddress(address).addressLine}
      icon="map-marker"
      iconTone={tone}
      hasChevron={rowProps.trailing === undefined}
    />
  );
}
