import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/App';
import { nativeCaptureAdapters } from '@/core/device/native/nativeCaptureAdapters';
import { createNativeDependencies } from '@/core/device/native/nativeDependencies';
import { createCaptureArea } from '@/navigation/captureArea';
import { createSessionStore } from '@/services/session/sessionStore';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
}

const dependencies = createNativeDependencies(new URL(apiUrl).origin);
const sessionStore = createSessionStore(dependencies);
const surveyorArea = createCaptureArea(nativeCaptureAdapters);

registerRootComponent(() => createElement(App, { dependencies, sessionStore, surveyorArea }));
