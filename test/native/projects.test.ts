import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { version } from '../../app.json';
import { codegenConfig, dependencies } from '../../package.json';
import { SOUND_NAMES } from '../../src/constants/sounds';
import { FONT } from '../../src/constants/typography';
import { startPhone } from './fakes/phone';
import { PLATFORMS } from './fakes/platform';

const ANDROID = 'android/app/src/main';
const IOS = 'ios/Tuckaphone';

const read = (file: string) => readFileSync(file, 'utf8');
const every = (pattern: RegExp, text: string) =>
  [...text.matchAll(pattern)].map(([, found = '']) => found);

const gradle = read('android/app/build.gradle');
const manifest = read(`${ANDROID}/AndroidManifest.xml`);
const infoPlist = read(`${IOS}/Info.plist`);
const xcodeProject = read(`${IOS}.xcodeproj/project.pbxproj`);

/** Follows a build phase's entries to their files, as repository paths. */
function builtByXcode(phase: 'Sources' | 'Resources') {
  const field = (id: string, name: string) =>
    new RegExp(`^\\t\\t${id} .* ${name} = ([^ ;]+)`, 'm').exec(
      xcodeProject,
    )?.[1] ?? '';
  return every(
    new RegExp(`(\\w{24}) /\\* \\S+ in ${phase} \\*/,`, 'g'),
    xcodeProject,
  ).map(id => path.posix.join('ios', field(field(id, 'fileRef'), 'path')));
}

describe('permissions', () => {
  const kept = every(/android\.permission\.(\w+)" \/>/g, manifest);
  const removed = every(/permission\.(\w+)" tools:node="remove"/g, manifest);

  it('are the camera, the network and vibration on Android', () => {
    expect(kept).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
    ]);
    expect(manifest.match(/<uses-permission/g)).toHaveLength(
      kept.length + removed.length,
    );
  });

  it("gain nothing from a library's manifest", () => {
    const asked = Object.keys(dependencies)
      .map(name => `node_modules/${name}/android/src/main`)
      .filter(existsSync)
      .flatMap(folder =>
        readdirSync(folder)
          .filter(name => name.startsWith('AndroidManifest'))
          .map(name => read(`${folder}/${name}`)),
      )
      .flatMap(text => every(/<uses-permission[^>]*\.(\w+)"/g, text));
    expect(asked).toContain('WRITE_EXTERNAL_STORAGE');
    expect([...kept, ...removed]).toEqual(expect.arrayContaining(asked));
  });

  it('are the camera alone on iOS, with nothing in the background', () => {
    expect(every(/<key>(\w+)UsageDescription</g, infoPlist)).toEqual([
      'NSCamera',
    ]);
    expect(infoPlist).toMatch(/UsageDescription<\/key>\s*<string>\w/);
    expect(infoPlist).not.toContain('UIBackgroundModes');
  });
});

describe('private media', () => {
  it.each(['cloud-backup', 'device-transfer'])(
    "is left out of Android's %s",
    section => {
      const [rules] = every(
        new RegExp(`<${section}>(.*)</${section}>`, 'gs'),
        read(`${ANDROID}/res/xml/data_extraction_rules.xml`),
      );
      expect(rules).toContain('<exclude domain="file" path="." />');
      expect(rules).not.toContain('<include');
      expect(manifest).toContain('android:allowBackup="false"');
      expect(manifest).toContain(
        'android:dataExtractionRules="@xml/data_extraction_rules"',
      );
    },
  );

  it("is hidden from iOS's Files app", () => {
    expect(infoPlist).not.toMatch(/UIFileSharing|DocumentBrowser|InPlace/);
  });

  it('is covered by a privacy manifest that collects nothing', () => {
    const file = `${IOS}/PrivacyInfo.xcprivacy`;
    expect(builtByXcode('Resources')).toContain(file);
    expect(read(file)).toMatch(/CollectedDataTypes<\/key>\s*<array\/>/);
    expect(read(file)).toMatch(/NSPrivacyTracking<\/key>\s*<false\/>/);
    expect(read(file)).toContain('NSPrivacyAccessedAPICategoryDiskSpace');
    // A usage sink collects data, which the manifest must then declare.
    expect(startPhone('ios').services.usageSink).toBeUndefined();
  });
});

describe('linking', () => {
  it.each([
    ['sounds', 'm4a', 'linkSounds', 'res', 'linkedRes', 'raw'],
    ['fonts', 'ttf', 'linkFonts', 'assets', 'linkedAssets', 'fonts'],
  ])(
    'puts the %s folder into both builds',
    (folder, extension, task, sourceSet, root, target) => {
      expect(builtByXcode('Resources')).toContain(`src/assets/${folder}`);
      expect(gradle.replace(/\s+/g, ' ')).toContain(
        `("${task}", Sync) { from "../../src/assets/${folder}" include "*.${extension}" into ${root}.dir("${target}") }`,
      );
      expect(gradle).toContain(`${sourceSet}.srcDir ${root}.asFile`);
      expect(gradle).toMatch(new RegExp(`dependsOn .*${task}`));
    },
  );

  it.each(PLATFORMS)('lets %s load every named sound', async os => {
    const { services, speaker } = startPhone(os);
    await Promise.all(SOUND_NAMES.map(services.sound.load));
    expect(speaker.players().map(player => player.name)).toEqual(SOUND_NAMES);
  });

  it('gives both platforms a file for every named font', () => {
    const files = readdirSync('src/assets/fonts').filter(file =>
      file.endsWith('.ttf'),
    );
    const named = Object.values(FONT).map(font => `${font}.ttf`);
    expect(files).toEqual(expect.arrayContaining(named));
    expect(every(/<string>fonts\/(.*)</g, infoPlist)).toEqual(files);
  });

  it("keeps sounds from Android's resource shrinker", () => {
    expect(read(`${ANDROID}/res/raw/app_tuckaphone_keep.xml`)).toContain(
      'tools:keep="@raw/*"',
    );
  });
});

it('both projects carry the version that Settings shows', () => {
  expect([
    ...every(/versionName "(.*)"/g, gradle),
    ...every(/MARKETING_VERSION = (.*);/g, xcodeProject),
  ]).toEqual([version, version, version]);
});

describe('LockState implements what codegen makes of its spec', () => {
  function generate(os: 'ios' | 'android', file: string) {
    const output = startPhone(os).disk.temp;
    const schema = path.join(output, 'schema.json');
    execFileSync(process.execPath, [
      'node_modules/@react-native/codegen/lib/cli/combine/combine-js-to-schema-cli.js',
      schema,
      codegenConfig.jsSrcsDir,
    ]);
    execFileSync(process.execPath, [
      'node_modules/react-native/scripts/generate-specs-cli.js',
      `--platform=${os}`,
      `--schemaPath=${schema}`,
      `--outputDir=${output}`,
      `--libraryName=${codegenConfig.name}`,
      `--javaPackageName=${codegenConfig.android.javaPackageName}`,
    ]);
    return read(path.join(output, file));
  }

  it('on iOS', () => {
    const header = generate('ios', 'TuckaphoneSpecs/TuckaphoneSpecs.h');
    const file = `${IOS}/${codegenConfig.ios.modulesProvider.LockState}.mm`;
    const [protocol = ''] = every(/@protocol(.*?)@end/gs, header);
    const methods = every(/(- \([^;]*);/g, protocol.replace(/\s+/g, ' '));
    expect(methods).toHaveLength(1);
    expect(read(file).split('\n')).toEqual(expect.arrayContaining(methods));
    expect(builtByXcode('Sources')).toContain(file);
  });

  it('on Android', () => {
    const folder = 'java/app/tuckaphone';
    const spec = generate(
      'android',
      `${folder}/specs/NativeLockStateSpec.java`,
    );
    const inKotlin = every(/abstract void (.*);/g, spec).map(method =>
      method.replace(/(\w+) (\w+)/g, '$2: $1'),
    );
    const module = read(`${ANDROID}/${folder}/LockStateModule.kt`);
    expect(inKotlin).toHaveLength(1);
    expect(every(/override fun (.*) \{/g, module)).toEqual(inKotlin);
    expect(read(`${ANDROID}/${folder}/MainApplication.kt`)).toContain(
      'LockStatePackage()',
    );
  });
});
