// Where the local stack runs, and the variables that keep every tool on it.
import { FUNCTIONS_REGION } from '@domain/calls';
import { DEV_PROJECT, portsShiftedBy } from '../ports';

export const HOST = '127.0.0.1';
export const PORT_OFFSET = Number(process.env.HANPAN_PORT_OFFSET ?? 0);
export const ports = portsShiftedBy(PORT_OFFSET);

export const urls = {
  app: `http://localhost:${ports.app}`,
  standIns: `http://${HOST}:${ports.standIns}`,
  functions: `http://${HOST}:${ports.functions}/${DEV_PROJECT}/${FUNCTIONS_REGION}`,
};

export function stayOnLoopback() {
  Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
    GCLOUD_PROJECT: DEV_PROJECT,
    METADATA_SERVER_DETECTION: 'none',
    EXPO_NO_TELEMETRY: '1',
    EXPO_OFFLINE: '1',
    // Otherwise Expo downloads a debugger and announces itself on the local network.
    EXPO_UNSTABLE_HEADLESS: '1',
    EXPO_NO_WEB_SETUP: '0',
    NO_UPDATE_NOTIFIER: '1',
  });
}
