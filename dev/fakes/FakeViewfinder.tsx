import { Image } from 'expo-image';
import { type ReactElement, useImperativeHandle, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ViewfinderProps } from '@/core/device/captureAdapters';

import { renderScene } from './scenes/renderScene';

export function FakeViewfinder({
  ref,
  isTorchOn,
  onReady,
  onError,
}: ViewfinderProps): ReactElement {
  const [scene] = useState(renderScene);
  useImperativeHandle(ref, () => ({ takePicture: async () => scene }));

  return (
    <View style={[StyleSheet.absoluteFill, isTorchOn && styles.torch]}>
      <Image
        source={scene}
        accessibilityLabel="Camera preview"
        style={StyleSheet.absoluteFill}
        onLoad={onReady}
        onError={onError}
      />
    </View>
  );
}

const styles = StyleSheet.create({ torch: { filter: 'brightness(1.25)' } });
