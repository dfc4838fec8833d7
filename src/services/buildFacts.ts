import Constants from 'expo-constants';

export const BUILD = {
  version: Constants.expoConfig?.version,
  operatorName: process.env.EXPO_PUBLIC_OPERATOR_NAME,
  operatorContact: process.env.EXPO_PUBLIC_OPERATOR_CONTACT,
};
