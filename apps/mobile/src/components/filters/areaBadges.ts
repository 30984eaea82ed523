import type { AreaLevel, PalikaType } from '../../directory/types';
import type { Tone } from '../../theme';
import type { IconName } from '../ui/Icon';

export const AREA_BADGES: Record<
  Exclude<AreaLevel, 'palika'> | PalikaType,
  { icon: IconName; tone: Tone }
> = {
  province: { icon: 'image-filter-hdr', tone: 'green' },
  district: { icon: 'map-marker-radius', tone: 'green' },
  metropolitan: { icon: 'city', tone: 'blue' },
  submetropolitan: { icon: 'city', tone: 'purple' },
  municipality: { icon: 'city-variant', tone: 'orange' },
  rural_municipality: { icon: 'home-group', tone: 'teal' },
};
