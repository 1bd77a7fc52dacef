import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AdaptersContext } from '@/adapters/adapters-context';

import { Button } from './button';
import { Sheet, useCloseConfirmation, useRequestClose } from './sheet';
import { SheetFooter } from './sheet-body';
import { TextField } from './text-field';

// The library's modal presents itself after a layout, which Jest lacks.
jest.mock('@gorhom/bottom-sheet', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { ScrollView, TextInput, View } = jest.requireActual('react-native');
  function BottomSheetModal({ ref, onDismiss, ...props }) {
    useImperativeHandle(ref, () => ({ present() {}, dismiss: onDismiss }));
    return <View testID="modal" {...props} />;
  }
  return {
    BottomSheetModal,
    BottomSheetScrollView: (props) => <ScrollView testID="scroll-view" {...props} />,
    BottomSheetTextInput: TextInput,
  };
});

function NoteForm({ onSubmit }) {
  const [note, setNote] = useState('');
  useCloseConfirmation(note !== '');
  return (
    <>
      <TextField label="Note" value={note} onChangeText={setNote} />
      <SheetFooter>
        <Button label="Submit" onPress={() => onSubmit(note)} />
      </SheetFooter>
    </>
  );
}

function Link({ onFollow }) {
  const requestClose = useRequestClose();
  return <Button label="Link" onPress={async () => (await requestClose()) && onFollow()} />;
}

function renderSheet({ isConfirmed = false } = {}) {
  const handlers = { onClose: jest.fn(), onSubmit: jest.fn(), onFollow: jest.fn() };
  render(
    <AdaptersContext value={{ dialogs: { confirm: async () => isConfirmed } }}>
      <Sheet visible title="Title" onClose={handlers.onClose}>
        <NoteForm onSubmit={handlers.onSubmit} />
        <Link onFollow={handlers.onFollow} />
      </Sheet>
    </AdaptersContext>,
  );
  return handlers;
}

const typeNote = () => fireEvent.changeText(screen.getByLabelText('Note'), 'draft');
const pressClose = () => act(async () => fireEvent.press(screen.getByLabelText('Fermer')));

afterEach(() => jest.restoreAllMocks());

describe('footer', () => {
  test('is outside the scrolling content', () => {
    renderSheet();

    expect(screen.getByText('Submit')).toBeOnTheScreen();
    expect(within(screen.getByTestId('scroll-view')).queryByText('Submit')).toBeNull();
  });

  test('sees the latest state of its form', () => {
    const { onSubmit } = renderSheet();
    typeNote();

    fireEvent.press(screen.getByText('Submit'));

    expect(onSubmit).toHaveBeenCalledWith('draft');
  });

  test.each([
    { os: 'ios', expectedPadding: 0 },
    { os: 'android', expectedPadding: 34 },
  ])('sits just above the keyboard on $os', ({ os, expectedPadding }) => {
    jest.replaceProperty(Platform, 'OS', os);
    useSafeAreaInsets.mockReturnValue({ top: 0, bottom: 34 });
    const addListener = jest.spyOn(Keyboard, 'addListener');
    renderSheet();

    const [, handleShow] = addListener.mock.calls.find(([name]) => name.endsWith('Show'));
    act(() => handleShow({ endCoordinates: { height: 300 } }));

    expect(screen.getByTestId('sheet-footer')).toHaveStyle({
      marginTop: 0,
      paddingBottom: expectedPadding,
    });
  });
});

describe('close confirmation', () => {
  test('a sheet without unsaved input closes at once', async () => {
    const { onClose } = renderSheet();

    await pressClose();

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  test.each([
    { isConfirmed: false, expectedCallCount: 0 },
    { isConfirmed: true, expectedCallCount: 1 },
  ])(
    'the close button follows the answer $isConfirmed',
    async ({ expectedCallCount, ...options }) => {
      const { onClose } = renderSheet(options);
      typeNote();

      await pressClose();

      expect(onClose).toHaveBeenCalledTimes(expectedCallCount);
    },
  );

  test.each([
    { isConfirmed: false, expectedCallCount: 0 },
    { isConfirmed: true, expectedCallCount: 1 },
  ])('a link follows the answer $isConfirmed', async ({ expectedCallCount, ...options }) => {
    const { onFollow } = renderSheet(options);
    typeNote();

    await act(async () => fireEvent.press(screen.getByText('Link')));

    expect(onFollow).toHaveBeenCalledTimes(expectedCallCount);
  });

  test('the Android back button keeps unsaved input', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    const { onClose } = renderSheet();
    typeNote();

    await act(async () => addEventListener.mock.lastCall[1]());

    expect(onClose).not.toHaveBeenCalled();
  });

  test('unsaved input disables the swipe', () => {
    renderSheet();

    typeNote();

    expect(screen.getByTestId('modal')).toHaveProp('enablePanDownToClose', false);
  });
});
