import axios from 'axios';
import { useState, type ReactElement } from 'react';
import { Button, Text } from 'react-native';
import { DEV_AGENT_TOKEN } from '../testLogin';
import { PanelInput, PanelSection } from './PanelControls';

/** Acts as a support agent, through the operations API. */
export function TicketSection({ apiUrl }: { apiUrl: string }): ReactElement {
  const [text, setText] = useState('Dạ em đã nhận, em kiểm tra rồi báo lại ngay ạ.');
  const [result, setResult] = useState('');

  async function answerTicket(): Promise<string> {
    const http = axios.create({ baseURL: apiUrl, headers: { Authorization: `Bearer ${DEV_AGENT_TOKEN}` } });
    const { data } = await http.get<{ tickets: { number: number }[] }>('/operations/tickets?limit=500');
    const ticket = data.tickets.at(-1);
    if (!ticket) {
      return 'No ticket is waiting for a reply.';
    }
    await http.post(`/operations/tickets/${ticket.number}/messages`, { text });
    return `Answered ticket ${ticket.number}.`;
  }

  return (
    <PanelSection title="Support agent">
      <PanelInput aria-label="Agent reply" value={text} onChangeText={setText} />
      <Button
        title="Answer the newest open ticket"
        onPress={() => void answerTicket().then(setResult, (error: Error) => setResult(error.message))}
      />
      <Text>{result}</Text>
    </PanelSection>
  );
}
