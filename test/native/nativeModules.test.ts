import {existsSync} from 'node:fs';
import {readdir} from 'node:fs/promises';
import path from 'node:path';
import {dependencies} from '../../package.json';
import {
  PROJECT_DIRECTORY,
  readProjectFile,
  runInTemporaryDirectory,
  runProgram,
  runReactNativeCli,
} from './project';

const NATIVE_PACKAGES = Object.keys(dependencies).filter(packageName =>
  ['android', 'platforms/android'].some(directory =>
    existsSync(
      path.join(PROJECT_DIRECTORY, 'node_modules', packageName, directory),
    ),
  ),
);

function listCodegenLibraries() {
  return NATIVE_PACKAGES.flatMap(packageName => {
    const {codegenConfig} = JSON.parse(
      readProjectFile(`node_modules/${packageName}/package.json`),
    );
    return codegenConfig && !codegenConfig.includesGeneratedCode
      ? codegenConfig.name
      : [];
  });
}

function runCodegen(operatingSystem) {
  return runInTemporaryDirectory(async outputDirectory => {
    await runProgram(process.execPath, [
      'node_modules/react-native/scripts/generate-codegen-artifacts.js',
      '--path=.',
      `--targetPlatform=${operatingSystem}`,
      `--outputPath=${outputDirectory}`,
      '--forceOutputPath',
    ]);
    return readdir(outputDirectory, {recursive: true});
  });
}

describe.each(['android', 'ios'])('on %s', operatingSystem => {
  test('every native package is autolinked', async () => {
    const config = JSON.parse(await runReactNativeCli(['config']));

    const unlinkedPackages = NATIVE_PACKAGES.filter(
      packageName =>
        !config.dependencies[packageName]?.platforms[operatingSystem],
    );
    expect(unlinkedPackages).toEqual([]);
  });

  test('codegen generates the bindings of every library', async () => {
    const outputPaths = await runCodegen(operatingSystem);

    const missingLibraries = listCodegenLibraries().filter(
      library => !outputPaths.some(outputPath => outputPath.includes(library)),
    );
    expect(missingLibraries).toEqual([]);
  });
});

test('the SQLite module does not use jcenter, which Gradle 9 lacks', () => {
  expect(
    readProjectFile(
      'node_modules/react-native-sqlite-storage/platforms/android/build.gradle',
    ),
  ).not.toContain('jcenter');
});

test('a printer socket does not bind the whole process to Wi-Fi', () => {
  expect(
    readProjectFile(
      'node_modules/react-native-tcp-socket/android/src/main/java/com/asterinet/react/tcpsocket/TcpSocketModule.java',
    ),
  ).not.toContain('bindProcessToNetwork');
});
