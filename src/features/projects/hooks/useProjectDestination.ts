import { useState } from 'react';
import type { FileEntry, FilePath } from '#shared/application/ports';
import { useServices } from '#shared/services';
import { MAXIMUM_NAME_LENGTH } from '#shared/ui';

/** The name and location of a project that is made from another file. */
export interface ProjectDestination {
  readonly name: string;
  readonly directoryPath: FilePath;
  readonly defaultName: string;
  readonly nameText: string;
  /** Undefined for the app's documents directory. */
  readonly directory: FileEntry | undefined;
  setNameText(text: string): void;
  setDirectory(directory: FileEntry | undefined): void;
}

export function useProjectDestination(suggestedName: string): ProjectDestination {
  const { fileStore } = useServices();
  const defaultName = suggestedName.slice(0, MAXIMUM_NAME_LENGTH);
  const [nameText, setNameText] = useState(defaultName);
  const [directory, setDirectory] = useState<FileEntry>();
  return {
    name: nameText.trim() || defaultName,
    directoryPath: directory?.path ?? fileStore.documentsDirectory,
    defaultName,
    nameText,
    directory,
    setNameText,
    setDirectory,
  };
}
