import axios from 'axios';
import { useState, type ReactElement } from 'react';
import { Button, Text } from 'react-native';
import { DEMO_PHONE } from '../testLogin';
import { PanelInput, PanelSection } from './PanelControls';

export function SmsCodeSection({ apiUrl }: { apiUrl: string }): ReactElement {
  const [phone, setPhone] = useState(DEMO_PHONE);
  const [result, setResult] = useState(`The demo shop signs in as ${DEMO_PHONE}.`);

  function showCode(): void {
    axios.get<{ code: string }>(`${apiUrl}/dev/sms-code`, { params: { phone } }).then(
      ({ data }) => setResult(`Code: ${data.code}`),
      () => setResult('No code was sent to this number.'),
    );
  }

  return (
    <PanelSection title="SMS">
      <PanelInput aria-label="SMS recipient" value={phone} onChangeText={setPhone} />
      <Button title="Show the last code" onPress={showCode} />
      <Text selectable>{result}</Text>
    </PanelSection>
  );
}
