import { call } from '@/services/firebase/calls';
import type { CallInput, CallName } from '@domain/calls';
import { useAction } from './useAction';

export const useCall = <Name extends CallName>(name: Name, onError?: (error: unknown) => void) =>
  useAction((input: CallInput<Name>) => call(name, input), onError);
