import { expectConvergence } from './expectConvergence';
import { correctionActions, sellItems } from './ownerActions';
import { readPhoneFigures } from './readFigures';
import { seeds } from './seeds';
import { calculateFigures } from './ShopModel';
import { createSimulation } from './Simulation';
import { startRealServer, type RealServer } from './startRealServer';

const STEPS_PER_DAY = 25;

let server: RealServer;

beforeAll(async () => {
  server = await startRealServer();
});
afterAll(() => server.stop());

test.concurrent.each(seeds)("seed %i: two phones and the server end with the model's figures", async seed => {
  const simulation = await createSimulation(server.url, `two-phones/${seed}`, 2);

  for (let stepNumber = 1; stepNumber <= 2 * STEPS_PER_DAY; stepNumber++) {
    await simulation.runRandomStep();
    if (stepNumber === STEPS_PER_DAY) {
      simulation.startNextDay();
    }
  }

  await expectConvergence(simulation);
});

test.concurrent.each(seeds)("seed %i: a shop's only phone shows the model's figures after every step", async seed => {
  const simulation = await createSimulation(server.url, `one-phone/${seed}`, 1);
  const phone = simulation.random.pickElement(simulation.phones);

  for (let stepNumber = 1; stepNumber <= STEPS_PER_DAY; stepNumber++) {
    await simulation.runRandomStep();

    const { acceptedEvents, rejectedEvents } = simulation.partitionEvents();
    expect(rejectedEvents).toEqual([]);
    expect(await readPhoneFigures(phone, simulation.dates)).toEqual(calculateFigures(acceptedEvents));
  }
});

test('1,400 sales from one week offline reach the server and a second phone over a faulty connection', async () => {
  const simulation = await createSimulation(server.url, 'offline-week', 2);
  const phone = simulation.random.pickElement(simulation.phones);
  phone.setOnline(false);
  for (let dayNumber = 1; dayNumber <= 7; dayNumber++) {
    simulation.startNextDay();
    for (let saleNumber = 1; saleNumber <= 200; saleNumber++) {
      await simulation.runAction(phone, sellItems);
      if (saleNumber % 20 === 0) {
        await simulation.runAction(phone, simulation.random.pickElement(Object.values(correctionActions)));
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
