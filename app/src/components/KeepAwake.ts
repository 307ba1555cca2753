import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the display on while mounted, because a locked phone releases the radio. */
export function KeepAwake(): null {
  // Deactivation rejects on Android if the activity has already been destroyed.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
