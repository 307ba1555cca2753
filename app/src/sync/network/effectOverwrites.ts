import { type Effect, effectSchema, type RecordTable } from '@eavelight/api';

import type { AccountContext } from '../account/accountContext';
import { isEffectNewer } from '../edits/apply/effectEdits';
import type { QueuedEdit } from '../edits/edit';
import { parseValue, serializeValue } from '../storage/storedValue';

const UPLOADED_EFFECTS_KEY = 'uploaded-effects';

const uploadedEffectsSchema = effectSchema.omit({ networkId: true }).array();

/**
 * An acknowledged effect still loses when another phone uploads the same version with a later
 * `updatedAt`. No response reports that, so this compares each pull with the phone's own uploads.
 */
export async function reportOverwrittenEffects(
  { dependencies, notices, storage }: AccountContext,
  networkId: string,
  pull: { effects: RecordTable<Effect>; acknowledgedEntries: readonly QueuedEdit[] },
): Promise<void> {
  const localStorage = storage.getNetworkScope(networkId, 'local');
  const storedText = await localStorage.getItem(UPLOADED_EFFECTS_KEY);
  const uploadedEffects = [
    ...(parseValue(storedText, uploadedEffectsSchema) ?? []),
    ...pull.acknowledgedEntries.flatMap(({ edit }) =>
      edit.kind === 'saveEffect' ? [edit.effect] : [],
    ),
  ];
  const uploadsById = new Map(uploadedEffects.map((effect) => [effect.id, effect]));
  for (const effect of uploadsById.values()) {
    const current = pull.effects[effect.id];
    if (current && !isEffectNewer(current, effect)) continue;
    uploadsById.delete(effect.id);
    if (current?.version !== effect.version) continue;
    await notices.addNotice(
      {
        id: dependencies.createId(),
        networkId,
        edit: { kind: 'saveEffect', effect },
        subjectName: effect.name,
      },
      { code: 'effect_conflict', message: `A later edit of version ${effect.version} won.` },
    );
  }
  const text = serializeValue([...uploadsById.values()]);
  if (text !== storedText) await localStorage.setItem(UPLOADED_EFFECTS_KEY, text);
}
