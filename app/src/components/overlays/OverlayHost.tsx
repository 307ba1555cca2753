import { type ReactElement, useEffect, useId } from 'react';

import { ConfirmDialog, MenuDialog, NameDialog } from './Dialogs';
import { registerOverlayHost, useOverlayStore } from './overlayStore';
import { Toast } from './Toast';

/**
 * Renders the requested dialog and toast. The app and every open sheet have a host, because iOS
 * presents a modal only from the topmost one. A closing sheet's host is paused until it unmounts.
 */
export function OverlayHost({ isPaused = false }: { isPaused?: boolean }): ReactElement | null {
  const hostId = useId();
  const { hostIds, dialogs, toast } = useOverlayStore();
  useEffect(() => registerOverlayHost(hostId), [hostId]);

  if (isPaused || hostIds.at(-1) !== hostId) return null;
  const [dialog] = dialogs;
  return (
    <>
      {dialog?.kind === 'confirm' && <ConfirmDialog key={dialog.id} {...dialog} />}
      {dialog?.kind === 'name' && <NameDialog key={dialog.id} {...dialog} />}
      {dialog?.kind === 'menu' && <MenuDialog key={dialog.id} {...dialog} />}
      {toast && <Toast toast={toast} />}
    </>
  );
}
