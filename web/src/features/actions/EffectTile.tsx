import type { Effect } from '@eavelight/api';
import type { ComponentProps, ReactElement } from 'react';
import { IoCheckmark } from 'react-icons/io5';

import { formatGradient } from '../../components';

export function EffectTile({
  effect,
  ...inputProps
}: { effect: Effect } & ComponentProps<'input'>): ReactElement {
  return (
    <label className="choice group flex flex-col gap-1 rounded-tile text-center text-caption font-semibold">
      <input {...inputProps} />
      <span
        className="relative aspect-square rounded-tile border border-black/10 ring-accent ring-offset-2 ring-offset-surface group-hover:brightness-110 group-has-[:checked]:ring-[3px]"
        style={{ backgroundImage: formatGradient(effect.colors), backgroundOrigin: 'border-box' }}
      >
        {inputProps.checked && (
          <IoCheckmark
            aria-hidden
            size={18}
            className="absolute right-1 top-1 rounded-full bg-primary p-0.5 text-on-solid"
          />
        )}
      </span>
      <span className="line-clamp-2 break-words pt-0.5">{effect.name}</span>
    </label>
  );
}
