import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type UseFormReturn, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormTextField } from '@/components/forms/FormFields';
import { KeyboardScrollView } from '@/components/layout/KeyboardScrollView';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { EqualColumns } from '@/components/ui/EqualColumns';
import { addPhoto } from '@/services/photos/addPhoto';
import { space } from '@/theme/tokens';

import { SaveFailureNotice } from '../../records/components/SaveFailureNotice';
import { ensureParentFinding } from '../../records/findingParents';
import { useLoadedSurvey } from '../../records/hooks/useLoadedSurvey';
import type { CapturedImage, PhotoTarget } from '../capturedImage';
import { CaptureDetails } from './CaptureDetails';
import { useRecordMutation } from '../../records/hooks/useRecordMutation';

interface ReviewStepProps {
  capturedImage: CapturedImage;
  target: PhotoTarget;
  form: UseFormReturn<{ caption?: string }, unknown, { caption: string }>;
  onRetake: () => void;
  onSaved: () => void;
}

export function ReviewStep({
  capturedImage,
  target: { parentType, parentId },
  form,
  onRetake,
  onSaved,
}: ReviewStepProps): ReactElement {
  const { survey } = useLoadedSurvey();
  const { isSubmitting } = useFormState({ control: form.control });
  const save = useRecordMutation(
    async (storage, caption: string) => {
      await ensureParentFinding(storage, survey, parentId);
      await addPhoto(storage, {
        ...capturedImage,
        surveyId: survey.id,
        parentType,
        parentId,
        caption,
      });
    },
    { onSuccess: onSaved },
  );

  return (
    <KeyboardScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <Image
        source={capturedImage.image.uri}
        contentFit="contain"
        accessibilityLabel="Photo to save"
        style={styles.image}
      />
      <Card style={styles.panel}>
        <CaptureDetails {...capturedImage} />
        <FormTextField
          control={form.control}
          name="caption"
          label="Caption"
          placeholder="Optional"
          returnKeyType="done"
        />
        {save.isError && <SaveFailureNotice />}
        <EqualColumns>
          <Button
            label="Retake"
            variant="outlined"
            icon="camera-retake-outline"
            disabled={save.isPending}
            onPress={onRetake}
          />
          <Button
            label="Save photo"
            tone="success"
            isBusy={isSubmitting || save.isPending}
            onPress={form.handleSubmit(({ caption }) => save.mutate(caption))}
          />
        </EqualColumns>
      </Card>
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  image: { flex: 1 },
  panel: { margin: space.sm },
});
