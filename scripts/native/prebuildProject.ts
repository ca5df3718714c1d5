import { cp, symlink } from 'node:fs/promises';
import path from 'node:path';
import { MOBILE_DIRECTORY, MODULES_DIRECTORY, runExpoTool } from './expoTools';

const GENERATED_DIRECTORIES = ['.expo', 'android', 'dist', 'ios'];

/** Generates the Xcode and Gradle projects in a copy of the app, and returns the copy's path. */
export async function prebuildProject(temporaryDirectory: string): Promise<string> {
  const projectDirectory = path.join(temporaryDirectory, 'packages/mobile');
  await cp(MOBILE_DIRECTORY, projectDirectory, {
    recursive: true,
    filter: (source) => !GENERATED_DIRECTORIES.includes(path.relative(MOBILE_DIRECTORY, source)),
  });
  await symlink(MODULES_DIRECTORY, path.join(temporaryDirectory, 'node_modules'));
  await runExpoTool(['expo', 'prebuild', '--no-install'], projectDirectory);
  return projectDirectory;
}
