/** The owner of the demo shop that the dev server seeds. */
export const DEMO_PHONE = '0900000001';

/** The token of the agent that the dev server seeds. */
export const DEV_AGENT_TOKEN = 'dev-agent-token';
