import { MutationObserver, useQueryClient, type MutationKey } from '@tanstack/react-query';

interface ExclusiveMutation<Input, Result> {
  mutationKey: MutationKey;
  mutationFn: (input: Input) => Promise<Result>;
  onSuccess: (result: Result, input: Input) => Promise<void> | void;
}

/**
 * Returns a function that runs the mutation unless one with the same key is pending. Unlike `useMutation`,
 * it does not re-render the caller when the mutation starts and ends.
 */
export function useExclusiveMutation<Input, Result>(
  mutation: ExclusiveMutation<Input, Result>,
): (input: Input) => void {
  const queryClient = useQueryClient();
  return (input) => {
    if (queryClient.isMutating({ mutationKey: mutation.mutationKey }) > 0) return;
    // QueryProvider reports the failure.
    new MutationObserver(queryClient, mutation).mutate(input).catch(() => undefined);
  };
}
