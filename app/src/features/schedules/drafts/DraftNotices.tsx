import type { DraftNotice } from '@eavelight/core/text';
import type { ReactElement } from 'react';

import { Banner } from '../../../components';
import { Footnote } from '../Footnote';

export function DraftNotices({ notices }: { notices: readonly DraftNotice[] }): ReactElement {
  return (
    <>
      {notices.map(({ level, ...content }, index) =>
        level === 'footnote' ? (
          <Footnote key={index} {...content} />
        ) : (
          <Banner key={index} tone={level} {...content} />
        ),
      )}
    </>
  );
}
