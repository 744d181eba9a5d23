/** A valid value for every required production setting. A test that connects replaces the URLs. */
export const productionEnvironment = {
  DATABASE_URL: 'postgres://database.invalid/tiemloc',
  SERVER_SECRET: 'm3Jx0Qk8vZr1T6uYp9LwE4bN7cHs2DgA5fKo',
  SMPP_URL: 'smpp://gateway.invalid:2775',
  SMPP_SYSTEM_ID: 'tiemloc',
  SMPP_PASSWORD: 'password',
  SMPP_SENDER_NAME: 'TiemLoc',
  INVOICE_GATEWAY_URL: 'https://invoice-gateway.invalid',
  INVOICE_GATEWAY_TOKEN: 'token',
  INVOICE_GATEWAY_TAX_CODE: '0100100103',
  INVOICE_PROVIDER_TAX_CODE: '0300000000',
};
