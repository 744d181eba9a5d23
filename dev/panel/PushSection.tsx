import type { ReactElement } from 'react';
import { Button } from 'react-native';
import type { FakePushGateway } from '../fakes/FakePushGateway';
import { PanelSection } from './PanelControls';

export function PushSection({ pushGateway }: { pushGateway: FakePushGateway }): ReactElement {
  return (
    <PanelSection title="Push">
      <Button title="Emit an order event" onPress={() => pushGateway.emitOrderEvent()} />
      <Button title="Emit a chat event" onPress={() => pushGateway.emitChatEvent()} />
    </PanelSection>
  );
}
