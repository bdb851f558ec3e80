import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { contentColumn } from '@/components/layout/ScreenBody';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Pressable, type PressableProps } from '@/components/ui/Pressable';
import { Row, Stack } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useSurveyorServices } from '@/hooks/surveyor/useSurveyorServices';
import { DISABLED_OPACITY, palette, radii, space } from '@/theme/tokens';

import type { CapturedImage } from '../capturedImage';
import { CameraDeniedNotice } from './CameraDeniedNotice';
import { useCamera } from '../hooks/useCamera';

const LOW_STORAGE_BYTE_COUNT = 200_000_000;
const SHUTTER_SIZE = 76;

function CameraButton({
  icon,
  label,
  ...pressableProps
}: PressableProps & { icon: IconName; label: string }): ReactElement {
  return (
    <Pressable
      {...pressableProps}
      style={[styles.sideButton, pressableProps.disabled && styles.disabled]}
    >
      <Icon name={icon} size={28} color={palette.inverseText} />
      <Text variant="caption" weight="medium" tone="inverse">
        {label}
      </Text>
    </Pressable>
  );
}

export function CameraStep({
  onCapture,
}: {
  onCapture: (capturedImage: CapturedImage) => void;
}): ReactElement {
  const { capture } = useSurveyorServices();
  const { permission, viewfinderProps, isReady, isBusy, failureMessage, takePhoto, pickPhoto } =
    useCamera(onCapture);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isStorageLow] = useState(() => capture.getFreeByteCount() < LOW_STORAGE_BYTE_COUNT);
  const isShutterDisabled = !isReady || isBusy;

  return (
    <>
      <View style={styles.viewfinder}>
        {permission === 'granted' && (
          <capture.camera.Viewfinder {...viewfinderProps} isTorchOn={isTorchOn} />
        )}
        <Stack
          justify={permission === 'denied' ? 'center' : 'flex-start'}
          style={[StyleSheet.absoluteFill, styles.notices]}
        >
          {permission === 'denied' && <CameraDeniedNotice />}
          {isStorageLow && (
            <Notice isAlert tone="warning" title="Storage is low.">
              This phone has less than 200 MB free, so photos may not save. Free some space soon.
            </Notice>
          )}
          {failureMessage !== null && <Notice tone="error">{failureMessage}</Notice>}
        </Stack>
      </View>
      <Row gap="xxl" style={styles.controls}>
        <CameraButton
          icon="image-multiple-outline"
          label="Library"
          aria-label="Choose from library"
          disabled={isBusy}
          onPress={pickPhoto}
        />
        <Pressable
          aria-label="Take photo"
          disabled={isShutterDisabled}
          onPress={takePhoto}
          style={[styles.shutter, isShutterDisabled && styles.disabled]}
        >
          <View style={styles.shutterFill} />
        </Pressable>
        <CameraButton
          icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
          label={isTorchOn ? 'Torch on' : 'Torch off'}
          role="switch"
          aria-label="Torch"
          aria-checked={isTorchOn}
          disabled={!isReady}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, overflow: 'hidden' },
  notices: { padding: space.lg, pointerEvents: 'box-none' },
  controls: { ...contentColumn, paddingVertical: space.xl },
  sideButton: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radii.card,
  },
  shutter: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    padding: space.xs,
    borderWidth: space.xs,
    borderColor: palette.inverseText,
    borderRadius: radii.pill,
  },
  shutterFill: { flex: 1, borderRadius: radii.pill, backgroundColor: palette.inverseText },
  disabled: { opacity: DISABLED_OPACITY },
});
