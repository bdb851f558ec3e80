import type { ReactElement } from 'react';

import { CardsSkeleton, RowsSkeleton } from '@/components/ui/Skeleton';

import { type PanelSize, SidePanelLayout } from './SidePanelLayout';

export function SidePanelSkeleton({ panelSize }: { panelSize?: PanelSize }): ReactElement {
  return (
    <SidePanelLayout panelSize={panelSize} panel={<CardsSkeleton />}>
      <RowsSkeleton />
    </SidePanelLayout>
  );
}
