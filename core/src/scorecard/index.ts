export * from './cells';
export * from './describeEntry';
export * from './doubts';
export * from './finishing';
export * from './latecomers';
export * from './naming';
export * from './table';
export * from './typing';
