import type { Material } from '#features/model/domain';
import { getTemplateAppearance } from './templateAppearances';
import type { TemplateContext } from './TemplateContext';

type MaterialClass =
  | 'masonry'
  | 'concrete'
  | 'timber'
  | 'metal'
  | 'insulation'
  | 'membrane'
  | 'finish'
  | 'glass'
  | 'ground';

type TemplateMaterial = readonly [
  materialClass: MaterialClass,
  colour: Material['colour'],
  cutColour: Material['cutColour'],
  cutPattern: Material['cutPattern'],
  surfacePattern?: Material['surfacePattern'],
];

/** Every template has all of them. The name of each is at `templates:materials.<key>`. */
const TEMPLATE_MATERIALS = {
  brick: ['masonry', '#C0805F', '#F6D9CC', 'brick', 'brickCourses'],
  buffBrick: ['masonry', '#D8C098', '#F5E8CF', 'brick', 'brickCourses'],
  block: ['masonry', '#C5C8CB', '#DDE3EC', 'block'],
  clayBlock: ['masonry', '#D3906A', '#F8E0D0', 'block'],
  stone: ['masonry', '#CBC0AB', '#E9E3D6', 'brick', 'blockCourses'],
  concrete: ['concrete', '#C4C4BF', '#E4E4E2', 'concrete'],
  screed: ['concrete', '#CFCBC2', '#EFECE5', 'sand'],
  softwood: ['timber', '#DDBF8E', '#F5E6C8', 'timber'],
  plywood: ['timber', '#D6B583', '#EBD5AE', 'timber'],
  oak: ['timber', '#B98B58', '#E8D0AC', 'timber'],
  oakFlooring: ['timber', '#CBA474', '#E8D0AC', 'timber', 'none'],
  larchCladding: ['timber', '#B88E62', '#E8D0AC', 'timber', 'verticalBoards'],
  siding: ['timber', '#93A9B8', '#DCE6EC', 'none', 'horizontalBoards'],
  paintedTimber: ['timber', '#F4F2EC', '#FAF8F3', 'timber'],
  steel: ['metal', '#A5ADB5', '#CBD2DA', 'steel'],
  reinforcingSteel: ['metal', '#9A4A2B', '#6B7280', 'solid'],
  aluminium: ['metal', '#444B53', '#AEB6BF', 'steel'],
  zinc: ['metal', '#8A949E', '#AEB6BF', 'solid'],
  metalStud: ['metal', '#B9C0C7', '#EEF1F4', 'none'],
  mineralWool: ['insulation', '#E5D18C', '#FEF3C7', 'insulation'],
  rigidInsulation: ['insulation', '#B7D3DC', '#DFF0F4', 'insulation'],
  membrane: ['membrane', '#4A4E55', '#6B7280', 'solid'],
  plaster: ['finish', '#F1EDE5', '#FAF8F4', 'none'],
  plasterboard: ['finish', '#EFEDE8', '#F6F5F2', 'none'],
  render: ['finish', '#EFE8DA', '#F7F3EA', 'sand'],
  ceramicTile: ['finish', '#D9D6CF', '#ECEAE5', 'none', 'tiles300'],
  carpet: ['finish', '#8E969F', '#D5D9DE', 'none'],
  acousticTile: ['finish', '#F3F3F0', '#F6F6F4', 'none', 'tiles600'],
  acousticPanel: ['finish', '#F0F0EC', '#F6F6F4', 'none', 'tiles600x1200'],
  roofTile: ['finish', '#596374', '#C9CED6', 'none', 'roofTiles'],
  glass: ['glass', '#B4D4E8', '#E0F0FA', 'none'],
  blackGlass: ['finish', '#23272E', '#9AA3AE', 'none'],
  enamel: ['finish', '#FAFAF8', '#F4F6F7', 'none'],
  fabric: ['finish', '#8799A8', '#DCE3E9', 'none'],
  linen: ['finish', '#F3EFE6', '#FAF7F0', 'none'],
  foliage: ['ground', '#8FB078', '#DCE9D2', 'none'],
  bark: ['ground', '#7A624B', '#E0D3C1', 'timber'],
  gravel: ['ground', '#ABA69C', '#E3E0D9', 'sand'],
  earth: ['ground', '#8B7358', '#E0D3C1', 'earth'],
} satisfies Record<string, TemplateMaterial>;

export type MaterialKey = keyof typeof TEMPLATE_MATERIALS;

const GLASS_OPACITY = 0.35;

export function createTemplateMaterials({
  createId,
  translate,
}: TemplateContext): Record<MaterialKey, Material> {
  const entries = Object.entries<TemplateMaterial>(TEMPLATE_MATERIALS).map(
    ([key, [materialClass, colour, cutColour, cutPattern, surfacePattern = 'none']]) => {
      const material: Material = {
        id: createId(),
        name: translate(`templates:materials.${key}`),
        class: translate(`templates:materialClasses.${materialClass}`),
        description: '',
        cutPattern,
        surfacePattern,
        colour,
        cutColour,
        opacity: materialClass === 'glass' ? GLASS_OPACITY : 1,
        ...getTemplateAppearance(key),
      };
      return [key, material];
    },
  );
  return Object.fromEntries(entries);
}
