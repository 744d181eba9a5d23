export const taxRegimes = ['household', 'company'] as const;
export type TaxRegime = (typeof taxRegimes)[number];

/** The groups for which the law sets a household's tax rates. `production` includes food service and transport. */
export const activityGroups = ['goods', 'production', 'services', 'other'] as const;
export type ActivityGroup = (typeof activityGroups)[number];
