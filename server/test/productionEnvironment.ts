/** A valid value for every required production setting. A test that connects replaces the URLs. */
export const productionEnvironment = {
  DATABASE_URL: 'postgres://database.invalid/tiemloc',
  SERVER_SECRET: 'm3Jx0Qk8vZr1T6uYp9LwE4bN7cHs2DgA5fKo',
  SMPP_URL: 'smpp://gateway.invalid:2775',
  SMPP_SYSTEM_ID: 'tiemloc',
  SMPP_PASSWORD: 'password',
  SMPP_SENDER_NAME: 'TiemLoc',
};
