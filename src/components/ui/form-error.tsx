import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import type { FormSubmission } from '@/hooks/use-api-form';
import { ApiError } from '@/lib/api/errors';

import { Banner } from './banner';

/** Shows why a form's submission failed, with Retry if the server was unreachable. */
export function FormError({ form: { error, submit } }: { form: FormSubmission }): ReactNode {
  if (!error) return null;
  if (error instanceof ApiError && error.isConnectionError) {
    const retryAction = { label: 'Retry', onPress: submit };
    return (
      <Banner tone="destructive" icon={WifiOff} message={error.message} action={retryAction} />
    );
  }
  return <Banner tone="destructive" message={error.message} />;
}
