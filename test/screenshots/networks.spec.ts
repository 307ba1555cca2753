import { addMember } from '../../dev/seed/accounts';
import { CABIN_PLAN, planDistrict } from '../../dev/seed/networkPlans';
import { seedHouse } from '../../dev/seed/seedHouse';
import { seedNetwork } from '../../dev/seed/seedNetwork';
import { getTopButton, openConnectedNetwork } from '../e2e/support/navigation';
import { captureScreen } from './captureScreen';
import { createEmail, expect, test } from './fixtures';

test('sign-in', async ({ openPhone }) => {
  const phone = await openPhone();
  await expect(getTopButton(phone, 'Send me a code')).toBeVisible();
  await captureScreen(phone, 'sign-in');
  await phone.getByRole('textbox', { name: 'E-mail' }).fill(createEmail());
  await getTopButton(phone, 'Send me a code').click();
  await phone.getByRole('textbox', { name: 'Code' }).fill('1234 5678');
  await phone.getByText('That code is wrong').waitFor();
  await captureScreen(phone, 'sign-in-code');
});

test('a new account', async ({ openPhone }) => {
  const phone = await openPhone({ email: createEmail() });
  await phone.getByText('Welcome to Eavelight').waitFor();
  await captureScreen(phone, 'networks-empty');
  await getTopButton(phone, 'Account').click();
  await captureScreen(phone, 'account');
  await getTopButton(phone, 'Back').click();
  await getTopButton(phone, 'Create a network').click();
  await captureScreen(phone, 'networks-create');
  await phone.getByRole('textbox', { name: 'Network name' }).fill('Front House');
  await getTopButton(phone, 'Create').click();
  await getTopButton(phone, /Front House/).click();
  await getTopButton(phone, 'Add your first light').waitFor();
  await captureScreen(phone, 'home-empty');
});

test('several networks, one of them large', async ({
  owner,
  createAccount,
  simulator,
  openPhone,
}) => {
  const cabinOwner = await createAccount('Robin Lee');
  const cabin = await seedNetwork(cabinOwner.api, simulator, {
    ...CABIN_PLAN,
    initialStates: { Eaves: { mode: 'color', r: 0, g: 120, b: 255 } },
  });
  await addMember(cabinOwner, cabin.id, owner, 'member');
  const house = await seedHouse(owner.api, simulator);
  const name = 'Riverside District and the Old Harbor Waterfront Promenade';
  await seedNetwork(owner.api, simulator, { ...planDistrict(520), name });
  const phone = await openPhone({ email: owner.user.email });
  await phone.getByText(cabin.name).waitFor();
  await openConnectedNetwork(phone, house.name);
  await getTopButton(phone, 'Open Roofline').click();
  await getTopButton(phone, 'Candy Cane').click();
  await getTopButton(phone, 'Back').click();
  await getTopButton(phone, /^Switch network/).click();
  await getTopButton(phone, 'All networks').click();
  await expect(phone.getByRole('tab', { name: 'Home' })).toBeHidden();
  await captureScreen(phone, 'networks');
  await openConnectedNetwork(phone, name);
  await captureScreen(phone, 'home-large');
  await getTopButton(phone, /^Switch network/).click();
  await captureScreen(phone, 'home-switcher');
  await getTopButton(phone, 'Close').click();
  await getTopButton(phone, 'Open Alder Street, Block 1').click();
  await getTopButton(phone, 'Show all 20').click();
  await captureScreen(phone, 'group-all-devices');
});
