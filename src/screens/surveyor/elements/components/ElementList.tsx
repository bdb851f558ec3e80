import { type ReactElement, useState } from 'react';

import { SurveyFrame } from '@/components/sync/SurveyFrame';
import { Button } from '@/components/ui/Button';
import { createElementDraftSchema, type ElementValues } from '@/domain/captureForms';
import { isElementAssessed } from '@/domain/completion';
import { findNextElementKey } from '@/domain/elementOrder';
import { listElementSections } from '@/domain/elementSections';
import { useSurveyorServices } from '@/hooks/surveyor/useSurveyorServices';
import { saveElementFinding } from '@/services/survey-records/recordWrites';

import { ElementSectionCard } from './ElementSectionCard';
import { type Autosave, createAutosave } from '../../records/autosave';
import { AccordionList } from '../../records/components/AccordionList';
import { AutosaveFooter } from '../../records/components/AutosaveFooter';
import { AutosaveGuard } from '../../records/components/AutosaveGuard';
import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';
import { useOpenRow } from '../../records/hooks/useOpenRow';
import { useWaitForRefresh } from '../../records/hooks/useRecordMutation';
import { useSurveyorNavigation } from '../../records/hooks/useSurveyorNavigation';

export function ElementList({ initialElementKey }: { initialElementKey?: string }): ReactElement {
  const { survey, referenceData, isReadOnly } = useLoadedSurvey();
  const { storage } = useSurveyorServices();
  const navigation = useSurveyorNavigation();
  const surveyId = survey.id;
  const waitForRefresh = useWaitForRefresh();
  const [autosave] = useState<Autosave<ElementValues>>(() =>
    createAutosave(
      createElementDraftSchema(storage.getCurrentTime().getFullYear()),
      (elementKey, changes) =>
        saveElementFinding(storage, { surveyId, elementKey }, changes).then(waitForRefresh),
    ),
  );
  const { openKey, toggleRow } = useOpenRow(
    initialElementKey ?? findNextElementKey(survey, null),
    autosave.flushDrafts,
  );
  const assessedCount = survey.elementFindings.filter(isElementAssessed).length;
  const nextKey = findNextElementKey(survey, openKey);

  const footer = (
    <AutosaveFooter
      autosave={autosave}
      progress={`${assessedCount} of ${survey.elementKeys.length}`}
    >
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
        data={listElementSections(survey, referenceData)}
        keyExtractor={({ title }) => title}
        renderItem={({ item }) => (
          <ElementSectionCard
            section={item}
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
