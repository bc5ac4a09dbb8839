import { requestCode } from '@/core/api/auth-api';
import { useServices } from '@/presentation/database/services-context';

import { useAuthRequest } from './use-auth-request';

interface CodeRequest {
  /** Resolves to whether a code was sent. */
  requestCode(phoneNumber: string): Promise<boolean>;
  isRequesting: boolean;
  errorMessage: string | undefined;
}

export function useRequestCode(): CodeRequest {
  const services = useServices();
  const { run, isRunning, errorMessage } = useAuthRequest();
  return {
    requestCode: (phoneNumber) => run(() => requestCode(services, phoneNumber)),
    isRequesting: isRunning,
    errorMessage,
  };
}
