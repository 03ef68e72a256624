/** Unlike `useMutation`, these hooks do not re-render the caller when a mutation starts and ends. */
import { MutationObserver, useQueryClient, type MutationKey } from '@tanstack/react-query';

interface Mutation<Input, Result> {
  mutationFn: (input: Input) => Promise<Result>;
  onSuccess: (result: Result, input: Input) => Promise<void> | void;
}

export function useMutationRunner<Input, Result>(mutation: Mutation<Input, Result>): (input: Input) => void {
  const queryClient = useQueryClient();
  // QueryProvider reports the failure.
  return (input) => void new MutationObserver(queryClient, mutation).mutate(input).catch(() => undefined);
}

/** The returned function does nothing while a mutation with the same `mutationKey` is pending. */
export function useExclusiveMutationRunner<Input, Result>(
  mutation: Mutation<Input, Result> & { mutationKey: MutationKey },
): (input: Input) => void {
  const queryClient = useQueryClient();
  const runMutation = useMutationRunner(mutation);
  return (input) => {
    if (queryClient.isMutating({ mutationKey: mutation.mutationKey }) === 0) runMutation(input);
  };
}
