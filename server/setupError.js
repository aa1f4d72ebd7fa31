import { DatabaseUnavailable } from './db/database.js';

/** Something that whoever runs a command can put right. */
export class SetupError extends Error {}

/** Ends a command with one clear line, or with the stack trace when the fault is ours. */
export function exitWithReason(error) {
  const isExpected = error instanceof SetupError || error instanceof DatabaseUnavailable || error.syscall === 'listen';
  console.error(isExpected ? error.message : error);
  process.exit(1);
}
