// Compares the Kotlin modules with the abstract classes that codegen generated.

import path from 'node:path';
import { listFiles, readSource } from './projectFiles';
import { checkMethods, checkSnippets } from './sourceChecks';

const SOURCE_DIRECTORY = 'android/app/src/main/java/app/dozeline';
export const MODULE_DIRECTORY = `${SOURCE_DIRECTORY}/modules`;

const JAVA_METHOD = /public abstract \S+ (\w+)\(([^)]*)\);/g;
const KOTLIN_METHOD = /override fun (\w+)\(([^)]*)\)/g;
const KOTLIN_TYPES: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
};

/** Returns one message for each mismatch with the specs in `javaDirectory`. */
export function checkAndroidModules(javaDirectory: string): string[] {
  const specPaths = listFiles(javaDirectory, ['.java']);
  if (specPaths.length === 0) return [`${javaDirectory} contains no spec.`];

  return [
    ...specPaths.flatMap(checkModule),
    ...checkSnippets(`${SOURCE_DIRECTORY}/MainApplication.kt`, [
      'DozelinePackage()',
    ]),
  ];
}

function checkModule(specPath: string): string[] {
  const specName = path.basename(specPath, '.java');
  const className = specName.replace(/^Native(\w+)Spec$/, '$1Module');
  const sourcePath = `${MODULE_DIRECTORY}/${className}.kt`;

  return [
    ...checkSnippets(sourcePath, [`class ${className}(`, `: ${specName}(`]),
    ...checkMethods(
      sourcePath,
      listJavaSignatures(readSource(specPath)),
      listKotlinSignatures
    ),
    ...checkSnippets(`${MODULE_DIRECTORY}/DozelinePackage.kt`, [
      `${specName}.NAME to ::${className}`,
    ]),
  ];
}

/** Formats each abstract method in Kotlin's types: `play(String, Double)`. */
function listJavaSignatures(source: string): string[] {
  return [...source.matchAll(JAVA_METHOD)].map(([, name, parameters = '']) => {
    const types = [...parameters.matchAll(/(\w+) \w+(?:,|$)/g)].map(
      ([, type = '']) => KOTLIN_TYPES[type] ?? type
    );
    return `${name}(${types.join(', ')})`;
  });
}

function listKotlinSignatures(source: string): string[] {
  return [...source.matchAll(KOTLIN_METHOD)].map(
    ([, name, parameters = '']) => {
      const types = [...parameters.matchAll(/: (\w+)/g)].map(
        ([, type]) => type
      );
      return `${name}(${types.join(', ')})`;
    }
  );
}
