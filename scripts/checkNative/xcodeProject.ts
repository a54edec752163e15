// Checks that the Xcode target builds every source and bundles every resource.

import {
  PBXFileReference,
  XcodeProject,
  type PBXBuildFile,
} from '@bacons/xcode';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { listFiles, listFontPaths, listTonePaths } from './projectFiles';

const PROJECT_PATH = 'ios/Dozeline.xcodeproj/project.pbxproj';
const SOURCE_DIRECTORY = 'ios/Dozeline';

/** Returns one message for each difference between the target and the disk. */
export function checkXcodeProject(): string[] {
  const project = XcodeProject.open(path.resolve(PROJECT_PATH));
  const target = project.rootObject.getMainAppTarget('ios');
  if (target === null) return [`${PROJECT_PATH} has no iOS app target.`];

  const sourcePaths = listFiles(SOURCE_DIRECTORY, ['.swift', '.m', '.mm']);
  const resourcePaths = [
    ...listFiles(SOURCE_DIRECTORY, ['.storyboard', '.xcassets', '.xcprivacy']),
    ...listFontPaths(),
    ...listTonePaths(),
  ];
  const infoPlist: { UIAppFonts?: string[] } = target
    .getDefaultConfiguration()
    .getInfoPlist();

  return [
    ...checkBuildPhase(
      'Sources',
      target.getSourcesBuildPhase().props.files,
      sourcePaths
    ),
    ...checkBuildPhase(
      'Resources',
      target.getResourcesBuildPhase().props.files,
      resourcePaths
    ),
    ...checkFontRegistration(infoPlist.UIAppFonts ?? []),
  ];
}

function checkBuildPhase(
  phaseName: string,
  buildFiles: PBXBuildFile[],
  expectedPaths: string[]
): string[] {
  const phasePaths = buildFiles
    .map(buildFile => buildFile.props.fileRef)
    .filter(fileRef => PBXFileReference.is(fileRef))
    .map(fileRef => path.relative('.', fileRef.getRealPath()));
  const messagePrefix = `${PROJECT_PATH}: the ${phaseName} phase`;
  return [
    ...expectedPaths
      .filter(filePath => !phasePaths.includes(filePath))
      .map(filePath => `${messagePrefix} does not include ${filePath}.`),
    ...phasePaths
      .filter(filePath => !existsSync(filePath))
      .map(
        filePath =>
          `${messagePrefix} includes ${filePath}, which does not exist.`
      ),
  ];
}

function checkFontRegistration(registeredFileNames: string[]): string[] {
  return listFontPaths()
    .map(fontPath => path.basename(fontPath))
    .filter(fileName => !registeredFileNames.includes(fileName))
    .map(
      fileName =>
        `${SOURCE_DIRECTORY}/Info.plist: UIAppFonts does not include ${fileName}.`
    );
}
