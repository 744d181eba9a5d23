import { createSignedInPhone, type TestPhone } from '../../../../test/TestPhone';
import { parseDraft } from './parseDraft';
import { draftDiscarded, selectVoiceDraft, transcriptReceived } from './voiceSlice';

function parseTranscript(phone: TestPhone, transcript: string): Promise<void> {
  phone.dispatch(transcriptReceived(transcript));
  return phone.dispatch(parseDraft(transcript));
}

test('a pending item is uploaded before parsing', async () => {
  const phone = await createSignedInPhone();
  const item = await phone.addItem();

  await parseTranscript(phone, 'two rice');

  expect(selectVoiceDraft(phone.state)?.lines).toMatchObject([{ itemId: item.id, qty: 2 }]);
});

test('an item that another phone added is pulled', async () => {
  const phone = await createSignedInPhone();
  const otherPhone = await createSignedInPhone(phone.server);
  const item = await otherPhone.addItem({ vatRate: 8 });
  await otherPhone.sync();

  await parseTranscript(phone, 'two rice');

  expect(selectVoiceDraft(phone.state)?.lines).toMatchObject([{ itemId: item.id, vatRate: 8 }]);
});

test('a spoken selling unit carries its factor and price', async () => {
  const phone = await createSignedInPhone();
  const sellingUnits = [{ unit: 'thùng', factor: 24, sellPriceVnd: 240_000, barcodes: [] }];
  await phone.addItem({ name: 'Bia Larue', unit: 'lon', sellingUnits });

  await parseTranscript(phone, 'một thùng Larue');

  expect(selectVoiceDraft(phone.state)?.lines).toMatchObject([{ unit: 'thùng', factor: 24, unitPriceVnd: 240_000 }]);
});

test('a late response does not restore a discarded draft', async () => {
  const phone = await createSignedInPhone();
  const parsing = parseTranscript(phone, 'two rice');

  phone.dispatch(draftDiscarded());
  await parsing;

  expect(selectVoiceDraft(phone.state)).toBeNull();
});
