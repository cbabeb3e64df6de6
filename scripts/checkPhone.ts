import { rm } from 'node:fs/promises';
import { findPermissionProblems } from './phone/androidPermissions';
import { listLinkedPackages } from './phone/autolinking';
import { findBundleProblems } from './phone/bundleContents';
import {
  PHONE_PLATFORMS,
  runPackageScript,
  type PhonePlatform,
} from './phone/commands';
import { findFontProblems } from './phone/fonts';
import { findUnlinkedDependencies } from './phone/nativePackages';
import { buildReleaseBundle } from './phone/releaseBundle';
import { findUsageDescriptionProblems } from './phone/usageDescriptions';
import { PROJECT_DIRECTORY, resolveProjectPath } from './projectPaths';

function printResult(checkName: string, problems: string[]): void {
  console.log(`${problems.length === 0 ? 'PASS' : 'FAIL'}  ${checkName}`);
  for (const problem of problems) {
    console.log(`      ${problem}`);
    process.exitCode = 1;
  }
}

async function checkLinkedPackages(platform: PhonePlatform): Promise<void> {
  const linkedPackages = await listLinkedPackages(platform);
  const names = [...new Set(linkedPackages.map(({ name }) => name))];
  printResult(
    `${platform} autolinking (${names.length} packages)`,
    findUnlinkedDependencies(PROJECT_DIRECTORY, platform, names),
  );
  if (platform === 'android') {
    printResult(
      'android release permissions',
      findPermissionProblems(PROJECT_DIRECTORY, linkedPackages),
    );
  }
}

/** Codegen exits non-zero, which rejects, when a library's spec is invalid. */
async function checkCodegen(): Promise<void> {
  const outputDirectory = resolveProjectPath('build/codegen');
  await rm(outputDirectory, { recursive: true, force: true });
  await runPackageScript('react-native/scripts/generate-codegen-artifacts.js', [
    `--path=${PROJECT_DIRECTORY}`,
    '--targetPlatform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  printResult('codegen', []);
}

async function checkReleaseBundle(platform: PhonePlatform): Promise<void> {
  const { bytecodeByteCount, sourcePaths } = await buildReleaseBundle(platform);
  printResult(
    `${platform} release bundle (${bytecodeByteCount.toLocaleString('en-US')} bytes of Hermes bytecode)`,
    findBundleProblems(sourcePaths),
  );
}

async function checkPhone(): Promise<void> {
  printResult('fonts', findFontProblems(PROJECT_DIRECTORY));
  printResult(
    'ios usage descriptions',
    findUsageDescriptionProblems(PROJECT_DIRECTORY),
  );
  await checkCodegen();
  for (const platform of PHONE_PLATFORMS) {
    await checkLinkedPackages(platform);
    await checkReleaseBundle(platform);
  }
}

checkPhone().catch(error => {
  // Codegen prints its errors to the standard output, which message omits.
  console.error(error.stdout ?? '', error.message);
  process.exitCode = 1;
});
