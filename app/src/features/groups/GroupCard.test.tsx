import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressControl, renderApp } from '../../../../test/app';
import * as descriptionModule from './useGroupDescription';

test('a brightness drag renders only its own card', async () => {
  const { lights } = await renderApp({
    layout: {
      devices: { Eave: 'colorWhite', Lantern: 'white' },
      groups: { Roofline: ['Eave'], Porch: ['Lantern'] },
    },
  });
  await pressControl('switch', 'Roofline power');
  await waitFor(() => expect(lights.getOutput('Eave').isOn).toBe(true));
  const slider = screen.getByLabelText('Roofline brightness');
  const descriptionSpy = jest.spyOn(descriptionModule, 'useGroupDescription');

  fireEvent(slider, 'slidingStart');
  for (const value of [80, 60, 40]) fireEvent(slider, 'valueChange', value);

  expect(new Set(descriptionSpy.mock.calls.flat())).toEqual(
    new Set([lights.getGroup('Roofline').id]),
  );
});
