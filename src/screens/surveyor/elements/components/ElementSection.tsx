import { type ReactElement, useState } from 'react';

import type { ElementDefinition } from '@/api';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { GroupHeader } from '@/components/ui/GroupHeader';
import type { ElementValues } from '@/domain/captureForms';
import { isElementAssessed } from '@/domain/completion';
import { describeElement, describePreviousGrade } from '@/domain/findingSummaries';

import { ElementRow } from './ElementRow';
import type { Autosave } from '../../records/autosave';
import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';

interface ElementSectionProps {
  title: string;
  elements: ElementDefinition[];
  autosave: Autosave<ElementValues>;
  openKey: string | null;
  onToggleRow: (elementKey: string) => void;
}

export function ElementSection({
  title,
  elements,
  autosave,
  openKey,
  onToggleRow,
}: ElementSectionProps): ReactElement {
  const { survey } = useLoadedSurvey();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const openElement = elements.find(({ key }) => key === openKey);
  const isExpanded = !isCollapsed || openElement !== undefined;

  const rows = elements.map((element) => {
    const finding = survey.elementFindings.find((record) => record.element === element.key);
    const previousGrade = survey.previousGrades.find((record) => record.element === element.key);
    const history = previousGrade && describePreviousGrade(previousGrade);
    const isOpen = element === openElement;
    const closedSummary = finding ? describeElement(survey, finding) : (history ?? '');
    const summary = isOpen ? (history ?? 'No earlier grade') : closedSummary;
    return { element, finding, isOpen, summary };
  });
  const assessedCount = rows.filter(({ finding }) => isElementAssessed(finding)).length;

  function toggleSection(): void {
    setIsCollapsed(isExpanded);
    if (openElement) {
      onToggleRow(openElement.key);
    }
  }

  return (
    <Card isFlush>
      <GroupHeader
        title={title}
        isExpanded={isExpanded}
        onPress={toggleSection}
        trailing={
          <Badge
            label={`${assessedCount} of ${rows.length}`}
            variant="solid"
            tone={assessedCount === rows.length ? 'success' : 'primary'}
          />
        }
      />
      {isExpanded &&
        rows.map((row) => (
          <ElementRow key={row.element.key} {...row} autosave={autosave} onToggle={onToggleRow} />
        ))}
    </Card>
  );
}
