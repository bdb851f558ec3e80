import { type ReactElement, useState } from 'react';

import { SurveyFrame } from '@/components/sync/SurveyFrame';
import { Button } from '@/components/ui/Button';
import { createElementDraftSchema, type ElementValues } from '@/domain/captureForms';
import { isElementAssessed } from '@/domain/completion';
import { findNextElementKey } from '@/domain/elementOrder';
import { groupBy } from '@/domain/groupBy';
import { useSurveyorServices } from '@/hooks/surveyor/useSurveyorServices';
import { saveElementFinding } from '@/services/survey-records/recordWrites';

import { ElementSection } from './ElementSection';
import { type Autosave, createAutosave } from '../../records/autosave';
import { AccordionList } from '../../records/components/AccordionList';
import { AutosaveFooter } from '../../records/components/AutosaveFooter';
import { AutosaveGuard } from '../../records/components/AutosaveGuard';
import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';
import { useOpenRow } from '../../records/hooks/useOpenRow';
import { useSurveyorNavigation } from '../../records/hooks/useSurveyorNavigation';

export function ElementList({ initialElementKey }: { initialElementKey?: string }): ReactElement {
  const { survey, referenceData, isReadOnly } = useLoadedSurvey();
  const { storage } = useSurveyorServices();
  const navigation = useSurveyorNavigation();
  const surveyId = survey.id;
  const [autosave] = useState<Autosave<ElementValues>>(() =>
    createAutosave(
      createElementDraftSchema(storage.getCurrentTime().getFullYear()),
      (elementKey, changes) => saveElementFinding(storage, { surveyId, elementKey }, changes),
    ),
  );
  const { openKey, toggleRow } = useOpenRow(
    initialElementKey ?? findNextElementKey(survey, null),
    autosave.flushDrafts,
  );
  const elements = referenceData.elements.filter(({ key }) => survey.elementKeys.includes(key));
  const assessedCount = survey.elementFindings.filter(isElementAssessed).length;
  const nextKey = findNextElementKey(survey, openKey);

  const footer = (
    <AutosaveFooter autosave={autosave} progress={`${assessedCount} of ${elements.length}`}>
      {nextKey ? (
        <Button label="Next element" onPress={() => toggleRow(nextKey)} />
      ) : (
        <Button
          label="Review survey"
          tone="success"
          onPress={() => navigation.popTo('CompleteSurvey', { surveyId })}
        />
      )}
    </AutosaveFooter>
  );

  return (
    <SurveyFrame survey={survey} title="Elements" footer={!isReadOnly && footer}>
      <AccordionList
        data={[...groupBy(elements, ({ section }) => section)]}
        keyExtractor={([title]) => title}
        renderItem={({ item: [title, sectionElements] }) => (
          <ElementSection
            title={title}
            elements={sectionElements}
            autosave={autosave}
            openKey={openKey}
            onToggleRow={toggleRow}
          />
        )}
      />
      <AutosaveGuard autosave={autosave} />
    </SurveyFrame>
  );
}
