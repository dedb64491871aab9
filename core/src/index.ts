export * from './api';
export * from './game';
export * from './group';
export * from './live';
export * from './model';
export * from './rules';
export * from './stats';
export * from './toolbox';
