import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from './useServices';

export function useUpdateDisplayName(): UseMutationResult<void, Error, string> {
  const { accounts } = useServices();
  return useMutation({ mutationFn: (displayName) => accounts.updateDisplayName(displayName) });
}
