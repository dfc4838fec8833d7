// The dev entry of the app: the emulators' addresses, the stand-ins and the dev panel.
import { createApp } from '@/App';
import { routeGroups } from '@/navigation/routes';
import { firebase } from '@/services/firebase/connection';
import { deviceStore } from '@/services/storage/deviceStore';
import { registerRootComponent } from 'expo';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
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

const { auth, db, functions } = firebase();
connectAuthEmulator(auth, `http://${HOST}:${ports.auth}`, { disableWarnings: true });
connectFirestoreEmulator(db, HOST, ports.firestore);
connectFunctionsEmulator(functions, HOST, ports.functions);
startPolling();
// Browser tests set textScale and language through deviceStore, and check route coverage against routeGroups.
Object.assign(globalThis, { deviceStore, routeGroups });

registerRootComponent(() => (
  <DevFrame>
    <App />
  </DevFrame>
));
