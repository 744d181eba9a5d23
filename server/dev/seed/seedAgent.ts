import type { Dependencies } from '../../src/dependencies';
import { createAgent, findAgentByToken } from '../../src/features/operations/agents';

/** Fixed, so that the dev panel and the end-to-end tests can call /operations/*. */
export const DEV_AGENT_TOKEN = 'dev-agent-token';

export async function seedAgent(dependencies: Dependencies): Promise<void> {
  if (!(await findAgentByToken(dependencies.database, DEV_AGENT_TOKEN))) {
    await createAgent(dependencies, 'dev', DEV_AGENT_TOKEN);
  }
}
