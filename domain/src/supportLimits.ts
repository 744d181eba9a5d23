export const supportLimits = { subjectLength: 200, messageLength: 2000 } as const;
