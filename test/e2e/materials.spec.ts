import { expect, test } from '@playwright/test';
import { WorkspacePage } from './support/WorkspacePage';

test('a material is created and edited by pen', async ({ page }) => {
  const workspace = await WorkspacePage.create(page);
  await workspace.createProject();
  await workspace.pressButton('More');
  await workspace.chooseMenuItem('Materials');
  const dialog = page.getByRole('dialog');

  await test.step('create and name it', async () => {
    await workspace.pressButton('Add a material');
    await workspace.fillField('Name', 'Garden brick', dialog);
    await expect(workspace.getControl('heading', 'Garden brick')).toBeVisible();
  });

  await test.step('choose a pattern and a colour from pictures', async () => {
    await workspace.pressRadio('Graphics');
    await workspace.pressRadio('Brick courses');
    await workspace.pressControl(workspace.getControl('combobox', 'Surface colour'));
    await workspace.pressRadio('#B85F42');
    await expect(workspace.getControl('radio', 'Brick courses')).toBeChecked();
    await expect(workspace.getControl('combobox', 'Surface colour')).toHaveText('#B85F42');
  });

  await test.step('give it a bundled texture and make it half transparent', async () => {
    await workspace.pressRadio('Appearance');
    await workspace.pressButton('Texture library');
    await workspace.pressRadio('Red brick');
    await expect(workspace.getControl('textbox', 'Real width of the image')).toHaveValue('900');
    const slider = workspace.getControl('slider', 'Transparency');
    await workspace.pressControl(slider);
    await expect(slider).toHaveAttribute('aria-valuetext', '50%');
  });

  await test.step('replace the texture with an image file', async () => {
    const fileChooser = page.waitForEvent('filechooser');
    await workspace.pressButton('Choose an image');
    await (await fileChooser).setFiles('assets/textures/tile-terracotta.jpg');
    await expect(page.getByText('Your image')).toBeVisible();
  });

  await test.step('duplicate it and delete the duplicate', async () => {
    await workspace.pressButton('Duplicate', dialog);
    await workspace.pressButton('Delete', dialog);
    await expect(page.getByText('“Garden brick (2)” was deleted')).toBeVisible();
  });
});
