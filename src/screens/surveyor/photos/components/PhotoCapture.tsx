import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useZodForm } from '@/components/forms/useZodForm';
import { DiscardChangesDialog } from '@/components/ui/DiscardChangesDialog';
import { IconButton } from '@/components/ui/IconButton';
import { Overlay } from '@/components/ui/Overlay';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { captionFormSchema } from '@/domain/captureForms';
import { useSurveyorServices } from '@/hooks/surveyor/useSurveyorServices';
import { palette, space } from '@/theme/tokens';

import type { CapturedImage, PhotoTarget } from '../capturedImage';
import { CameraStep } from './CameraStep';
import { ReviewStep } from './ReviewStep';

interface PhotoCaptureProps {
  target: PhotoTarget;
  onClose: () => void;
}

/** The full-screen flow that takes or chooses a photo, captions it and saves it. */
export function PhotoCapture({ target, onClose }: PhotoCaptureProps): ReactElement {
  const { capture } = useSurveyorServices();
  const [capturedImage, setCapturedImage] = useState<CapturedImage | null>(null);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  // The form lives here so that the caption survives a retake.
  const form = useZodForm(captionFormSchema, { caption: '' });
  const requestClose = capturedImage ? () => setIsConfirmingDiscard(true) : onClose;

  useEffect(() => capture.acquireWakeLock(), [capture]);

  return (
    <Overlay label="Camera" onClose={requestClose}>
      <StatusBar style="light" />
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <SafeAreaView style={styles.screen}>
          <Row gap="xs" style={styles.topBar}>
            <IconButton
              icon="close"
              label="Close camera"
              color={palette.inverseText}
              onPress={requestClose}
            />
            <Text
              role="heading"
              variant="label"
              tone="inverse"
              numberOfLines={1}
              style={styles.title}
            >
              {`${target.subject} photo`}
            </Text>
          </Row>
          {capturedImage ? (
            <ReviewStep
              capturedImage={capturedImage}
              target={target}
              form={form}
              onRetake={() => setCapturedImage(null)}
              onSaved={onClose}
            />
          ) : (
            <CameraStep onCapture={setCapturedImage} />
          )}
        </SafeAreaView>
      </KeyboardAvoidingView>
      {isConfirmingDiscard && (
        <DiscardChangesDialog
          message="This photo has not been saved."
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.photoBackground },
  topBar: { padding: space.sm },
  title: { flex: 1 },
});
