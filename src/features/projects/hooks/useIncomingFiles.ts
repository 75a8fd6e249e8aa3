import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useStableCallback } from '#features/canvas';
import type { IncomingFile } from '#shared/application/ports';
import { useServices } from '#shared/services';
import { useErrorToast } from '#shared/ui';
import { useProjectsContext } from './ProjectsContext';

/**
 * Opens the files of other apps from the project browser, which stays mounted below every screen. A
 * file waits while the browser `isBusy`, and until the open project has been saved and closed.
 */
export function useIncomingFiles(onOpen: (file: IncomingFile) => void, isBusy: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { incomingFiles } = useServices();
  const { session } = useProjectsContext();
  const [pendingFile, setPendingFile] = useState<IncomingFile>();
  const showError = useErrorToast();
  const openFile = useStableCallback(onOpen);
  const receiveFile = useStableCallback((file: IncomingFile) =>
    setPendingFile(file.path === session?.file.path ? undefined : file),
  );

  useEffect(
    () => incomingFiles.subscribeToFiles(receiveFile, showError),
    [incomingFiles, receiveFile, showError],
  );

  useEffect(() => {
    if (!pendingFile || isBusy) {
      return;
    }
    if (isFocused) {
      setPendingFile(undefined);
      openFile(pendingFile);
    } else {
      navigation.dispatch(StackActions.popToTop());
    }
  }, [pendingFile, isBusy, isFocused, navigation, openFile]);
}
