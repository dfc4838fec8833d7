import { call } from '@/services/firebase/calls';
import { useQuery } from '@tanstack/react-query';
import { STORED } from './stored';

/** Which payment providers the server offers. Asking also sets the app's clock. */
export const useServiceInfo = () =>
  useQuery({ queryKey: ['service'], queryFn: () => call('describeService', {}), ...STORED });
