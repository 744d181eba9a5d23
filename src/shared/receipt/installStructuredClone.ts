import cloneStructure from '@ungap/structured-clone';

// The ESC/POS encoder calls structuredClone, which Hermes lacks.
if (!('structuredClone' in globalThis)) {
  Object.assign(globalThis, { structuredClone: cloneStructure });
}
