import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MenuOption } from '../../../components';

/** The two shortcuts, and the editor, which starts with `groupId` selected. */
export function useAddOptions(groupId: string | undefined): MenuOption[] {
  const { t } = useTranslation('schedules', { keyPrefix: 'add' });
  const navigation = useNavigation();
  return [
    {
      icon: 'moon',
      label: t('everyEvening'),
      description: t('everyEveningDetail'),
      onSelect: () => navigation.navigate('EveryEvening'),
    },
    {
      icon: 'gift',
      label: t('holidays'),
      description: t('holidaysDetail'),
      onSelect: () => navigation.navigate('Holidays'),
    },
    {
      icon: 'create',
      label: t('custom'),
      description: t('customDetail'),
      onSelect: () => navigation.navigate('ScheduleEditor', { groupId }),
    },
  ];
}
