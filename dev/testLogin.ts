/** The owner of the demo shop that the dev server seeds. */
export const DEMO_PHONE = '0900000001';
