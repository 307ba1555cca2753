import { isValidTimezone, type NetworkLocation } from '@eavelight/core';
import { getCalendars } from 'expo-localization';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, type ButtonProps, runWithErrorToast } from '../../components';
import { useServices } from '../../services';
import { useNetwork } from '../../sync';
import { getPhonePosition, type PositionError } from './getPhonePosition';

const SETTINGS_PAGES = {
  permissionDenied: 'app',
  servicesDisabled: 'location',
  unavailable: null,
} as const;

interface PhoneLocationButtonProps extends Pick<ButtonProps, 'variant'> {
  /** Receives the phone's coordinates and its time zone. */
  onLocate: (location: NetworkLocation) => unknown;
}

export function PhoneLocationButton({ variant, onLocate }: PhoneLocationButtonProps): ReactElement {
  const { t } = useTranslation('location');
  const { openSystemSettings } = useServices();
  const network = useNetwork();
  const [isLocating, setIsLocating] = useState(false);
  const [error, setError] = useState<PositionError | null>(null);
  const settingsPage = error && SETTINGS_PAGES[error];

  async function locatePhone(): Promise<void> {
    setIsLocating(true);
    const result = await getPhonePosition();
    setIsLocating(false);
    setError(result.error);
    if (!result.coordinates) return;
    const { timeZone } = getCalendars()[0];
    const timezone = timeZone && isValidTimezone(timeZone) ? timeZone : network.timezone;
    await onLocate({ ...result.coordinates, timezone });
  }

  return (
    <>
      <Button
        variant={variant}
        icon="navigate"
        label={t('usePhone')}
        isLoading={isLocating}
        onPress={() => runWithErrorToast(locatePhone)}
      />
      {error && (
        <Banner
          message={t(`positionErrors.${error}`)}
          action={
            settingsPage
              ? {
                  label: t('openSettings'),
                  onPress: () => runWithErrorToast(() => openSystemSettings(settingsPage)),
                }
              : undefined
          }
        />
      )}
    </>
  );
}
