import {buildReleaseBundle} from './releaseBundle';

describe.each(['android', 'ios'])('the %s release bundle', operatingSystem => {
  let bundle;

  function findModules(pattern) {
    return bundle.modulePaths.filter(modulePath => pattern.test(modulePath));
  }

  beforeAll(async () => {
    bundle = await buildReleaseBundle(operatingSystem);
  });

  test('compiles to Hermes bytecode', () => {
    expect(bundle.bytecodeByteCount).toBeGreaterThan(0);
  });

  test('contains the app and the native platform', () => {
    expect(bundle.modulePaths).toEqual(
      expect.arrayContaining([
        'App.tsx',
        'src/platform/createNativePlatform.ts',
      ]),
    );
  });

  test('contains no development or test module', () => {
    expect(findModules(/^(dev|test|bench)\//)).toEqual([]);
  });

  test('contains no package of the browser preview', () => {
    expect(
      findModules(/^node_modules\/(react-native-web|react-dom|sql\.js)\//),
    ).toEqual([]);
  });
});
