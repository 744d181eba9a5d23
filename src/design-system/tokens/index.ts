export * from './colors';
export * from './counterColors';
export * from './elevation';
export * from './motion';
export * from './radius';
export * from './spacing';
export * from './tints';
export * from './typography';
