import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { EditorEntity } from '@/domain/formDrafts';
import type { LocalSurvey } from '@/domain/localSurvey';

import { buildDraftTarget } from '../captureTargets';

const NOUNS: Record<EditorEntity, string> = {
  repair_line: 'repair',
  hazard: 'hazard',
  no_access_visit: 'no-access visit',
};

export function FormDraftNotices({ survey }: { survey: LocalSurvey }): ReactElement[] {
  const navigation = useNavigation();
  return survey.formDrafts.map((draft) => (
    <Notice
      key={draft.id}
      tone="warning"
      icon="pencil-outline"
      title={`A ${NOUNS[draft.entity]} is not saved yet.`}
      action={{
        label: `Finish ${NOUNS[draft.entity]}`,
        onPress: () => navigation.dispatch(buildDraftTarget(draft)),
      }}
    >
      What you entered has been kept.
    </Notice>
  ));
}
