import type { LucideIcon } from 'lucide-react-native';
import AtSign from 'lucide-react-native/icons/at-sign';
import Briefcase from 'lucide-react-native/icons/briefcase';
import BuildingComplex from 'lucide-react-native/icons/building-complex';
import MapPin from 'lucide-react-native/icons/map-pin';
import PenLine from 'lucide-react-native/icons/pen-line';
import Phone from 'lucide-react-native/icons/phone';
import type { TextInputProps } from 'react-native';

import type { ContactTextField } from '@/lib/contacts/contact-schema';

export type DetailField = Exclude<ContactTextField, 'name'>;

interface FieldOptions extends TextInputProps {
  label: string;
  icon: LucideIcon;
}

export const FIELD_OPTIONS: Record<DetailField, FieldOptions> = {
  role: {
    label: 'Role',
    icon: Briefcase,
    placeholder: 'Add a role',
    autoCapitalize: 'sentences',
  },
  company: {
    label: 'Company',
    icon: BuildingComplex,
    placeholder: 'Add a company',
    autoCapitalize: 'words',
    autoCorrect: false,
  },
  phone: {
    label: 'Phone',
    icon: Phone,
    placeholder: 'Add a number',
    inputMode: 'tel',
    // Android has no multiline input with a phone keypad.
    multiline: false,
  },
  email: {
    label: 'Email',
    icon: AtSign,
    placeholder: 'Add an email',
    inputMode: 'email',
    autoCapitalize: 'none',
    autoCorrect: false,
  },
  address: {
    label: 'Address',
    icon: MapPin,
    placeholder: 'Add an address',
    autoCapitalize: 'words',
    autoCorrect: false,
  },
  notes: {
    label: 'Notes',
    icon: PenLine,
    placeholder: 'Add a note',
    autoCapitalize: 'sentences',
  },
};
