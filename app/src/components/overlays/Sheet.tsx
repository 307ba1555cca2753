import type { ReactElement } from 'react';

import { OverlayHost } from './OverlayHost';
import { SheetFrame, type SheetProps } from './SheetFrame';

/** A bottom sheet. Dialogs and toasts that are requested while it is open appear above it. */
export function Sheet(props: SheetProps): ReactElement {
  return <SheetFrame {...props} overlay={<OverlayHost isPaused={!props.isOpen} />} />;
}
