// Import this first in a test of a library that must run on Hermes, which lacks these globals.
Reflect.deleteProperty(globalThis, 'structuredClone');
Reflect.deleteProperty(globalThis, 'TextDecoder');
