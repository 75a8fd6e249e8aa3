import { useRef, useState } from 'react';
import { useCommandRunner } from '#features/editor';
import {
  createContinuousEdit,
  type ContinuousEdit,
  type Editor,
} from '#features/editor/application';
import type { Id, Texture } from '#features/model/domain';
import { startJob } from '#shared/application/jobs';
import { useServices } from '#shared/services';
import { useErrorToast } from '#shared/ui';
import {
  renameMaterial,
  setMaterialImage,
  setMaterialTexture,
  setTextureWidth,
  updateMaterial,
} from '../application';
import type { MaterialFields } from '../application';
import { createTextureImage } from '../infrastructure/createTextureImage';

/** Each `commit…` function returns the message of a refusal. */
export interface MaterialForm {
  readonly isLoadingImage: boolean;
  commitName(name: string): string | undefined;
  commitFields(fields: MaterialFields): string | undefined;
  commitTextureWidth(widthMm: number): string | undefined;
  /** The calls of `slideFields` that follow are one undo step. */
  startSlide(): void;
  slideFields(fields: MaterialFields): void;
  setTexture(texture: Texture | null): void;
  pickImage(): void;
}

export function useMaterialForm(editor: Editor, materialId: Id): MaterialForm {
  const { imagePicker } = useServices();
  const { commitField, runCommand } = useCommandRunner(editor);
  const showError = useErrorToast();
  const slideEditRef = useRef<ContinuousEdit>(undefined);
  const [isLoadingImage, setIsLoadingImage] = useState(false);

  async function loadImage(): Promise<void> {
    const fileBytes = await imagePicker.pickImage();
    if (fileBytes) {
      setIsLoadingImage(true);
      const outcome = await startJob(createTextureImage(fileBytes)).outcome;
      if (!outcome.isCancelled) {
        runCommand(setMaterialImage(materialId, outcome.value));
      }
    }
  }

  return {
    isLoadingImage,
    commitName: name => commitField(renameMaterial(materialId, name)),
    commitFields: fields => commitField(updateMaterial(materialId, fields)),
    commitTextureWidth: widthMm => commitField(setTextureWidth(materialId, widthMm)),
    startSlide: () => {
      slideEditRef.current = createContinuousEdit(editor);
    },
    slideFields: fields => (slideEditRef.current ?? runCommand)(updateMaterial(materialId, fields)),
    setTexture: texture => runCommand(setMaterialTexture(materialId, texture)),
    pickImage: () => {
      loadImage()
        .finally(() => setIsLoadingImage(false))
        .catch(showError);
    },
  };
}
