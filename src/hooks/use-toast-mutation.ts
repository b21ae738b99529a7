import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showErrorToast, showSuccessToast } from '@/lib/toast';

/** A mutation for an action without a form or dialog. A toast reports its success or failure. */
export function useToastMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<unknown>,
  successMessage: string,
): UseMutationResult<unknown, Error, Variables> {
  return useMutation({
    mutationFn,
    onSuccess: () => showSuccessToast(successMessage),
    onError: (error) => showErrorToast(error.message),
  });
}
