import { readServerAddress } from '@game-night/core';

export const DEFAULT_SERVER = readServerAddress(process.env.EXPO_PUBLIC_SERVER_URL ?? 'localhost:3000');
export const CAN_CHANGE_SERVER: boolean = true;
