import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform } from 'react-native';

import { renderScreen } from '@/test/renderScreen';

import { ActionMenu } from './ActionMenu';
import { ConfirmDialog } from './ConfirmDialog';
import { Dialog } from './Dialog';

function MenuThenQuestion() {
  const [open, setOpen] = useState('menu');
  return (
    <>
      <ActionMenu
        visible={open === 'menu'}
        title="Hearts"
        actions={[false, { label: 'Delete', icon: 'trash', onPress: () => setOpen('question') }]}
        onClose={() => setOpen('')}
      />
      {open === 'question' && (
        <ConfirmDialog
          title="Delete Hearts?"
          message="For good."
          confirmLabel="Yes"
          onConfirm={jest.fn()}
          onClose={jest.fn()}
        />
      )}
    </>
  );
}

test('a dialog opened from a menu waits for the menu to go, on iOS only', async () => {
  renderScreen(<MenuThenQuestion />);
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(screen.queryByText('Hearts')).toBeNull();
  expect(screen.queryByText('Delete Hearts?') === null).toBe(Platform.OS === 'ios');
  expect(await screen.findByText('Delete Hearts?')).toBeOnTheScreen();
});

test("Android's back button closes a dialog, which turns with the phone", async () => {
  const onClose = jest.fn();
  renderScreen(<Dialog title="Rename" onClose={onClose} />);
  await screen.findByText('Rename');
  const modal = screen.UNSAFE_getByType(Modal);

  fireEvent(modal, 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(modal.props.supportedOrientations).toContain('landscape');
});
