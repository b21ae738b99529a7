import { globSync } from 'node:fs';

import { SCREENS, UNKNOWN_PATH } from './route-table';

/** Converts `(app)/entries/[id]/index.tsx` to `/entries/*`. */
function getFilePattern(file: string) {
  return `/${file}`
    .replace(/(\/index)?\.tsx$/, '')
    .replace('/+not-found', UNKNOWN_PATH)
    .replace(/\/\(\w+\)/g, '')
    .replace(/\[\w+\]/g, '*');
}

/** Converts `/entries/{entry}?key=value` to `/entries/*`. */
function getPathPattern(path: string) {
  return path.replace(/\?.*/, '').replace(/\{\w+\}/g, '*');
}

/** Returns the files of src/app that have no row in `SCREENS`. */
export function findUnlistedRouteFiles() {
  const listedPatterns = new Set(SCREENS.map(({ path }) => getPathPattern(path)));
  // The root index only redirects to the home screen of the role.
  return globSync('**/*.tsx', { cwd: 'src/app' })
    .filter((file) => !file.endsWith('_layout.tsx') && file !== '(app)/index.tsx')
    .filter((file) => !listedPatterns.has(getFilePattern(file)));
}
