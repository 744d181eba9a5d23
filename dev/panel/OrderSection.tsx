import { formatOrderNumber, getNextDeliveryStatus } from '@tiemloc/domain';
import axios from 'axios';
import { useState, type ReactElement } from 'react';
import { Button, Text } from 'react-native';
import type { PurchaseOrderList } from '../../src/shared/api/generated';
import { DEV_AGENT_TOKEN } from '../testLogin';
import { PanelSection } from './PanelControls';

/** Acts as the delivery team, through the operations API. */
export function OrderSection({ apiUrl }: { apiUrl: string }): ReactElement {
  const [result, setResult] = useState('');

  async function advanceOrder(): Promise<string> {
    const http = axios.create({ baseURL: apiUrl, headers: { Authorization: `Bearer ${DEV_AGENT_TOKEN}` } });
    const { data } = await http.get<PurchaseOrderList>('/operations/orders');
    const order = data.orders.find(({ status }) => getNextDeliveryStatus(status));
    if (!order) {
      return 'No order is waiting for delivery.';
    }
    const status = getNextDeliveryStatus(order.status);
    await http.post(`/operations/orders/${order.id}/advance`, { status });
    return `${formatOrderNumber(order.number)} is ${status}.`;
  }

  return (
    <PanelSection title="Deliveries">
      <Button
        title="Advance the newest open order"
        onPress={() => void advanceOrder().then(setResult, (error: Error) => setResult(error.message))}
      />
      <Text>{result}</Text>
    </PanelSection>
  );
}
