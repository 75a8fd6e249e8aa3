import { bed } from './families/furniture/bed';
import { bookcase } from './families/furniture/bookcase';
import { chair } from './families/furniture/chair';
import { desk } from './families/furniture/desk';
import { diningSet } from './families/furniture/diningSet';
import { fireplace } from './families/furniture/fireplace';
import { roundTable } from './families/furniture/roundTable';
import { sofa } from './families/furniture/sofa';
import { storage } from './families/furniture/storage';
import { table } from './families/furniture/table';
import { television, wallTelevision } from './families/furniture/television';
import { dishwasher } from './families/kitchen/dishwasher';
import { kitchenUnit } from './families/kitchen/kitchenUnit';
import { oven } from './families/kitchen/oven';
import { refrigerator } from './families/kitchen/refrigerator';
import { sink } from './families/kitchen/sink';
import { stove } from './families/kitchen/stove';
import { wallCabinet } from './families/kitchen/wallCabinet';
import { washer } from './families/kitchen/washer';
import { ceilingLight } from './families/lighting/ceilingLight';
import { pendantLight } from './families/lighting/pendantLight';
import { tree } from './families/planting/tree';
import { bath } from './families/sanitary/bath';
import { shower } from './families/sanitary/shower';
import { toilet } from './families/sanitary/toilet';
import { washbasin } from './families/sanitary/washbasin';

/** By `builderName`, in the order of the library. The name of each is `components:names.<key>`. */
export const COMPONENT_BUILDERS = {
  sofa,
  chair,
  table,
  roundTable,
  diningSet,
  desk,
  bed,
  storage,
  bookcase,
  television,
  wallTelevision,
  fireplace,
  kitchenUnit,
  wallCabinet,
  sink,
  stove,
  oven,
  refrigerator,
  dishwasher,
  washer,
  toilet,
  washbasin,
  bath,
  shower,
  ceilingLight,
  pendantLight,
  tree,
};

export type ComponentBuilderName = keyof typeof COMPONENT_BUILDERS;
