import {NavigationContainer} from '@react-navigation/native';
import {BackHandler, Platform} from 'react-native';
import {NestedHeader} from '../../src/components';
import {renderComponent} from './support/render';

const backListeners = new Set<() => boolean | null | undefined>();

/** Returns whether a listener handled the press. Android leaves the app if none does. */
function pressBackButton(): boolean {
  return [...backListeners].reverse().some(listener => listener());
}

function renderHeader(onBack?: () => void) {
  return renderComponent(
    <NavigationContainer>
      <NestedHeader title="Title" onBack={onBack} />
    </NavigationContainer>,
  );
}

beforeAll(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      backListeners.add(listener);
      return {remove: () => backListeners.delete(listener)};
    });
});

test('Android’s back button runs onBack in place of its default action', async () => {
  const onBack = jest.fn();
  await renderHeader(onBack);

  expect(pressBackButton()).toBe(true);
  expect(onBack).toHaveBeenCalledTimes(1);
});

test('Android’s back button keeps its default action without onBack', async () => {
  await renderHeader();

  expect(pressBackButton()).toBe(false);
});
