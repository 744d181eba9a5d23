import { screen } from '@testing-library/react-native';
import { fill, press, renderApp, setOnline } from '../../../../test/renderApp';
import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';
import type { DisplayApplication } from '../../../shared/api/generated';
import { submitDisplayApplication } from '../../../shared/redux/displayPartner/displayApplications';

async function openProgram(phone: TestPhone): Promise<void> {
  await renderApp(phone);
  await press('More', 'tab');
  await press(/Display partner/);
}

async function openFilledForm(): Promise<TestPhone> {
  const phone = await createSignedInPhone();
  await openProgram(phone);
  await press('Apply now');
  await press('Take photo');
  await fill('Where in the shop', 'By the door');
  return phone;
}

async function openReviewedApplication(decision: Partial<DisplayApplication>): Promise<void> {
  const phone = await createSignedInPhone();
  const id = '3f1c2b9e-5d4a-4c8b-9e7f-0a1b2c3d4e5f';
  await phone.dispatch(submitDisplayApplication({ id, placement: 'By the door', photoBase64: '/9j/AA==' }));
  phone.serverShop.put('displayApplications', { ...phone.serverShop.get('displayApplications', id), ...decision });
  await openProgram(phone);
}

function expectInputKept(): void {
  expect(screen.getByDisplayValue('By the door')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Shelf photo' })).toBeOnTheScreen();
}

test('a submitted application is shown as under review', async () => {
  await openFilledForm();

  await press('Send application');

  expect(await screen.findByText('Application #1001')).toBeOnTheScreen();
  expect(screen.getByText('Under review')).toBeOnTheScreen();
});

test('an empty form names both missing fields', async () => {
  await openProgram(await createSignedInPhone());
  await press('Apply now');

  await press('Send application');

  expect(await screen.findByText('Add a photo of the shelf')).toBeOnTheScreen();
  expect(screen.getByText('Type or choose a spot')).toBeOnTheScreen();
});

test.each([
  ['not an image', 'JVBERi0xLjc=', "This file isn't a photo we can read. Take or choose another."],
  ['too large', '/9j/'.padEnd(3_000_000, 'A'), 'This photo is too large (at most 2 MB). Take or choose another.'],
])('a file that is %s shows a message and keeps the input', async (_description, base64, expectedMessage) => {
  const phone = await openFilledForm();
  phone.dependencies.imagePicker.image = { mimeType: 'image/jpeg', base64 };

  await press('Choose photo');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expectInputKept();
});

test('sending offline shows a message and keeps the input', async () => {
  await setOnline(await openFilledForm(), false);

  await press('Send application');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expectInputKept();
});

test('a retry after a lost response succeeds', async () => {
  const phone = await openFilledForm();
  phone.server.failOnce('submitDisplayApplication', 'dropResponse');
  await press('Send application');
  await screen.findByText("You're offline");

  await press('Send application');

  expect(await screen.findByText('Application #1001')).toBeOnTheScreen();
});

test('a denied camera permission names the alternatives', async () => {
  const phone = await openFilledForm();
  phone.dependencies.imagePicker.isCameraAllowed = false;

  await press('Retake');

  expect(await screen.findByText(/Allow the camera in your phone's settings/)).toBeOnTheScreen();
});

test('an active application shows its benefit note', async () => {
  await openReviewedApplication({ status: 'active', benefitNote: '300.000 ₫ a month' });

  expect(await screen.findByText('300.000 ₫ a month')).toBeOnTheScreen();
});

test('a rejected application shows its reason and allows a new one', async () => {
  await openReviewedApplication({ status: 'rejected', rejectionReason: 'The photo is blurred' });

  expect(await screen.findByText('The photo is blurred')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Apply again' })).toBeOnTheScreen();
});
