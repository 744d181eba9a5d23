import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, useWindowDimensions, View } from 'react-native';
import { App } from '../src/App';
import type { Dependencies } from '../src/dependencies';
import type { FakeDependencies } from './fakes/createFakeDependencies';
import { DeviceSection } from './panel/DeviceSection';
import { OrderSection } from './panel/OrderSection';
import { InvoiceSection } from './panel/InvoiceSection';
import { PushSection } from './panel/PushSection';
import { SmsCodeSection } from './panel/SmsCodeSection';
import { TicketSection } from './panel/TicketSection';

const SIDE_BY_SIDE_MIN_WIDTH = 1000;

interface DevAppProps {
  dependencies: Dependencies & Pick<FakeDependencies, 'clock' | 'networkMonitor' | 'pushGateway'>;
}

/** The app with the dev panel: beside it in a wide window, otherwise behind a tab on the left edge. Children are further panel sections. */
export function DevApp({ dependencies, children }: PropsWithChildren<DevAppProps>): ReactElement {
  const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_MIN_WIDTH;
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const [restartCount, setRestartCount] = useState(0);

  return (
    <View style={styles.root}>
      <View style={isWide ? styles.phone : styles.fill}>
        <App key={restartCount} dependencies={dependencies} />
      </View>
      {(isWide || isPanelOpen) && (
        <ScrollView style={[styles.panel, !isWide && styles.drawer]} contentContainerStyle={styles.sections}>
          <SmsCodeSection apiUrl={dependencies.apiUrl} />
          <DeviceSection {...dependencies} onRestart={() => setRestartCount(restartCount + 1)} />
          <OrderSection apiUrl={dependencies.apiUrl} />
          <TicketSection apiUrl={dependencies.apiUrl} />
          <InvoiceSection apiUrl={dependencies.apiUrl} />
          <PushSection pushGateway={dependencies.pushGateway} />
          {children}
        </ScrollView>
      )}
      {!isWide && (
        <Pressable
          testID="dev-panel-tab"
          aria-label="Dev panel"
          onPress={() => setIsPanelOpen(!isPanelOpen)}
          style={styles.tab}
        >
          <Text style={styles.tabText}>{isPanelOpen ? '‹' : '›'}</Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { alignItems: 'center', backgroundColor: '#DCE2EE', flex: 1, flexDirection: 'row', justifyContent: 'center' },
  fill: { alignSelf: 'stretch', flex: 1 },
  phone: {
    borderColor: '#0F172A',
    borderRadius: 32,
    borderWidth: 4,
    height: '96%',
    maxHeight: 852,
    overflow: 'hidden',
    width: 398,
  },
  panel: { flexGrow: 0, maxHeight: '96%', width: 320 },
  drawer: { backgroundColor: '#DCE2EE', borderRadius: 12, left: 14, maxHeight: '80%', position: 'absolute' },
  sections: { gap: 12, padding: 16 },
  tab: { backgroundColor: '#0F172A55', borderRadius: 4, left: 0, paddingVertical: 14, position: 'absolute', width: 12 },
  tabText: { color: 'white', textAlign: 'center' },
});
