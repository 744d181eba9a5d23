export const signInRules = {
  codeLength: 6,
  codeLifetimeSeconds: 5 * 60,
  resendDelaySeconds: 60,
  maxFailedAttempts: 5,
  lockDurationSeconds: 10 * 60,
} as const;
