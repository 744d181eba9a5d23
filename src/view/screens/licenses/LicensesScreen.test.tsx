import { screen, userEvent } from '@testing-library/react-native';
import { dependencies } from '../../../../package.json';
import { press, renderApp } from '../../../../test/renderApp';
import { createSignedInPhone } from '../../../../test/TestPhone';
import { libraries } from '../../../shared/licenses/notices.json';

test.each([
  ['Be Vietnam Pro', /^Copyright 2021 The Be Vietnam Pro Project Authors/],
  ['Fluent Emoji', 'Copyright (c) Microsoft Corporation.'],
  ['axios', /Matt Zabriskie/],
])('the row of %s opens its copyright notice', async (name, expectedNotice) => {
  await renderApp(await createSignedInPhone());
  await press('More', 'tab');
  await press(/^Settings/);
  await press('Open-source licenses');
  await userEvent.press(await screen.findByText(name));

  expect(await screen.findByText(expectedNotice)).toBeOnTheScreen();
});

test('every third-party dependency of the app has a notice', () => {
  const unlistedNames = Object.keys(dependencies).filter(name => !libraries.some(library => library.name === name));

  expect(unlistedNames).toEqual(['@tiemloc/domain']);
});
