// The production entry of the Cloud Functions. `sms`, `push` and `gateways.card` are handed in here.
import { FUNCTIONS_REGION } from '@domain/calls';
import { onInit } from 'firebase-functions/core';
import * as logger from 'firebase-functions/logger';
import { defineSecret, projectID } from 'firebase-functions/params';
import { checkSettings } from './checkSettings';
import { createFunctions } from './createFunctions';
import { maskedLog } from './maskedLog';
import { createKakaoPay } from './payments/kakaoPay';

const MAX_INSTANCES = 10;

const codeSecret = defineSecret('CODE_SECRET');
// Declared even without KakaoPay: a deploy reads this file before it reads functions/.env.
const kakaoPayKey = defineSecret('KAKAOPAY_SECRET_KEY');
const kakaoPayCid = process.env.KAKAOPAY_CID;

onInit(() => checkSettings(process.env));

module.exports = createFunctions(
  {
    clock: Date,
    log: maskedLog(logger),
    codeSecret: () => codeSecret.value(),
    addresses: {
      functions: () => `https://${FUNCTIONS_REGION}-${projectID.value()}.cloudfunctions.net`,
      webApp: () => process.env.WEB_APP_URL || null,
    },
    gateways: {
      kakaopay: kakaoPayCid
        ? createKakaoPay({ cid: kakaoPayCid, secretKey: () => kakaoPayKey.value() })
        : undefined,
    },
  },
  { secrets: [codeSecret, kakaoPayKey], maxInstances: MAX_INSTANCES },
);
