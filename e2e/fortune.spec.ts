import type { ChangePage } from '../src/shared/api/generated';
import { createOwner } from './support/apiClient';
import { expect, findText, press, signIn, test } from './support/app';
import { setDeviceTime } from './support/deviceTime';

// The browser runs in Los Angeles, where both instants fall one day earlier than in Vietnam.
const LUNAR_DAY_15 = '2027-01-21T10:00:00-08:00';
const LUNAR_DAY_16 = '2027-01-22T10:00:00-08:00';

test('Acceptance 11: lunar day 15 gives the same slip twice, and on day 16 the button is disabled', async ({
  page,
}) => {
  const owner = await createOwner();
  const seal = page.getByLabel(/^Quẻ số \d+$/);
  await signIn(page, owner.phone);
  await setDeviceTime(page, LUNAR_DAY_15);

  await press(page, 'Xin quẻ');
  await press(page, 'Lắc ống, xin quẻ');
  const firstLabel = await seal.getAttribute('aria-label');
  await press(page, 'Quay lại');
  await expect(seal).toBeHidden();
  await press(page, 'Xem quẻ');
  await expect(seal).toHaveAttribute('aria-label', firstLabel ?? '');
  await expect
    .poll(async () => {
      const { fortuneDraws } = (await owner.http.get<ChangePage>('/changes')).data.records;
      return fortuneDraws?.map(({ lunarKey, slipId }) => [lunarKey, `Quẻ số ${slipId}`]);
    })
    .toEqual([['2026-12-15', firstLabel]]);

  await setDeviceTime(page, LUNAR_DAY_16);
  await expect(page.getByRole('button', { name: 'Lắc ống, xin quẻ' })).toBeDisabled();
  await expect(findText(page, 'Lần xin quẻ tới: Mùng 1 Tết, ngày 06/02')).toBeVisible();
});
