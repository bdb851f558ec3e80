import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { SurveyDetail } from '@/api';
import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { splitAddress } from '@/domain/formatting';
import { useDeviceMutation } from '@/hooks/surveyor/useDeviceMutation';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useSnackbar } from '@/hooks/useSnackbar';
import { completeSurvey } from '@/services/survey-records/surveyStatus';

export function CompleteButton({ survey }: { survey: SurveyDetail }): ReactElement {
  const navigation = useNavigation();
  const isConnected = useIsConnected();
  const { showMessage } = useSnackbar();
  const [isConfirming, setIsConfirming] = useState(false);
  const completion = useDeviceMutation(completeSurvey, {
    onSuccess: () => {
      setIsConfirming(false);
      showMessage(
        isConnected
          ? 'Survey completed'
          : 'Survey completed. It will sync when you are back online.',
      );
      navigation.dispatch(StackActions.popTo('SurveyorTabs', { screen: 'MySurveys' }));
    },
  });

  return (
    <>
      <Button
        label="Complete survey"
        tone="success"
        icon="check"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Complete ${splitAddress(survey.property.address).addressLine}?`}
          message="It goes to your administrator for review. You can edit it again only if they return it to you."
          confirmLabel="Complete"
          tone="success"
          isBusy={completion.isPending}
          error={completion.error}
          onConfirm={() => completion.mutate(survey.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
