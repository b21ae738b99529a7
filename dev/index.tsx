import Constants from 'expo-constants';

import { registerApp } from '@/register-app';

import { DevMenu } from './dev-menu';

// The API runs on the machine that serves the bundle. A browser has no `hostUri`.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? location.hostname;

registerApp({ apiUrl: `http://${host}:8000`, overlay: <DevMenu /> });
