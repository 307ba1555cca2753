import type { ReactElement } from 'react';

import { runWithErrorToast } from '../../components';
import { useSyncEngine } from '../../sync';
import { useNoticePrompt } from '../effects/useNoticePrompt';
import { SaveSceneSheet } from './SaveSceneSheet';

/** Shows the replace prompt when another phone filled the group before this one's scene uploaded. */
export function SceneLimitPrompt(): ReactElement | null {
  const engine = useSyncEngine();
  const { notice, isOpen } = useNoticePrompt('scene_limit');
  if (notice?.edit.kind !== 'createScene') return null;
  const { groupId, scene } = notice.edit;
  return (
    <SaveSceneSheet
      key={notice.id}
      draft={{
        groupId,
        name: scene.name,
        state: scene.state,
        unsavedEffect: scene.effect ?? undefined,
      }}
      isLimitReported
      isOpen={isOpen}
      onClose={() => runWithErrorToast(() => engine.dismissNotice(notice.id))}
    />
  );
}
