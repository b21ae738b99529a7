import { pollingPushGateway } from '@/lib/push/polling-gateway';
import { registerApp } from '@/register-app';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is built.');

registerApp({ apiUrl, pushGateway: pollingPushGateway });
