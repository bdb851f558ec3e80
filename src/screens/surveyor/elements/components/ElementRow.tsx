import { memo } from 'react';

import { GradeBadge } from '@/components/ui/DomainBadges';

import { ElementForm, type ElementFormProps } from './ElementForm';
import { AccordionRow } from '../../records/components/AccordionRow';
import { useDraftWarning } from '../../records/hooks/useAutosaveForm';

interface ElementRowProps extends ElementFormProps {
  summary: string;
  isOpen: boolean;
  onToggle: (elementKey: string) => void;
}

export const ElementRow = memo(function ElementRow({
  summary,
  isOpen,
  onToggle,
  ...formProps
}: ElementRowProps) {
  const { element, finding, autosave } = formProps;
  return (
    <AccordionRow
      title={element.label}
      summary={summary}
      warning={useDraftWarning(autosave, element.key)}
      // On the open row, a badge could wrap the summary and move the tiles during grading.
      badge={
        finding && !isOpen && <GradeBadge grade={finding.grade} notPresent={finding.notPresent} />
      }
      isOpen={isOpen}
      onToggle={() => onToggle(element.key)}
    >
      <ElementForm {...formProps} />
    </AccordionRow>
  );
});
