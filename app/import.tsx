import { router, Stack } from 'expo-router';

import { ImportContent } from '@/components/transfer/ImportContent';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { requestConfirmation } from '@/components/ui/ConfirmDialog';
import { BottomBar, Screen, ScreenScrollView } from '@/components/ui/Screen';
import { TopBar } from '@/components/ui/TopBar';
import { navigateBack } from '@/hooks/navigation';
import { useBackHandler } from '@/hooks/use-back-handler';
import { useImport } from '@/hooks/use-transfer';

const STOP_CONFIRMATION = {
  title: 'Stop importing?',
  description: 'None of this file’s links will be added.',
  confirmLabel: 'Stop',
  cancelLabel: 'Keep importing',
};

export default function ImportRoute() {
  const { state, fileName, startImport, cancelImport } = useImport();
  const isRunning = state.status === 'running';

  // Other screens cannot load while an import holds the database, so leaving stops it.
  async function leaveScreen(): Promise<void> {
    if (isRunning && !(await requestConfirmation(STOP_CONFIRMATION))) return;
    cancelImport();
    navigateBack();
  }
  useBackHandler(isRunning, () => void leaveScreen());

  function handleChooseFile(): void {
    void startImport();
  }

  return (
    <Screen>
      <Stack.Screen options={{ gestureEnabled: !isRunning }} />
      <TopBar title="Import" onLeave={() => void leaveScreen()} />
      <ScreenScrollView>
        <ImportContent state={state} fileName={fileName} />
      </ScreenScrollView>
      <BottomBar>
        {isRunning && <Button label="Cancel" variant="outlined" onPress={cancelImport} />}
        {state.status === 'succeeded' && (
          <ButtonRow>
            <Button label="Import more" variant="outlined" onPress={handleChooseFile} />
            <Button label="See links" onPress={() => router.dismissTo('/')} />
          </ButtonRow>
        )}
        {!isRunning && state.status !== 'succeeded' && (
          <Button label="Choose a file" icon="folder" onPress={handleChooseFile} />
        )}
      </BottomBar>
    </Screen>
  );
}
