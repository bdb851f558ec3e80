import type { ReactElement } from 'react';

import { FooterTotal } from '@/components/layout/FooterTotal';
import { SurveyFrame } from '@/components/sync/SurveyFrame';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/StateViews';
import { formatCount } from '@/domain/formatting';

import { RepairRow } from './RepairRow';
import { RecordList } from '../../records/components/RecordList';
import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';
import { useSurveyorNavigation } from '../../records/hooks/useSurveyorNavigation';

export function RepairList(): ReactElement {
  const { survey, isReadOnly } = useLoadedSurvey();
  const navigation = useSurveyorNavigation();
  const footer = (
    <>
      <FooterTotal
        label={`${formatCount(survey.repairLines.length, 'repair')}, excluding VAT`}
        totalPence={survey.repairTotalPence}
      />
      <Button
        label="Add repair"
        icon="plus"
        disabled={isReadOnly}
        onPress={() => navigation.navigate('RepairEditor', { surveyId: survey.id })}
      />
    </>
  );

  return (
    <SurveyFrame survey={survey} title="Repairs" footer={footer}>
      <RecordList
        items={survey.repairLines}
        renderRow={(line) => <RepairRow line={line} />}
        emptyView={
          <EmptyView
            icon="wrench-outline"
            title="No repairs recorded"
            message={isReadOnly ? undefined : 'Price each one from the schedule of rates.'}
          />
        }
      />
    </SurveyFrame>
  );
}
