import { StorageError } from '../../src/shared/sync/JsonStorage';
import { readPhoneFigures, readServerFigures } from './readFigures';
import { calculateFigures, hasConflict } from './ShopModel';
import type { Simulation } from './Simulation';

/** Syncs without faults, and expects the model's figures on the server and on every phone. */
export async function expectConvergence(simulation: Simulation): Promise<void> {
  await simulation.syncAllPhones();
  const { acceptedEvents, rejectedEvents } = simulation.partitionEvents();
  const expectedFigures = calculateFigures(acceptedEvents);

  expect(rejectedEvents.filter(event => !hasConflict(event, acceptedEvents))).toEqual([]);
  expect(acceptedEvents.filter((event, index) => hasConflict(event, acceptedEvents.slice(0, index)))).toEqual([]);
  expect(await readServerFigures(simulation.random.pickElement(simulation.phones), simulation.dates)).toEqual(
    expectedFigures,
  );
  for (const phone of simulation.phones) {
    expect(phone.state.sync.outbox.filter(entry => entry.status !== 'rejected')).toEqual([]);
    expect(phone.reportedErrors.filter(error => !(error instanceof StorageError))).toEqual([]);
    // Offline, so that the figures are the phone's own.
    phone.setOnline(false);
    expect(await readPhoneFigures(phone, simulation.dates)).toEqual(expectedFigures);
    await phone.restart();
    expect(await readPhoneFigures(phone, simulation.dates)).toEqual(expectedFigures);
  }
}
