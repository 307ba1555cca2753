import { effectDefinitionSchema, isVisibleColor } from '@eavelight/core';
import { getNameError } from '@eavelight/core/text';
import { z } from 'zod';

import { i18n } from '../../../i18n';
import type { NamedEffect } from '../unsavedEffects';

export const effectFormSchema = effectDefinitionSchema.extend({
  name: z.string().superRefine((name, context) => {
    const message = getNameError(name);
    if (message) context.addIssue({ code: 'custom', message });
  }),
  colors: effectDefinitionSchema.shape.colors.refine((colors) => colors.some(isVisibleColor), {
    error: () => i18n.t('effects:editor.colorsTooDark'),
  }),
});

export const NEW_EFFECT_VALUES: NamedEffect = {
  name: '',
  pattern: 'chase',
  colors: ['#22c3ee', '#ec4899'],
  speed: 6,
  direction: 'forward',
  onPixelCount: 2,
  offPixelCount: 0,
};
