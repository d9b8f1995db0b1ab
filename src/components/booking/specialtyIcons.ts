import type { Specialty } from '@hemstund/contract';
import type { IconName } from '../../theme';

export const SPECIALTY_ICONS: Record<Specialty, IconName> = {
  allergology: 'feather',
  cardiology: 'heart',
  dermatology: 'sun',
  ear_nose_throat: 'volume-2',
  endocrinology: 'sliders',
  gastroenterology: 'coffee',
  general_medicine: 'thermometer',
  geriatrics: 'user-check',
  gynaecology: 'user',
  internal_medicine: 'activity',
  neurology: 'share-2',
  oncology: 'shield',
  ophthalmology: 'eye',
  orthopaedics: 'move',
  paediatrics: 'smile',
  psychiatry: 'sunrise',
  pulmonology: 'wind',
  rheumatology: 'link',
  urology: 'droplet',
};
