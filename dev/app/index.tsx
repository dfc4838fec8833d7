// The dev entry of the app: the emulators' addresses, the stand-ins and the dev panel.
import { createApp } from '@/App';
import { routeGroups } from '@/navigation/routes';
import { firebase } from '@/services/firebase/connection';
import { loadFirestore } from '@/services/firebase/loadFirestore';
import { deviceStore } from '@/services/storage/deviceStore';
import { registerRootComponent } from 'expo';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';
import { DEV_PROJECT } from '../ports';
import { DevFrame } from './DevFrame';
import { standInBilling } from './stand-ins/billing';
import { standInPush } from './stand-ins/push';
import { HOST, ports, startPolling } from './stack';

const App = createApp({
  firebase: { projectId: DEV_PROJECT, apiKey: 'stand-in-api-key' },
  billing: standInBilling,
  push: standInPush,
});

const { auth, functions } = firebase();
connectAuthEmulator(auth, `http://${HOST}:${ports.auth}`, { disableWarnings: true });
// The first callback on the shared promise, so it runs before any query of the app's.
void loadFirestore().then((sdk) => sdk.connectFirestoreEmulator(sdk.getFirestore(), HOST, ports.firestore));
connectFunctionsEmulator(functions, HOST, ports.functions);
startPolling();
// Browser tests set textScale and language through deviceStore, and check route coverage against routeGroups.
Object.assign(globalThis, { deviceStore, routeGroups });

registerRootComponent(() => (
  <DevFrame>
    <App />
  </DevFrame>
));
