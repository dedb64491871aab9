export * from '../setup';
