import type { OrderStatus } from '@tiemloc/domain';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Clock from 'lucide-react-native/icons/clock';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Truck from 'lucide-react-native/icons/truck';
import type { ImageSourcePropType } from 'react-native';
import cart from '../../../../assets/pictures/cart.webp';
import clipboard from '../../../../assets/pictures/clipboard.webp';
import handshake from '../../../../assets/pictures/handshake.webp';
import shop from '../../../../assets/pictures/shop.webp';
import truck from '../../../../assets/pictures/truck.webp';
import { illustrations, type IconComponent, type Tone } from '../../../design-system';

interface StatusAppearance {
  tone: Tone;
  icon: IconComponent;
  picture: ImageSourcePropType;
}

export const statusAppearances: Record<OrderStatus, StatusAppearance> = {
  placed: { tone: 'warning', icon: Clock, picture: clipboard },
  confirmed: { tone: 'primary', icon: ClipboardCheck, picture: handshake },
  shipping: { tone: 'info', icon: Truck, picture: truck },
  delivered: { tone: 'success', icon: Check, picture: illustrations.parcel },
  received: { tone: 'neutral', icon: PackageCheck, picture: shop },
  cancelled: { tone: 'danger', icon: Ban, picture: cart },
};
