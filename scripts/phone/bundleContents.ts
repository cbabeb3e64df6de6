const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|bench|scripts)\/|^\/src\/.*\.test\.tsx?$/;
const ENTRY_POINT_PATH = '/index.js';

/** sourcePaths start with a slash and are relative to the project, as in Metro's source map. */
export function findBundleProblems(sourcePaths: string[]): string[] {
  // If the path form changed, the pattern would match nothing and hide every problem.
  if (!sourcePaths.includes(ENTRY_POINT_PATH)) {
    return [`The source map does not list ${ENTRY_POINT_PATH}`];
  }
  return sourcePaths
    .filter(sourcePath => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath))
    .map(sourcePath => `The bundle contains ${sourcePath}`);
}
