import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { z } from 'zod';

import { App } from '@/App';
import { createBrowserDependencies } from '@/core/device/browser/browserDependencies';
import { logError } from '@/core/logging/logError';
import { BrowserSurveysScreen } from '@/screens/browser-surveys/BrowserSurveysScreen';
import { createSessionStore } from '@/services/session/sessionStore';
import { loadWebFonts } from '@/theme/webFonts';

// The Content-Security-Policy forbids the `new Function` call that compiles a schema.
z.config({ jitless: true });

// The server hosts this build, so the API shares its origin.
const dependencies = createBrowserDependencies(window.location.origin);
const sessionStore = createSessionStore(dependencies);
const surveyorArea = { Navigator: BrowserSurveysScreen };

loadWebFonts().catch((error) => logError('loadWebFonts', error));
registerRootComponent(() => createElement(App, { dependencies, sessionStore, surveyorArea }));
