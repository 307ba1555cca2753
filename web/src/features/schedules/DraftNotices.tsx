import type { DraftNotice } from '@eavelight/core/text';
import type { ReactElement } from 'react';

import { Banner } from '../../components';

export function DraftNotices({ notices }: { notices: readonly DraftNotice[] }): ReactElement[] {
  return notices.map(({ level, message }, index) =>
    level === 'footnote' ? (
      <p key={index} className="text-xs text-muted">
        {message}
      </p>
    ) : (
      <Banner key={index} tone={level}>
        {message}
      </Banner>
    ),
  );
}
