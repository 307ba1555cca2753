import { render, screen, waitFor } from '@testing-library/react-native';
import { Keyboard, Text } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import '../../i18n';
import { Sheet } from './Sheet';

async function openSheet(props = {}) {
  render(
    <Sheet title="Groups" isOpen onClose={jest.fn()} {...props}>
      <Text>Roofline</Text>
    </Sheet>,
  );
  await waitFor(() => expect(screen.getByText('Roofline')).toBeOnTheScreen());
}

const getGestures = () =>
  screen.UNSAFE_getAllByType(GestureDetector).map(({ props }) => props.gesture);

test.each([{ isDraggable: false }, { isScrollable: false }])(
  'the content blocks the pan gesture of a sheet with %j',
  async (props) => {
    await openSheet(props);
    const [sheetGesture, contentGesture] = getGestures();
    expect(contentGesture.config.blocksHandlers).toEqual([sheetGesture.handlerTag]);
  },
);

test('nothing blocks the pan gesture of a draggable sheet', async () => {
  await openSheet();
  expect(getGestures()).toHaveLength(1);
});

test('opening a sheet dismisses the keyboard', async () => {
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');
  await openSheet();
  expect(dismissSpy).toHaveBeenCalledTimes(1);
});
