import { render, screen } from '@testing-library/react-native';

import '../i18n';
import { Screen } from './layout/Screen';
import { Sheet } from './overlays/Sheet';
import { MAX_BAR_FONT_SCALE, Text } from './Text';

async function getMaxFontScale(text) {
  return (await screen.findByText(text)).props.maxFontSizeMultiplier;
}

test('a footer’s text grows less than the content', async () => {
  render(
    <Screen footer={<Text>Footer</Text>}>
      <Text>Content</Text>
    </Screen>,
  );

  expect(await getMaxFontScale('Footer')).toBe(MAX_BAR_FONT_SCALE);
  expect(await getMaxFontScale('Content')).toBe(2);
});

test('a sheet that a footer renders does not inherit its limit', async () => {
  const sheet = (
    <Sheet title="Join" isOpen onClose={jest.fn()}>
      <Text>Content</Text>
    </Sheet>
  );

  render(<Screen footer={sheet}>{null}</Screen>);

  expect(await getMaxFontScale('Content')).toBe(2);
});
