import type { ReactElement } from 'react';

import type { HazardCaseDetail } from '@/api';
import { Notice } from '@/components/ui/Notice';
import { formatDate } from '@/domain/formatting';

export function CaseNotices({ hazardCase }: { hazardCase: HazardCaseDetail }): ReactElement {
  const { closedAt, closedByName, closingNote, escalatedAt, findingState, steps } = hazardCase;
  const isOpen = closedAt === null;
  const isMadeSafe = steps.some((step) => step.name === 'madeSafe' && step.completedAt !== null);

  return (
    <>
      {!isOpen && (
        <Notice
          tone="success"
          title={`Closed by ${closedByName} on ${formatDate(closedAt, 'dateTime')}.`}
        >
          {closingNote}
        </Notice>
      )}
      {findingState !== 'current' && (
        <Notice tone="warning" title={`The surveyor has since ${findingState} this finding.`}>
          {isOpen && 'The case stays open until you close it.'}
          {findingState === 'escalated' && 'That opened a new case.'}
        </Notice>
      )}
      {isOpen && !isMadeSafe && findingState === 'current' && escalatedAt !== null && (
        <Notice
          tone="warning"
          title={`Reported as worse on ${formatDate(escalatedAt, 'dateTime')}.`}
        >
          Any earlier safety work may not cover it.
        </Notice>
      )}
    </>
  );
}
