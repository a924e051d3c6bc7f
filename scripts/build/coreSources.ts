import { readdirSync } from 'node:fs';
import { join } from 'node:path';

export const ENGINE = join(__dirname, '../../engine');

/** Without `-ffp-contract=off`, ARM fuses multiply-adds and its pixels differ from the others'. */
export const CORE_FLAGS = '-std=c++20 -O3 -ffp-contract=off -Wall -Wextra -Werror'.split(' ');

const CORE_FOLDERS = ['cpp/core', 'cpp/photo', 'cpp/detect', 'cpp/sharpen', 'generated'];

/** The C++ files of the core and of the named extra folders, relative to the engine. */
export const coreSources = (...extraFolders: string[]) =>
  [...CORE_FOLDERS, ...extraFolders].flatMap(folder =>
    readdirSync(join(ENGINE, folder))
      .filter(name => /\.(cpp|h)$/.test(name))
      .map(name => `${folder}/${name}`),
  );
