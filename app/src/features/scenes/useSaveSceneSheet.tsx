import { type ReactNode, useState } from 'react';

import { SaveSceneSheet } from './SaveSceneSheet';
import type { SceneDraft } from './sceneDraft';

interface SaveSceneSheetControls {
  sheet: ReactNode;
  openSheet: (draft: SceneDraft) => void;
}

/** Each call of `openSheet` starts a new form. */
export function useSaveSceneSheet(): SaveSceneSheetControls {
  const [request, setRequest] = useState<{ key: number; draft: SceneDraft }>();
  const [isOpen, setIsOpen] = useState(false);
  return {
    sheet: request && (
      <SaveSceneSheet
        key={request.key}
        draft={request.draft}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    ),
    openSheet(draft) {
      setRequest({ key: (request?.key ?? 0) + 1, draft });
      setIsOpen(true);
    },
  };
}
