import type { ScreenMap } from '../../navigation/paramLists';
import { EffectEditorScreen } from './editor/EffectEditorScreen';

export type EffectsParamList = {
  /** Edits `effectId`, copies `sourceEffectId` or starts blank. A null `groupId` is all lights. */
  EffectEditor: { groupId: string | null; effectId?: string; sourceEffectId?: string };
};

export const effectsScreens: ScreenMap<EffectsParamList> = { EffectEditor: EffectEditorScreen };
