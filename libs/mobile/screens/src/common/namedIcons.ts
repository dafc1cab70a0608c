import type { IconComponent } from '@holdall/ui';
import AlarmSmoke from 'lucide-react-native/icons/alarm-smoke';
import Baby from 'lucide-react-native/icons/baby';
import Bike from 'lucide-react-native/icons/bike';
import BookUser from 'lucide-react-native/icons/book-user';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Cake from 'lucide-react-native/icons/cake';
import Car from 'lucide-react-native/icons/car';
import CarFront from 'lucide-react-native/icons/car-front';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import FileText from 'lucide-react-native/icons/file-text';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import Gauge from 'lucide-react-native/icons/gauge';
import Gem from 'lucide-react-native/icons/gem';
import Gift from 'lucide-react-native/icons/gift';
import Glasses from 'lucide-react-native/icons/glasses';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Heart from 'lucide-react-native/icons/heart';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Laptop from 'lucide-react-native/icons/laptop';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Luggage from 'lucide-react-native/icons/luggage';
import Music from 'lucide-react-native/icons/music';
import Package from 'lucide-react-native/icons/package';
import PaintRoller from 'lucide-react-native/icons/paint-roller';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Phone from 'lucide-react-native/icons/phone';
import Plane from 'lucide-react-native/icons/plane';
import Receipt from 'lucide-react-native/icons/receipt';
import Repeat from 'lucide-react-native/icons/repeat';
import Ruler from 'lucide-react-native/icons/ruler';
import Shapes from 'lucide-react-native/icons/shapes';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Shirt from 'lucide-react-native/icons/shirt';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sprout from 'lucide-react-native/icons/sprout';
import Stamp from 'lucide-react-native/icons/stamp';
import Syringe from 'lucide-react-native/icons/syringe';
import Ticket from 'lucide-react-native/icons/ticket';
import Truck from 'lucide-react-native/icons/truck';
import Utensils from 'lucide-react-native/icons/utensils';
import Wallet from 'lucide-react-native/icons/wallet';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import Wifi from 'lucide-react-native/icons/wifi';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';

const ICON_BY_NAME = new Map(
  Object.entries({
    'alarm-smoke': AlarmSmoke,
    baby: Baby,
    bike: Bike,
    'book-user': BookUser,
    briefcase: Briefcase,
    cake: Cake,
    car: Car,
    'car-front': CarFront,
    dumbbell: Dumbbell,
    'file-text': FileText,
    flame: Flame,
    footprints: Footprints,
    gauge: Gauge,
    gem: Gem,
    gift: Gift,
    glasses: Glasses,
    'graduation-cap': GraduationCap,
    heart: Heart,
    'heart-pulse': HeartPulse,
    house: House,
    'id-card': IdCard,
    'key-round': KeyRound,
    landmark: Landmark,
    laptop: Laptop,
    lightbulb: Lightbulb,
    'list-checks': ListChecks,
    luggage: Luggage,
    music: Music,
    package: Package,
    'paint-roller': PaintRoller,
    'paw-print': PawPrint,
    phone: Phone,
    plane: Plane,
    receipt: Receipt,
    repeat: Repeat,
    ruler: Ruler,
    shapes: Shapes,
    shield: Shield,
    'shield-check': ShieldCheck,
    shirt: Shirt,
    smartphone: Smartphone,
    sprout: Sprout,
    stamp: Stamp,
    syringe: Syringe,
    ticket: Ticket,
    truck: Truck,
    utensils: Utensils,
    wallet: Wallet,
    'washing-machine': WashingMachine,
    wifi: Wifi,
    wrench: Wrench,
    zap: Zap,
  }),
);

/** Resolves the `icon` of a category or template. */
export function getNamedIcon(iconName: string): IconComponent {
  return ICON_BY_NAME.get(iconName) ?? Shapes;
}
