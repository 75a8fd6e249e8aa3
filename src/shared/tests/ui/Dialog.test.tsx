import { screen, userEvent } from '@testing-library/react-native';
import { useState, type PropsWithChildren } from 'react';
import { Button, Dialog } from '#shared/ui';
import { renderWithProviders } from '#test/ui/renderWithProviders';

function ClosableDialog({ title, children }: PropsWithChildren<{ title: string }>) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    isOpen && (
      <Dialog title={title} onClose={() => setIsOpen(false)}>
        {children}
      </Dialog>
    )
  );
}

function DialogPair({ isNested }: { isNested: boolean }) {
  const [hasSecond, setHasSecond] = useState(false);
  const secondDialog = hasSecond && <ClosableDialog title="Second" />;
  return (
    <>
      <ClosableDialog title="First">
        <Button label="Open second" onPress={() => setHasSecond(true)} />
        {isNested && secondDialog}
      </ClosableDialog>
      {!isNested && secondDialog}
    </>
  );
}

async function openSecondDialog({ isNested }: { isNested: boolean }) {
  await renderWithProviders(<DialogPair isNested={isNested} />);
  await userEvent.press(screen.getByRole('button', { name: 'Open second' }));
}

describe('Dialog', () => {
  it('is shown above the dialog that contains it', async () => {
    await openSecondDialog({ isNested: true });

    expect(screen.getByText('Second')).toBeOnTheScreen();
  });

  it('waits while a sibling is open, because iOS presents only one', async () => {
    await openSecondDialog({ isNested: false });

    expect(screen.queryByText('Second')).toBeNull();
  });

  it('is shown after its sibling closes', async () => {
    await openSecondDialog({ isNested: false });

    await userEvent.press(screen.getByRole('button', { name: 'Close' }));

    expect(await screen.findByText('Second')).toBeOnTheScreen();
  });
});
