import { i18n, WORDMARK_COLORS } from '@eavelight/core/text';
import type { ReactElement } from 'react';

export function Wordmark({ className }: { className: string }): ReactElement {
  const name = i18n.t('appName');
  return (
    <svg role="img" aria-label={name} viewBox="0 0 200 48" className={className}>
      <text y="37" className="text-display font-bold">
        {[...name].map((letter, index) => (
          <tspan key={index} fill={WORDMARK_COLORS[index]}>
            {letter}
          </tspan>
        ))}
      </text>
    </svg>
  );
}
