import antenna from '../../../assets/pictures/antenna.webp';
import basket from '../../../assets/pictures/basket.webp';
import magnifier from '../../../assets/pictures/magnifier.webp';
import parcel from '../../../assets/pictures/parcel.webp';
import receipt from '../../../assets/pictures/receipt.webp';
import sprout from '../../../assets/pictures/sprout.webp';
import toolbox from '../../../assets/pictures/toolbox.webp';

export const illustrations = { antenna, basket, magnifier, parcel, receipt, sprout, toolbox };
