import { useTranslation } from 'react-i18next';

import { useRecords } from '../../sync';
import { isSameGroupName } from './isSameGroupName';

/**
 * Voice commands and webhooks find a group by its name. The returned function gives an error if a
 * group or zone other than `groupId` has `name`, unless `groupId` has that name already.
 */
export function useDuplicateNameCheck(groupId?: string): (name: string) => string | undefined {
  const { t } = useTranslation('groups');
  const groups = useRecords((records) => records.groups);

  return function getDuplicateNameError(name) {
    const matches = Object.values(groups).filter((group) => isSameGroupName(group.name, name));
    const [duplicate] = matches;
    if (!duplicate || matches.some(({ id }) => id === groupId)) return undefined;
    return t(`${duplicate.kind}.duplicateName`, { name: duplicate.name });
  };
}
