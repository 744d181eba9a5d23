import { createBackup, restoreBackup } from './databaseBackup';
import { expectConvergence } from './expectConvergence';
import { correctionActions } from './ownerActions';
import { seeds } from './seeds';
import { createSimulation, type Simulation } from './Simulation';
import { startRealServer, type RealServer } from './startRealServer';

const STEPS_PER_PHASE = 15;
const SETUP_TIMEOUT_MS = 120_000 + seeds.length * 10_000;
const { voidRecentSale, returnRecentLine, recordRepayment } = correctionActions;

const simulationsBySeed = new Map<number, Simulation>();
let server: RealServer;

async function runRandomSteps(simulation: Simulation): Promise<void> {
  for (let stepNumber = 1; stepNumber <= STEPS_PER_PHASE; stepNumber++) {
    await simulation.runRandomStep();
  }
}

// All seeds share one backup and one restore, which take seconds.
beforeAll(async () => {
  server = await startRealServer();
  for (const seed of seeds) {
    const simulation = await createSimulation(server.url, `restore/${seed}`, 2);
    // Stock counts are not recovered. One phone makes all voids and returns, so that no entry can have a conflict.
    simulation.listCorrectionActions = phone =>
      phone === simulation.phones[0] ? [voidRecentSale, returnRecentLine, recordRepayment] : [recordRepayment];
    await runRandomSteps(simulation);
    simulationsBySeed.set(seed, simulation);
  }
  const backup = createBackup(server);
  for (const simulation of simulationsBySeed.values()) {
    await simulation.addItem(7000);
    await simulation.addCustomer('Cô Ba');
    await simulation.syncAllPhones();
    await runRandomSteps(simulation);
    simulation.startNextDay();
    await runRandomSteps(simulation);
  }
  restoreBackup(server, backup);
}, SETUP_TIMEOUT_MS);
afterAll(() => server.stop());

test.each(seeds)("seed %i: after a restore, two phones and the server end with the model's figures", async seed => {
  const simulation = simulationsBySeed.get(seed) as Simulation;

  await runRandomSteps(simulation);

  await expectConvergence(simulation);
});
