#!/usr/bin/env node
import { OperatorError } from '@home-delivery/backend/lib/errors';
import { program } from './program';

try {
  await program.parseAsync();
} catch (error) {
  // A failed system call, such as a missing file or a port in use, explains itself.
  const isPlain = error instanceof OperatorError || (error instanceof Error && 'syscall' in error);
  console.error(isPlain ? error.message : error);
  process.exit(1);
}
