import type { ReactElement } from 'react';

import type { SurveyDetail } from '@/api';
import { Card } from '@/components/ui/Card';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { TotalsTree } from '@/components/ui/TotalsTree';

export function RepairTotals({ survey }: { survey: SurveyDetail }): ReactElement | null {
  if (survey.repairLines.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title="Repairs" />
      <Card>
        <TotalsTree repairLines={survey.repairLines} />
      </Card>
    </>
  );
}
