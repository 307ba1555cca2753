import type { ReactElement } from 'react';

import { BarHeader, Button, EmptyState, Screen } from '../../components';
import type { Blocker } from './useBlocker';

export function BlockerScreen({
  title,
  blocker: { action, ...content },
}: {
  title: string;
  blocker: Blocker;
}): ReactElement {
  return (
    <Screen header={<BarHeader title={title} />}>
      <EmptyState {...content}>{action && <Button {...action} />}</EmptyState>
    </Screen>
  );
}
