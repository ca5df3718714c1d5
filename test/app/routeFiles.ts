import { readdirSync } from 'node:fs';
import path from 'node:path';

/** Every screen's file, relative to the app's route directory. */
export const routeFiles = readdirSync(path.join(__dirname, '../../packages/mobile/app'), {
  recursive: true,
}).filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'));

/** `params` holds the value of each dynamic segment. */
export function getPathname(routeFile, params) {
  const pathname = routeFile
    .replace(/\(\w+\)\/|\/?index\.tsx$|\.tsx$/g, '')
    .replace(/\[(\w+)\]/g, (_segment, name) => {
      if (!params[name]) throw new Error(`params.${name} is missing for ${routeFile}`);
      return params[name];
    });
  return `/${pathname}`;
}
