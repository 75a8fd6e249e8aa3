import { useTranslation } from 'react-i18next';
import type { Material } from '#features/model/domain';
import { CUT_PATTERNS, SURFACE_PATTERNS } from '#shared/domain/patterns';
import { drawCutSwatch, drawSurfaceSwatch } from '../../domain';
import type { MaterialForm } from '../../hooks/useMaterialForm';
import { FormSection } from '../FormSection';
import { ColourField } from '../pickers/ColourField';
import { GRID_SWATCH_SIZE, SwatchGrid } from '../pickers/SwatchGrid';

interface GraphicsTabProps {
  material: Material;
  form: MaterialForm;
}

export function GraphicsTab({ material, form }: GraphicsTabProps): React.JSX.Element {
  const { t } = useTranslation('materials');
  const getPatternLabel = (kind: string, pattern: string): string =>
    pattern === 'none' ? t('common:none') : t(`patterns.${kind}.${pattern}`);
  return (
    <>
      <FormSection title={t('surfacePattern')}>
        <SwatchGrid
          label={t('surfacePattern')}
          choices={SURFACE_PATTERNS.map(surfacePattern => ({
            value: surfacePattern,
            label: getPatternLabel('surface', surfacePattern),
            displayList: drawSurfaceSwatch({ ...material, surfacePattern }, GRID_SWATCH_SIZE),
          }))}
          value={material.surfacePattern}
          onChange={surfacePattern => form.commitFields({ surfacePattern })}
        />
        <ColourField
          label={t('surfaceColour')}
          value={material.colour}
          onChange={colour => form.commitFields({ colour })}
        />
      </FormSection>
      <FormSection title={t('cutPattern')}>
        <SwatchGrid
          label={t('cutPattern')}
          choices={CUT_PATTERNS.map(cutPattern => ({
            value: cutPattern,
            label: getPatternLabel('cut', cutPattern),
            displayList: drawCutSwatch({ ...material, cutPattern }, GRID_SWATCH_SIZE, {
              hasOutline: false,
            }),
          }))}
          value={material.cutPattern}
          onChange={cutPattern => form.commitFields({ cutPattern })}
        />
        <ColourField
          label={t('cutColour')}
          value={material.cutColour}
          onChange={cutColour => form.commitFields({ cutColour })}
        />
      </FormSection>
    </>
  );
}
