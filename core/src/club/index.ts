export * from './csv';
export * from './history';
export * from './houseRules';
export * from './moveToGroup';
export * from './players';
