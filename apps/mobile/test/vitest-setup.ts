import fc from 'fast-check';
import { afterAll } from 'vitest';

import { deleteTemporaryDirectories } from './node/temporary-directory';

fc.configureGlobal({ seed: Number(process.env.PROPERTY_TEST_SEED ?? 20_270_110) });

afterAll(deleteTemporaryDirectories);
