import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonField, ListSheet, RadioRow, useSheet } from '../../components';
import { formatTimezone, getTimezoneOptions, type TimezoneOption } from './timezones';

interface TimezoneFieldProps {
  timezone: string;
  onChange: (timezone: string) => void;
}

export function TimezoneField({ timezone, onChange }: TimezoneFieldProps): ReactElement {
  const { t } = useTranslation('location');
  const { sheetProps, openSheet, closeSheet } = useSheet();
  // Set when the sheet opens, so that a selection does not reorder the rows while it closes.
  const [options, setOptions] = useState<TimezoneOption[]>([]);
  return (
    <>
      <ButtonField
        label={t('timezone')}
        value={formatTimezone(timezone)}
        hint={t('timezoneHint')}
        onPress={() => {
          setOptions(getTimezoneOptions(timezone));
          openSheet();
        }}
      />
      <ListSheet
        {...sheetProps}
        title={t('timezone')}
        searchLabel={t('timezoneSearch')}
        items={options}
        renderItem={({ id, title, subtitle }) => (
          <RadioRow
            title={title}
            subtitle={subtitle}
            isChecked={id === timezone}
            onPress={() => {
              closeSheet();
              onChange(id);
            }}
          />
        )}
      />
    </>
  );
}
