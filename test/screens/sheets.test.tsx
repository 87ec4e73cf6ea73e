import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {
  BottomSheet,
  Button,
  FormSheet,
  OptionsSheet,
  useSheet,
} from '../../src/components';
import {renderComponent} from './support/render';
import {pressButton} from './support/userActions';

/** Lists the modals that iOS would be presenting, closing ones included. */
function listPresentedModals() {
  return screen
    .UNSAFE_queryAllByType(Modal)
    .map(modal => modal.props['aria-label']);
}

function dragHeading(distance: number) {
  const heading = screen.getByRole('heading');
  fireEvent(heading, 'responderGrant', {nativeEvent: {pageY: 0}});
  fireEvent(heading, 'responderRelease', {nativeEvent: {pageY: distance}});
}

function SiblingSheets() {
  const first = useSheet();
  const second = useSheet();
  function replaceSheet() {
    first.close();
    second.open();
  }
  return (
    <>
      <Button label="Open" onPress={first.open} />
      <BottomSheet {...first.props} title="First">
        <Button label="Next" onPress={replaceSheet} />
      </BottomSheet>
      <BottomSheet {...second.props} title="Second" />
    </>
  );
}

function NestedSheets() {
  const outer = useSheet();
  return (
    <>
      <Button label="Open" onPress={outer.open} />
      <BottomSheet {...outer.props} title="Outer">
        <BottomSheet isOpen onClose={outer.close} title="Inner">
          <Button label="Close both" onPress={outer.close} />
        </BottomSheet>
      </BottomSheet>
    </>
  );
}

function Options({onShare}: {onShare(): void}) {
  const sheet = useSheet();
  return (
    <>
      <Button label="Open" onPress={sheet.open} />
      <OptionsSheet
        {...sheet.props}
        title="Options"
        options={[{label: 'Share', icon: 'share', onPress: onShare}]}
      />
    </>
  );
}

test('a sheet is presented only after its sibling is dismissed', async () => {
  await renderComponent(<SiblingSheets />);
  await pressButton('Open');

  await pressButton('Next');

  expect(listPresentedModals()).toEqual(['First']);
  await waitFor(() => expect(listPresentedModals()).toEqual(['Second']));
});

test('a nested sheet is dismissed before its parent', async () => {
  await renderComponent(<NestedSheets />);
  await pressButton('Open');

  await pressButton('Close both');

  await waitFor(() => expect(listPresentedModals()).toEqual(['Outer']));
  await waitFor(() => expect(listPresentedModals()).toEqual([]));
});

test('an option runs after its sheet is dismissed', async () => {
  const onShare = jest.fn(listPresentedModals);
  await renderComponent(<Options onShare={onShare} />);
  await pressButton('Open');

  await pressButton('Share');

  await waitFor(() => expect(onShare).toHaveReturnedWith([]));
});

test('a changed form sheet closes only after Discard', async () => {
  const onClose = jest.fn();
  await renderComponent(
    <FormSheet isOpen isDirty title="Form" onClose={onClose} />,
  );

  await pressButton('Dismiss');
  expect(onClose).not.toHaveBeenCalled();
  await pressButton('Discard');

  await waitFor(() => expect(onClose).toHaveBeenCalled());
});

test('a long downward drag closes a sheet', async () => {
  const onClose = jest.fn();
  await renderComponent(<BottomSheet isOpen title="Sheet" onClose={onClose} />);

  dragHeading(120);

  expect(onClose).toHaveBeenCalledTimes(1);
});

test.each([30, -120])(
  'a drag of %d points leaves a sheet open',
  async distance => {
    const onClose = jest.fn();
    await renderComponent(
      <BottomSheet isOpen title="Sheet" onClose={onClose} />,
    );

    dragHeading(distance);

    expect(onClose).not.toHaveBeenCalled();
  },
);
