import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { logError } from '@/core/logging/logError';
import { createCaptureArea } from '@/navigation/captureArea';
import { createSessionStore } from '@/services/session/sessionStore';
import { loadWebFonts } from '@/theme/webFonts';

import { DevApp } from './DevApp';
import { createDevEnvironment } from './environment';

const environment = createDevEnvironment();
const sessionStore = createSessionStore(environment.dependencies);
const surveyorArea = createCaptureArea(environment.captureAdapters);

if (environment.preview) {
  loadWebFonts().catch((error) => logError('loadWebFonts', error));
}
registerRootComponent(() => (
  <DevApp environment={environment} sessionStore={sessionStore} surveyorArea={surveyorArea} />
));
