import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import path from 'node:path';
import {ROOT_DIRECTORY} from './processes';

const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const CLIENT_DIRECTORY = path.join(ROOT_DIRECTORY, 'Pintoku-Client');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/native/output');
/** Metro's cache keeps API_BASE_URL, so a real release build must not share it. */
const TEMPORARY_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/native/tmp');
const API_BASE_URL = 'https://pintoku.invalid';
const STAND_IN_PATTERN = /(^|\/)(dev|test|__tests__)\//;

/** Each generated interface, the pattern of its methods, and the files that implement them. */
const TURBO_MODULE_INTERFACES = [
  {
    interfacePath:
      'build/generated/ios/ReactCodegen/PintokuSpecs/PintokuSpecs.h',
    declarationPattern: /- \(void\)([^;{]+\)reject);/g,
    sourcePaths: [
      'ios/Pintoku/PushTokenModule.mm',
      'ios/Pintoku/StoreBillingModule.mm',
    ],
    definitionPrefix: '- (void)',
  },
  {
    // Only Gradle's run of codegen applies javaPackageName.
    interfacePath:
      'android/app/build/generated/source/codegen/java/com/facebook/fbreact/specs/NativeStoreBillingSpec.java',
    declarationPattern: /abstract void (\w+\()/g,
    sourcePaths: [
      'android/app/src/main/java/jp/pintoku/app/billing/StoreBillingModule.kt',
    ],
    definitionPrefix: 'override fun ',
  },
];

const readText = (...segments: string[]) =>
  readFileSync(path.join(...segments), 'utf8');

const collapseWhitespace = (text: string) => text.replace(/\s+/g, ' ');

/** Returns the standard output. */
function runCli(modulePath: string, cliArguments: string[]): string {
  return execFileSync(
    process.execPath,
    [require.resolve(modulePath), ...cliArguments],
    {
      cwd: CLIENT_DIRECTORY,
      encoding: 'utf8',
      env: {
        ...process.env,
        EXPO_NO_TELEMETRY: '1',
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_API_BASE_URL: API_BASE_URL,
        TMPDIR: TEMPORARY_DIRECTORY,
      },
    },
  );
}

function checkAutolinking(platform: Platform): void {
  const runAutolinking = (command: string) =>
    JSON.parse(
      runCli('expo/bin/autolinking', [
        command,
        '--json',
        '--platform',
        platform,
      ]),
    );
  const expoModules: {packageName: string}[] =
    runAutolinking('resolve').modules;
  const linkedNames = [
    ...Object.keys(runAutolinking('react-native-config').dependencies),
    ...expoModules.map(({packageName}) => packageName),
  ];
  const {dependencies} = JSON.parse(readText(CLIENT_DIRECTORY, 'package.json'));
  const nativeNames = Object.keys(dependencies).filter(name =>
    [CLIENT_DIRECTORY, ROOT_DIRECTORY].some(directory =>
      existsSync(path.join(directory, 'node_modules', name, 'android')),
    ),
  );
  const unlinkedNames = nativeNames.filter(name => !linkedNames.includes(name));
  assert(!unlinkedNames.length, `${platform} does not link ${unlinkedNames}`);
  console.log(`${platform}: all ${nativeNames.length} native libraries link`);
}

function checkCodegen(): void {
  // prettier-ignore
  runCli('react-native/cli.js', [
    'codegen', '--path', '.', '--platform', 'all', '--outputPath', OUTPUT_DIRECTORY,
  ]);
  for (const spec of TURBO_MODULE_INTERFACES) {
    const declarations = [
      ...collapseWhitespace(
        readText(OUTPUT_DIRECTORY, spec.interfacePath),
      ).matchAll(spec.declarationPattern),
    ];
    const source = collapseWhitespace(
      spec.sourcePaths.map(file => readText(CLIENT_DIRECTORY, file)).join(),
    );
    assert(declarations.length, `${spec.interfacePath} declares no method`);
    for (const [, signature] of declarations) {
      assert(
        source.includes(spec.definitionPrefix + signature),
        `${signature} is not implemented in ${spec.sourcePaths}`,
      );
    }
  }
  console.log('codegen: the Turbo Modules implement every generated method');
}

function checkXcodeSources(): void {
  const project = readText(
    CLIENT_DIRECTORY,
    'ios/Pintoku.xcodeproj/project.pbxproj',
  );
  const fileNames = readdirSync(
    path.join(CLIENT_DIRECTORY, 'ios/Pintoku'),
  ).filter(fileName => /\.(swift|mm?)$/.test(fileName));
  for (const fileName of fileNames) {
    assert(
      project.includes(`/* ${fileName} in Sources */,`),
      `${fileName} is not in the Xcode target's sources`,
    );
  }
  console.log(`ios: all ${fileNames.length} source files are in the target`);
}

function checkReleaseBundle(platform: Platform): void {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  // prettier-ignore
  runCli('expo/bin/cli', [
    'export:embed', '--platform', platform, '--dev', 'false',
    '--bundle-output', bundlePath,
    '--sourcemap-output', `${bundlePath}.map`,
    '--assets-dest', path.join(OUTPUT_DIRECTORY, `${platform}-assets`),
  ]);
  const sources: string[] = JSON.parse(readText(`${bundlePath}.map`)).sources;
  const ownSources = sources.filter(file => !file.includes('node_modules/'));
  const standIns = ownSources.filter(file =>
    STAND_IN_PATTERN.test(file.replace(ROOT_DIRECTORY, '')),
  );
  assert(
    ownSources.some(file => file.endsWith('billing/storeBilling.ts')),
    `The ${platform} source map does not list the release services`,
  );
  assert(!standIns.length, `The ${platform} bundle contains ${standIns}`);
  assert(
    readText(bundlePath).includes(API_BASE_URL),
    `The ${platform} bundle does not contain EXPO_PUBLIC_API_BASE_URL`,
  );
  console.log(
    `${platform}: the release bundle has ${sources.length} modules, none from dev/ or test/`,
  );
}

rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
mkdirSync(TEMPORARY_DIRECTORY, {recursive: true});
PLATFORMS.forEach(checkAutolinking);
checkXcodeSources();
checkCodegen();
PLATFORMS.forEach(checkReleaseBundle);
