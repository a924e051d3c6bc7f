import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { scratchFolder } from '../support/scratch';
import { filesIn, reactNative, ROOT, run } from './support/toolchain';

const folder = scratchFolder();
const read = (...path) => readFileSync(join(ROOT, ...path), 'utf8');
const allMatches = (text, pattern) => Array.from(text.matchAll(pattern), match => match[1]).sort();
const MODULES = ['PhotoLibrary', 'StoreBilling'];

describe('autolinking', () => {
  let linked;

  beforeAll(async () => {
    linked = JSON.parse((await reactNative('config')).stdout).dependencies;
  });

  test('finds the engine on both systems', () => {
    const { ios, android } = linked['likeness-engine'].platforms;
    expect(basename(ios.podspecPath)).toBe('LikenessEngine.podspec');
    expect(android).toMatchObject({
      packageImportPath: 'import app.likeness.engine.LikenessEnginePackage;',
      packageInstance: 'new LikenessEnginePackage(getApplicationContext())',
      libraryName: 'LikenessEngineSpec',
    });
    const cmake = readFileSync(android.cxxModuleCMakeListsPath, 'utf8');
    expect(cmake).toContain(`add_library(${android.cxxModuleCMakeListsModuleName} `);
    expect(cmake).toContain(`react_codegen_${android.libraryName} `);
    expect(existsSync(join(ROOT, `engine/cpp/turbo/${android.cxxModuleHeaderName}.h`))).toBe(true);
  });

  test('links every native library on both systems', () => {
    const isOneSided = ({ platforms }) => !platforms.ios || !platforms.android;
    expect(Object.keys(linked)).toEqual(
      expect.arrayContaining([
        'react-native-image-picker',
        '@react-native-camera-roll/camera-roll',
      ]),
    );
    expect(Object.values(linked).filter(isOneSided)).toEqual([]);
  });
});

describe('codegen', () => {
  const generated = (...path) => readFileSync(join(folder, ...path), 'utf8');
  const IOS = 'build/generated/ios/ReactCodegen';

  /** Objective-C selectors, such as `exists:resolve:reject:`. */
  const selectorsIn = source =>
    allMatches(source, /^- \(void\)([^;{]+)/gm).map(
      signature => signature.match(/\w+:/g)?.join('') ?? signature.trim(),
    );

  beforeAll(async () => {
    await reactNative('codegen', '--platform', 'ios', '--outputPath', folder);
    // The two steps that Gradle runs.
    const schema = join(folder, 'schema.json');
    const node = (script, ...args) => run(process.execPath, [`node_modules/${script}`, ...args]);
    await node(
      '@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
      schema,
      'specs',
    );
    const { name, android } = JSON.parse(read('package.json')).codegenConfig;
    await node(
      'react-native/scripts/generate-specs-cli.js',
      ...['--platform', 'android', '--schemaPath', schema, '--outputDir', folder],
      ...['--libraryName', name, '--javaPackageName', android.javaPackageName],
    );
  });

  test.each([
    ['LikenessEngineCxx', 'engine/ios', 'LikenessEngineProvider'],
    ...MODULES.map(name => [name, 'ios/Likeness', `${name}Module`]),
  ])('names a class that exists as the iOS provider of %s', (name, source, provider) => {
    expect(generated(IOS, 'RCTModuleProviders.mm')).toContain(`@"${name}": @"${provider}"`);
    expect(read(source, `${provider}.mm`)).toContain(`@implementation ${provider}`);
  });

  test.each(MODULES)('asks for no method that the Objective-C++ %s lacks', name => {
    const [protocol] = generated(IOS, 'LikenessSpecs/LikenessSpecs.h').match(
      new RegExp(`@protocol Native${name}Spec .*?@end`, 's'),
    );
    const [, implementation] = read(`ios/Likeness/${name}Module.mm`).split('@implementation');
    expect(selectorsIn(protocol).length).toBeGreaterThan(0);
    expect(selectorsIn(implementation)).toEqual(expect.arrayContaining(selectorsIn(protocol)));
  });

  test.each(MODULES)('asks for no method that the Kotlin %s lacks', name => {
    const spec = generated(`java/app/likeness/specs/Native${name}Spec.java`);
    const wanted = allMatches(spec, /abstract void (\w+\(.*\));/g).map(method =>
      method.replace(/(\w+) (\w+)/g, '$2: $1'),
    );
    const kotlin = read(`android/app/src/main/java/app/likeness/${name}Module.kt`);
    expect(wanted.length).toBeGreaterThan(0);
    expect(allMatches(kotlin, /override fun (\w+\(.*?\))/g)).toEqual(
      expect.arrayContaining(wanted),
    );
  });

  test('leaves the hand-written declaration of the Swift class in step with it', () => {
    const [declaration] = read('ios/Likeness/StoreBillingModule.mm').split('@end');
    const swift = allMatches(read('ios/Likeness/AppStoreClient.swift'), /^ +@objc\((.+)\)/gm);
    expect(selectorsIn(declaration).sort()).toEqual(swift);
  });
});

describe('the shells', () => {
  test('compile every iOS source', () => {
    const project = read('ios/Likeness.xcodeproj/project.pbxproj');
    const sources = filesIn('ios/Likeness', /\.(swift|mm)$/).map(file => basename(file));
    expect(allMatches(project, /\/\* (\S+) in Sources \*\/,/g)).toEqual(sources.sort());
  });

  test('ask for the least permission', () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    expect(allMatches(manifest, /permission\.(\w+)"(?! tools:node="remove")/g)).toEqual([
      'INTERNET',
      'WRITE_EXTERNAL_STORAGE',
    ]);
    expect(manifest).toMatch(/WRITE_EXTERNAL_STORAGE"\s+android:maxSdkVersion="28"/);
    expect(allMatches(read('ios/Likeness/Info.plist'), /<key>NS(\w+)UsageDescription/g)).toEqual([
      'PhotoLibrary',
      'PhotoLibraryAdd',
    ]);
  });

  test('get a camera-roll that does not read a saved photo back', () => {
    const library = 'node_modules/@react-native-camera-roll/camera-roll';
    const java = 'android/src/main/java/com/reactnativecommunity/cameraroll/CameraRollModule.java';
    expect(read(library, 'ios/RNCCameraRoll.mm').includes('createdAsset.count')).toBe(false);
    expect(read(library, java).includes('photo that was just saved')).toBe(false);
  });
});
