import blossom from '../../../assets/pictures/blossom.webp';
import candle from '../../../assets/pictures/candle.webp';
import carp from '../../../assets/pictures/carp.webp';
import crescentMoon from '../../../assets/pictures/crescentMoon.webp';
import drum from '../../../assets/pictures/drum.webp';
import dumplings from '../../../assets/pictures/dumplings.webp';
import envelope from '../../../assets/pictures/envelope.webp';
import fireworks from '../../../assets/pictures/fireworks.webp';
import fruit from '../../../assets/pictures/fruit.webp';
import fullMoon from '../../../assets/pictures/fullMoon.webp';
import goldCoin from '../../../assets/pictures/goldCoin.webp';
import lantern from '../../../assets/pictures/lantern.webp';
import lotus from '../../../assets/pictures/lotus.webp';
import mooncake from '../../../assets/pictures/mooncake.webp';
import parcel from '../../../assets/pictures/parcel.webp';
import prayerScroll from '../../../assets/pictures/prayerScroll.webp';
import rice from '../../../assets/pictures/rice.webp';
import sprout from '../../../assets/pictures/sprout.webp';
import star from '../../../assets/pictures/star.webp';

export const occasionPictures = {
  blossom,
  candle,
  carp,
  crescentMoon,
  drum,
  dumplings,
  envelope,
  fireworks,
  fruit,
  fullMoon,
  goldCoin,
  lantern,
  lotus,
  mooncake,
  parcel,
  prayerScroll,
  rice,
  sprout,
  star,
};

export type OccasionPictureName = keyof typeof occasionPictures;
