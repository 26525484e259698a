import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';

export const USUAL_LABELS = [
  { label: 'Home', icon: House },
  { label: 'Work', icon: Briefcase },
];

export const iconOfLabel = (label: string) =>
  USUAL_LABELS.find((usual) => usual.label.toLowerCase() === label.toLowerCase())?.icon ?? MapPin;
