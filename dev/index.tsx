import Constants from 'expo-constants';

import { registerApp } from '@/register-app';

import { DevMenu } from './dev-menu';
import { fakePushGateway } from './fake-push-gateway';

// The API runs on the machine that serves the bundle. A browser has no `hostUri`.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? location.hostname;

registerApp({ apiUrl: `http://${host}:8000`, pushGateway: fakePushGateway, overlay: <DevMenu /> });
