// Compares the Objective-C++ modules with the protocols that codegen generated.

import { codegenConfig } from '../../package.json';
import { readSource } from './projectFiles';
import { checkMethods, checkSnippets } from './sourceChecks';

const MODULE_DIRECTORY = 'ios/Dozeline/Modules';
const CLASS_NAMES: Record<string, string> = codegenConfig.ios.modulesProvider;

const PROTOCOL = /@protocol Native(\w+)Spec\b(.*?)@end/g;
// A signature has the return type, selector, parameter types and names.
const METHOD_DECLARATION = /- \([^;{]+(?=;)/g;
const METHOD_DEFINITION = /- \([^;{]+?(?= \{)/g;

/** Returns one message for each mismatch with the header at `headerPath`. */
export function checkIosModules(headerPath: string): string[] {
  const protocols = [...readSource(headerPath).matchAll(PROTOCOL)];
  if (protocols.length === 0) return [`${headerPath} declares no protocol.`];

  return protocols.flatMap(([, moduleName = '', body = '']) =>
    checkModule(moduleName, body.match(METHOD_DECLARATION) ?? [])
  );
}

function checkModule(
  moduleName: string,
  expectedSignatures: string[]
): string[] {
  const className = CLASS_NAMES[moduleName];
  if (className === undefined) {
    return [
      `package.json: codegenConfig.ios.modulesProvider has no entry for ${moduleName}.`,
    ];
  }

  const sourcePath = `${MODULE_DIRECTORY}/${className}.mm`;
  const specName = `Native${moduleName}Spec`;
  return [
    ...checkSnippets(sourcePath, [
      `@interface ${className} : ${specName}Base <${specName}`,
      `@implementation ${className}`,
      `moduleName { return @"${moduleName}"; }`,
      `std::make_shared<${specName}JSI>(params)`,
    ]),
    ...checkMethods(
      sourcePath,
      expectedSignatures,
      source => source.match(METHOD_DEFINITION) ?? []
    ),
  ];
}
