import axios from 'axios';
import { useState, type ReactElement } from 'react';
import { Button, Text } from 'react-native';
import { DEMO_PHONE } from '../testLogin';
import { PanelInput, PanelSection } from './PanelControls';

const actions = [
  { title: 'Signature: start verifying', path: 'signature-review', body: { action: 'verify' } },
  { title: 'Signature: reject', path: 'signature-review', body: { action: 'reject' } },
  { title: 'Signature: activate', path: 'signature-review', body: { action: 'activate' } },
  {
    title: 'Signature: activate for 20 days',
    path: 'signature-review',
    body: { action: 'activate', validDayCount: 20 },
  },
  { title: 'Issuer: reject first attempts', path: 'invoice-issuer', body: { mode: 'rejectFirst' } },
  { title: 'Issuer: accept all', path: 'invoice-issuer', body: { mode: 'accept' } },
  { title: 'Issuer: reject all', path: 'invoice-issuer', body: { mode: 'reject' } },
  { title: 'Issuer: do not answer', path: 'invoice-issuer', body: { mode: 'pending' } },
];

export function InvoiceSection({ apiUrl }: { apiUrl: string }): ReactElement {
  const [phone, setPhone] = useState(DEMO_PHONE);
  const [result, setResult] = useState("By default, the issuer rejects an invoice's first attempt.");

  function sendAction({ title, path, body }: (typeof actions)[number]): void {
    axios.post(`${apiUrl}/dev/${path}`, { phone, ...body }).then(
      () => setResult(`Done. ${title}`),
      () => setResult('Failed. A review needs an open signature request, and the issuer a shop with a tax code.'),
    );
  }

  return (
    <PanelSection title="Signature and invoices">
      <PanelInput aria-label="Invoicing shop's phone" value={phone} onChangeText={setPhone} />
      {actions.map(action => (
        <Button key={action.title} title={action.title} onPress={() => sendAction(action)} />
      ))}
      <Text>{result}</Text>
    </PanelSection>
  );
}
