// Runs the kill -9 test at full length: `npm run crash-test`.
import { startVitest } from 'vitest/node';

process.env.CRASH_ROUNDS ??= '100';
await startVitest('test', ['server/test/process/crashes'], { run: true, testNamePattern: 'kill -9' });
