// The dev entry of the Cloud Functions.
import { createFunctions } from '@functions/createFunctions';
import { standInServices } from '../stand-ins/services';

module.exports = createFunctions(standInServices);
