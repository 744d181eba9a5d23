import { getBusinessDate } from '@tiemloc/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { Button } from 'react-native';
import type { FakeDependencies } from '../fakes/createFakeDependencies';
import { PanelInput, PanelSection } from './PanelControls';

interface DeviceSectionProps extends Pick<FakeDependencies, 'clock' | 'networkMonitor'> {
  onRestart: () => void;
}

export function DeviceSection({ clock, networkMonitor, onRestart }: DeviceSectionProps): ReactElement {
  const [isOnline, setIsOnline] = useState(networkMonitor.isOnline);
  const [date, setDate] = useState(() => getBusinessDate(clock.now()));
  const instantMs = Date.parse(`${date}T09:00:00+07:00`);

  useEffect(() => networkMonitor.subscribe(setIsOnline), [networkMonitor]);

  function applyDate(): void {
    clock.setNow(new Date(instantMs));
    onRestart();
  }

  return (
    <PanelSection title="Device">
      <Button title={isOnline ? 'Go offline' : 'Go online'} onPress={() => networkMonitor.setOnline(!isOnline)} />
      <PanelInput aria-label="Device date" placeholder="YYYY-MM-DD" value={date} onChangeText={setDate} />
      <Button title="Set the date and restart" disabled={Number.isNaN(instantMs)} onPress={applyDate} />
    </PanelSection>
  );
}
