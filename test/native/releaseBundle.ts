import {readFile, stat} from 'node:fs/promises';
import path from 'node:path';
import {
  PROJECT_DIRECTORY,
  readProjectFile,
  runInTemporaryDirectory,
  runProgram,
  runReactNativeCli,
} from './project';

export interface ReleaseBundle {
  bytecodeByteCount: number;
  /** The bundled source files, relative to the project directory. */
  modulePaths: string[];
}

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function getHermesFlags(operatingSystem: 'android' | 'ios'): string[] {
  if (operatingSystem === 'ios') {
    // React Native's Xcode script has no setting for further flags.
    return ['-O', '-output-source-map'];
  }
  const buildScript = readProjectFile('android/app/build.gradle');
  const flagList = /hermesFlags = (\[.*\])/.exec(buildScript)?.[1];
  if (!flagList) {
    throw new Error('android/app/build.gradle does not set hermesFlags');
  }
  return JSON.parse(flagList);
}

/** Bundles `index.js` and compiles it to Hermes bytecode, as a release build does. */
export function buildReleaseBundle(
  operatingSystem: 'android' | 'ios',
): Promise<ReleaseBundle> {
  return runInTemporaryDirectory(async outputDirectory => {
    const bundlePath = path.join(outputDirectory, 'index.bundle');
    const sourceMapPath = `${bundlePath}.map`;
    const bytecodePath = `${bundlePath}.hbc`;
    await runReactNativeCli([
      'bundle',
      `--platform=${operatingSystem}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}`,
    ]);
    await runProgram(
      require.resolve(
        `hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
      ),
      [
        '-emit-binary',
        '-w',
        ...getHermesFlags(operatingSystem),
        `-out=${bytecodePath}`,
        bundlePath,
      ],
    );
    const sourceMap = JSON.parse(await readFile(sourceMapPath, 'utf8'));
    return {
      bytecodeByteCount: (await stat(bytecodePath)).size,
      modulePaths: sourceMap.sources.map((source: string) =>
        path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'),
      ),
    };
  });
}
