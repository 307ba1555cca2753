import { type NetworkLocation, parseCoordinates } from '@eavelight/core';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BarHeader,
  Button,
  Card,
  FieldRow,
  runWithErrorToast,
  Screen,
  showToast,
  Text,
  TextField,
  useDiscardGuard,
} from '../../components';
import type { ScreenProps } from '../../navigation/paramLists';
import { useNetwork, useNetworkSync } from '../../sync';
import {
  convertFormValuesToLocation,
  convertLocationToFormValues,
  getCoordinateError,
  type LocationFormValues,
} from './locationForm';
import { PhoneLocationButton } from './PhoneLocationButton';
import { SunTimesCard } from './SunTimesCard';
import { TimezoneField } from './TimezoneField';

const AXES = ['latitude', 'longitude'] as const;

export function LocationScreen({ navigation }: ScreenProps<'Location'>): ReactElement {
  const { t } = useTranslation('location');
  const network = useNetwork();
  const networkSync = useNetworkSync();
  const { control, formState, handleSubmit, reset } = useForm({
    defaultValues: convertLocationToFormValues(network),
  });
  const location = useWatch({ control, compute: convertFormValuesToLocation });
  const disableGuard = useDiscardGuard(formState.isDirty);

  function fillFields(newLocation: NetworkLocation): void {
    reset(convertLocationToFormValues(newLocation), { keepDefaultValues: true });
  }

  function splitPair(text: string): void {
    const pair = parseCoordinates(text).value;
    if (pair) fillFields({ ...location, ...pair });
  }

  async function saveLocation(values: LocationFormValues): Promise<void> {
    const changes = convertFormValuesToLocation(values);
    await networkSync.submitEdit({ kind: 'updateNetwork', changes });
    showToast({ message: t('saved') });
    disableGuard();
    navigation.goBack();
  }

  return (
    <Screen
      header={<BarHeader title={t('title')} subtitle={network.name} />}
      footer={
        <Button
          label={t('save')}
          isLoading={formState.isSubmitting}
          onPress={() => runWithErrorToast(handleSubmit(saveLocation))}
        />
      }
    >
      <SunTimesCard location={location} />
      <Card>
        <PhoneLocationButton variant="secondary" onLocate={fillFields} />
        <FieldRow>
          {AXES.map((axis) => (
            <Controller
              key={axis}
              control={control}
              name={axis}
              rules={{
                deps: [...AXES],
                validate: (_text, values) => getCoordinateError(values, axis, network),
              }}
              render={({ field, fieldState }) => (
                <TextField
                  ref={field.ref}
                  label={t(axis)}
                  keyboardType="numbers-and-punctuation"
                  autoCapitalize="characters"
                  autoCorrect={false}
                  enterKeyHint="done"
                  value={field.value}
                  error={fieldState.error?.message}
                  onChangeText={field.onChange}
                  onBlur={() => splitPair(field.value)}
                />
              )}
            />
          ))}
        </FieldRow>
        <Text variant="secondary" color="muted">
          {t('coordinatesHint')}
        </Text>
      </Card>
      <Card>
        <Controller
          control={control}
          name="timezone"
          render={({ field }) => <TimezoneField timezone={field.value} onChange={field.onChange} />}
        />
      </Card>
    </Screen>
  );
}
