// The production entry of the Cloud Functions.
import { FUNCTIONS_REGION } from '@domain/calls';
import * as log from 'firebase-functions/logger';
import { defineSecret, projectID } from 'firebase-functions/params';
import { createFunctions } from './createFunctions';

const codeSecret = defineSecret('CODE_SECRET');

module.exports = createFunctions(
  {
    clock: Date,
    log,
    codeSecret: () => codeSecret.value(),
    addresses: {
      functions: () => `https://${FUNCTIONS_REGION}-${projectID.value()}.cloudfunctions.net`,
      webApp: () => process.env.WEB_APP_URL ?? null,
    },
    gateways: {},
  },
  { secrets: [codeSecret], maxInstances: 10 },
);
