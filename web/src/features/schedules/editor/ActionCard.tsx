import { getGroupCapabilities, getGroupDevices, sortByName } from '@eavelight/core';
import { i18n } from '@eavelight/core/text';
import { groupBy, sortBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { IoColorPalette } from 'react-icons/io5';

import { FieldError, SectionCard, SelectField, SliderField } from '../../../components';
import { useRecords } from '../../../data';
import { ActionFields } from '../../actions/ActionFields';
import type { ScheduleFieldsProps } from './useScheduleForm';

const t = i18n.getFixedT(null, 'schedules', 'editor');

function SceneField({ values, errors, onChange }: ScheduleFieldsProps): ReactElement {
  const { scenes, groups } = useRecords();
  const groupIds = new Set(values.groupIds);
  const selectableScenes = Object.values(scenes).filter(
    ({ id, groupId }) => groupIds.has(groupId) || id === values.sceneId,
  );
  return (
    <SelectField
      label={t('actionKinds.scene')}
      hint="The scenes of the chosen groups."
      value={values.sceneId ?? ''}
      error={errors.sceneId}
      onChange={(event) => onChange({ sceneId: event.target.value })}
    >
      <option value="" disabled>
        {t('chooseScene')}
      </option>
      {Object.entries(groupBy(selectableScenes, ({ groupId }) => groupId)).map(
        ([groupId, groupScenes]) => (
          <optgroup key={groupId} label={groups[groupId]?.name}>
            {sortBy(groupScenes, ['order']).map(({ id, name }) => (
              <option key={id} value={id}>
                {name}
              </option>
            ))}
          </optgroup>
        ),
      )}
    </SelectField>
  );
}

export function ActionCard({ values, errors, onChange }: ScheduleFieldsProps): ReactElement {
  const records = useRecords();
  const { actionKind } = values;
  const hasFans = values.groupIds.some(
    (id) => getGroupCapabilities(getGroupDevices(records, id)).speed,
  );
  return (
    <SectionCard icon={IoColorPalette} title={t('showTitle')}>
      <ActionFields
        kinds={['white', 'color', 'effect', 'scene', 'off']}
        values={values}
        customSections={[
          {
            title: i18n.t('effects:sections.custom'),
            effects: sortByName(Object.values(records.effects)),
          },
        ]}
        onChange={onChange}
      />
      {actionKind === 'scene' && <SceneField values={values} errors={errors} onChange={onChange} />}
      {actionKind === 'off' && <p className="hint">{t('offHint')}</p>}
      {hasFans && actionKind !== 'scene' && actionKind !== 'off' && (
        <SliderField
          label={t('fanSpeed')}
          value={values.fanSpeed}
          valueText={i18n.t('percent', { value: values.fanSpeed })}
          onChange={(fanSpeed) => onChange({ fanSpeed })}
        />
      )}
      <FieldError message={errors.effectId} />
    </SectionCard>
  );
}
