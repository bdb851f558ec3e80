import { type ReactElement, useState } from 'react';

import type { ElementDefinition, ElementFindingRecord } from '@/api';
import { TileSelector } from '@/components/forms/TileSelector';
import type { ButtonProps } from '@/components/ui/Button';
import type { ElementValues } from '@/domain/captureForms';
import { GRADE_LABELS } from '@/domain/labels';
import { getElementFindingId } from '@/domain/surveyRecords';
import { getGradeAppearance } from '@/theme/appearance';

import { LifeFields } from './LifeFields';
import { NotPresentNotice } from './NotPresentNotice';
import { PhotoField } from '../../photos/components/PhotoField';
import type { Autosave } from '../../records/autosave';
import { AutosaveTextField } from '../../records/components/AutosaveFields';
import { DeleteRecordButton } from '../../records/components/DeleteRecordButton';
import { LinkedRecords } from '../../records/components/LinkedRecords';
import { useAutosaveForm } from '../../records/hooks/useAutosaveForm';
import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';

const GRADE_OPTIONS = Object.entries(GRADE_LABELS).map(([figure, label]) => ({
  value: Number(figure),
  figure,
  label,
  selectedColors: getGradeAppearance(Number(figure)),
}));

const BLANK_CONDITION = { grade: null, remainingLifeYears: '', renewalYear: '' };

export interface ElementFormProps {
  element: ElementDefinition;
  finding: ElementFindingRecord | undefined;
  autosave: Autosave<ElementValues>;
}

export function ElementForm({ element, finding, autosave }: ElementFormProps): ReactElement {
  const { survey, isReadOnly } = useLoadedSurvey();
  const findingId = getElementFindingId(survey.id, element.key);
  const form = useAutosaveForm(autosave, element.key, {
    grade: finding?.grade ?? null,
    notPresent: finding?.notPresent ?? false,
    remainingLifeYears: String(finding?.remainingLifeYears ?? ''),
    renewalYear: String(finding?.renewalYear ?? ''),
    notes: finding?.notes ?? '',
  });
  const { grade, notPresent, remainingLifeYears, renewalYear } = form.values;
  const [replacedCondition, setReplacedCondition] = useState<Partial<ElementValues>>({});

  function toggleNotPresent(): void {
    setReplacedCondition({ grade, remainingLifeYears, renewalYear });
    form.saveEdit({
      ...(notPresent ? replacedCondition : BLANK_CONDITION),
      notPresent: !notPresent,
    });
  }

  const notPresentAction: ButtonProps = {
    label: 'Not present',
    accessibilityLabel: notPresent ? 'Undo Not present' : 'Not present',
    variant: notPresent ? 'filled' : 'outlined',
    onPress: toggleNotPresent,
  };

  return (
    <>
      <TileSelector
        label="Condition"
        options={GRADE_OPTIONS}
        value={grade}
        disabled={isReadOnly}
        onChange={(value) => form.saveEdit({ grade: value, notPresent: false })}
      />
      {!notPresent && (
        <LifeFields
          form={form}
          suggestedLife={grade === null ? undefined : element.suggestedLifeByGrade[grade]}
        />
      )}
      <AutosaveTextField form={form} name="notes" label="Notes" multiline />
      <PhotoField parentType="element" parentId={findingId} subject={element.label} isLabelHidden />
      {notPresent && <NotPresentNotice elementKey={element.key} findingId={findingId} />}
      <LinkedRecords
        parentType="element"
        parentId={findingId}
        extraAction={
          survey.requiredElementKeys.includes(element.key) ? undefined : notPresentAction
        }
      />
      {finding && (
        <DeleteRecordButton
          label="Clear finding"
          verb="Clear"
          entity="element_finding"
          record={finding}
          subject={element.label}
          onDeleted={form.discardEdits}
        />
      )}
    </>
  );
}
