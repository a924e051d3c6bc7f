import { join } from 'node:path';

export const fixture = name => join(__dirname, '../fixtures/photos', name);
