import { fireEvent, screen, waitFor } from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits until the control exists and is enabled. With several matches, the topmost one is last. */
export async function pressControl(role: string, name: Name) {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls.at(-1)!);
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

export async function openTab(name: 'Home' | 'Effects' | 'Schedules' | 'Settings') {
  fireEvent.press((await screen.findAllByLabelText(name)).at(-1)!);
}

export async function fillField(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Drags through `values` and releases at the last one. */
export async function dragSlider(label: Name, values: number[]) {
  const slider = await screen.findByLabelText(label);
  fireEvent(slider, 'slidingStart');
  for (const value of values) fireEvent(slider, 'valueChange', value);
  fireEvent(slider, 'slidingComplete', values.at(-1));
}

export async function waitForTextRemoval(text: Name) {
  await waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

export async function openSettingsRow(title: Name) {
  await openTab('Settings');
  await pressButton(title);
}

/** Reads the invite, handover or pairing code that is on top. */
export async function readCode() {
  return (await screen.findAllByText(/^[A-Z2-9]{4}-[A-Z2-9]{4}$/)).at(-1)!.props.children as string;
}
