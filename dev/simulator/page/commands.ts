import { useMutation, useQueryClient } from '@tanstack/react-query';

import { createSimulatorControl } from '../client/control';

export const control = createSimulatorControl(window.location.origin);

/** Returns a function that runs a control request and then reloads the panels. */
export function useCommand(): (command: () => Promise<unknown>) => void {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (command: () => Promise<unknown>) => command(),
    onSettled: () => queryClient.invalidateQueries(),
  }).mutate;
}
