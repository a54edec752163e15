// Entry point of `npm run check:native`. It compares the native projects with
// the module specs and the assets, without an Android or iOS compiler.

import { checkAndroidModules } from './androidModules';
import { generateAndroidSpecs, generateIosSpecs } from './codegen';
import { checkGradleProject } from './gradleProject';
import { checkIosModules } from './iosModules';
import { checkXcodeProject } from './xcodeProject';

const errors = new Set([
  ...checkAndroidModules(generateAndroidSpecs()),
  ...checkGradleProject(),
  ...checkIosModules(generateIosSpecs()),
  ...checkXcodeProject(),
]);

if (errors.size === 0) {
  console.log('The native projects match the module specs and the assets.');
} else {
  console.error([...errors].join('\n'));
  process.exitCode = 1;
}
