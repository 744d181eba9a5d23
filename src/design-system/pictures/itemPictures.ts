import type { ImageSourcePropType } from 'react-native';
import battery from '../../../assets/pictures/battery.webp';
import beer from '../../../assets/pictures/beer.webp';
import bread from '../../../assets/pictures/bread.webp';
import can from '../../../assets/pictures/can.webp';
import candy from '../../../assets/pictures/candy.webp';
import chili from '../../../assets/pictures/chili.webp';
import chocolate from '../../../assets/pictures/chocolate.webp';
import coffee from '../../../assets/pictures/coffee.webp';
import cookie from '../../../assets/pictures/cookie.webp';
import egg from '../../../assets/pictures/egg.webp';
import fish from '../../../assets/pictures/fish.webp';
import fruit from '../../../assets/pictures/fruit.webp';
import gift from '../../../assets/pictures/gift.webp';
import icecream from '../../../assets/pictures/icecream.webp';
import juice from '../../../assets/pictures/juice.webp';
import meat from '../../../assets/pictures/meat.webp';
import milk from '../../../assets/pictures/milk.webp';
import noodles from '../../../assets/pictures/noodles.webp';
import notebook from '../../../assets/pictures/notebook.webp';
import oil from '../../../assets/pictures/oil.webp';
import rice from '../../../assets/pictures/rice.webp';
import salt from '../../../assets/pictures/salt.webp';
import sauce from '../../../assets/pictures/sauce.webp';
import shampoo from '../../../assets/pictures/shampoo.webp';
import snack from '../../../assets/pictures/snack.webp';
import soap from '../../../assets/pictures/soap.webp';
import soda from '../../../assets/pictures/soda.webp';
import tea from '../../../assets/pictures/tea.webp';
import tissue from '../../../assets/pictures/tissue.webp';
import toothbrush from '../../../assets/pictures/toothbrush.webp';
import vegetable from '../../../assets/pictures/vegetable.webp';
import water from '../../../assets/pictures/water.webp';
import type { TintName } from '../tokens';

export interface ItemPicture {
  source: ImageSourcePropType;
  tint: TintName;
}

/** Items store these keys, so a key is never renamed or removed. */
export const itemPictures = {
  noodles: { source: noodles, tint: 'orange' },
  rice: { source: rice, tint: 'orange' },
  egg: { source: egg, tint: 'orange' },
  soda: { source: soda, tint: 'blue' },
  water: { source: water, tint: 'blue' },
  milk: { source: milk, tint: 'indigo' },
  juice: { source: juice, tint: 'blue' },
  beer: { source: beer, tint: 'blue' },
  coffee: { source: coffee, tint: 'orange' },
  tea: { source: tea, tint: 'green' },
  cookie: { source: cookie, tint: 'pink' },
  candy: { source: candy, tint: 'pink' },
  chocolate: { source: chocolate, tint: 'pink' },
  snack: { source: snack, tint: 'pink' },
  bread: { source: bread, tint: 'orange' },
  icecream: { source: icecream, tint: 'violet' },
  salt: { source: salt, tint: 'green' },
  chili: { source: chili, tint: 'green' },
  sauce: { source: sauce, tint: 'green' },
  oil: { source: oil, tint: 'green' },
  can: { source: can, tint: 'orange' },
  vegetable: { source: vegetable, tint: 'green' },
  fruit: { source: fruit, tint: 'orange' },
  meat: { source: meat, tint: 'pink' },
  fish: { source: fish, tint: 'blue' },
  soap: { source: soap, tint: 'violet' },
  shampoo: { source: shampoo, tint: 'violet' },
  tissue: { source: tissue, tint: 'indigo' },
  toothbrush: { source: toothbrush, tint: 'violet' },
  battery: { source: battery, tint: 'green' },
  notebook: { source: notebook, tint: 'orange' },
  gift: { source: gift, tint: 'pink' },
} satisfies Record<string, ItemPicture>;

export type ItemPictureKey = keyof typeof itemPictures;

/** Returns undefined for a key that only a later version of the app bundles. */
export function findItemPicture(key: string | null | undefined): ItemPicture | undefined {
  return key && Object.hasOwn(itemPictures, key) ? itemPictures[key as ItemPictureKey] : undefined;
}
