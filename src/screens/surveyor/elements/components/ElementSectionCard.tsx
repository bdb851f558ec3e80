import { type ReactElement, useState } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { GroupHeader } from '@/components/ui/GroupHeader';
import type { ElementValues } from '@/domain/captureForms';
import type { ElementSection } from '@/domain/elementSections';
import { describeElement, describePreviousGrade } from '@/domain/findingSummaries';

import { ElementRow } from './ElementRow';
import type { Autosave } from '../../records/autosave';
import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';

interface ElementSectionCardProps {
  section: ElementSection;
  autosave: Autosave<ElementValues>;
  openKey: string | null;
  onToggleRow: (elementKey: string) => void;
}

export function ElementSectionCard({
  section: { title, elements, unassessedKeys },
  autosave,
  openKey,
  onToggleRow,
}: ElementSectionCardProps): ReactElement {
  const { survey } = useLoadedSurvey();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const openElement = elements.find(({ key }) => key === openKey);
  const isExpanded = !isCollapsed || openElement !== undefined;

  const rows = elements.map((element) => {
    const finding = survey.elementFindings.find((record) => record.element === element.key);
    const previousGrade = survey.previousGrades.find((record) => record.element === element.key);
    const history = previousGrade ? describePreviousGrade(previousGrade) : '';
    const isOpen = element === openElement;
    const summary = finding && !isOpen ? describeElement(survey, finding) : history;
    return { element, finding, isOpen, summary };
  });
  const assessedCount = elements.length - unassessedKeys.length;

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
