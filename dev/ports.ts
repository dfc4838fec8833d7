import config from '../firebase.dev.json';

export const DEV_PROJECT = 'demo-hanpan';

/** Shifting every port by a multiple of 1000 lets a second stack run beside the first. */
export const portsShiftedBy = (offset: number) => ({
  auth: config.emulators.auth.port + offset,
  firestore: config.emulators.firestore.port + offset,
  functions: config.emulators.functions.port + offset,
  debugger: 9229 + offset,
  app: 8081 + offset,
  standIns: 8090 + offset,
});
