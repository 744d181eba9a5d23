import { StorageError } from '../../src/shared/sync/JsonStorage';
import { correctionActions, sellItems } from './ownerActions';
import { readPhoneFigures, readServerFigures } from './readFigures';
import { calculateFigures, hasConflict } from './ShopModel';
import { Simulation } from './Simulation';
import { startRealServer, type RealServer } from './startRealServer';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SEED_COUNT ?? 10);
const STEPS_PER_DAY = 25;

const seeds = Array.from({ length: SEED_COUNT }, (_value, index) => FIRST_SEED + index);
let server: RealServer;

beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.stop());

async function createSimulation(seed: string, phoneCount: number): Promise<Simulation> {
  const simulation = new Simulation(server.url, seed, phoneCount);
  await simulation.openShop();
  return simulation;
}

async function expectConvergence(simulation: Simulation): Promise<void> {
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

test.concurrent.each(seeds)("seed %i: two phones and the server end with the model's figures", async seed => {
  const simulation = await createSimulation(`two-phones/${seed}`, 2);

  for (let stepNumber = 1; stepNumber <= 2 * STEPS_PER_DAY; stepNumber++) {
    await simulation.runRandomStep();
    if (stepNumber === STEPS_PER_DAY) {
      simulation.startNextDay();
    }
  }

  await expectConvergence(simulation);
});

test.concurrent.each(seeds)("seed %i: a shop's only phone shows the model's figures after every step", async seed => {
  const simulation = await createSimulation(`one-phone/${seed}`, 1);
  const phone = simulation.random.pickElement(simulation.phones);

  for (let stepNumber = 1; stepNumber <= STEPS_PER_DAY; stepNumber++) {
    await simulation.runRandomStep();

    const { acceptedEvents, rejectedEvents } = simulation.partitionEvents();
    expect(rejectedEvents).toEqual([]);
    expect(await readPhoneFigures(phone, simulation.dates)).toEqual(calculateFigures(acceptedEvents));
  }
});

test('1,400 sales from one week offline reach the server and a second phone over a faulty connection', async () => {
  const simulation = await createSimulation('offline-week', 2);
  const phone = simulation.random.pickElement(simulation.phones);
  phone.setOnline(false);
  for (let dayNumber = 1; dayNumber <= 7; dayNumber++) {
    simulation.startNextDay();
    for (let saleNumber = 1; saleNumber <= 200; saleNumber++) {
      await simulation.runAction(phone, sellItems);
      if (saleNumber % 20 === 0) {
        await simulation.runAction(phone, simulation.random.pickElement(correctionActions));
      }
    }
    await phone.restart();
  }
  const expectedFigures = calculateFigures(simulation.partitionEvents().acceptedEvents);
  expect(expectedFigures.sales).toHaveLength(1400);

  phone.setOnline(true);
  while (phone.state.sync.outbox.some(entry => entry.status !== 'rejected')) {
    await phone.runWithFaults(() => phone.sync());
    expect(await readPhoneFigures(phone, simulation.dates)).toEqual(expectedFigures);
  }

  await expectConvergence(simulation);
});
