import { useRef, useState } from 'react';

import type { SheetProps } from './SheetFrame';

interface SheetControls {
  sheetProps: Pick<SheetProps, 'isOpen' | 'onClose' | 'onHidden'>;
  openSheet: () => void;
  /** `onHidden` runs once the sheet has left the screen, which is when navigating is safe. */
  closeSheet: (onHidden?: () => void) => void;
}

export function useSheet(): SheetControls {
  const [isOpen, setIsOpen] = useState(false);
  const onHiddenRef = useRef<() => void>(undefined);
  return {
    sheetProps: {
      isOpen,
      onClose: () => setIsOpen(false),
      onHidden: () => onHiddenRef.current?.(),
    },
    openSheet: () => {
      onHiddenRef.current = undefined;
      setIsOpen(true);
    },
    closeSheet: (onHidden) => {
      onHiddenRef.current = onHidden;
      setIsOpen(false);
    },
  };
}
