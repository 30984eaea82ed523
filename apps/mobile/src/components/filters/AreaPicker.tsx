import { useState, type ReactElement, type ReactNode } from 'react';

import { isInsideArea } from '../../directory/filters';
import type { Area, AreaLevel } from '../../directory/types';
import { useAreaMatches } from '../../hooks/directoryQueries';
import { useLocale } from '../../hooks/useLocale';
import type { AreaMatch } from '../../search/searchAreas';
import { IconBadge } from '../ui/IconBadge';
import { AREA_BADGES } from './areaBadges';
import { PickerSheet, type PickerOption } from './PickerSheet';

type Props = {
  title: string;
  searchLabel: string;
  /** Typing searches all of these levels; until then the first is listed. */
  levels: AreaLevel[];
  /** Limits the list. Typing looks across Nepal, with this area's matches first. */
  within: Area;
  selectedArea: Area;
  shortcuts?: ReactNode;
  onSelect: (area: Area) => void;
  onClose: () => void;
};

export function AreaPicker({
  levels,
  within,
  selectedArea,
  onSelect,
  ...sheetProps
}: Props): ReactElement {
  const { t, getName, getOtherName, joinNames, sortByName } = useLocale();
  const [text, setText] = useState('');
  const isListing = text.trim() === '';
  const matches = useAreaMatches(
    isListing ? { text: '', levels: levels.slice(0, 1), within } : { text, levels, within: {} },
  );

  function describeMatch({ level, path, locality, entity }: AreaMatch): string {
    const parentName = joinNames(
      level === 'palika' ? path.district : null,
      level === 'district' ? path.province : null,
    );
    const detail = locality ? t('area.includesLocality', { locality }) : getOtherName(entity);
    return [parentName, detail].filter(Boolean).join(' · ');
  }

  function toOption(match: AreaMatch): PickerOption {
    const { level, area, path, entity } = match;
    const badge = AREA_BADGES[path.palika?.type ?? (path.district ? 'district' : 'province')];
    return {
      key: entity.id,
      leading: <IconBadge {...badge} size={40} />,
      title:
        level === 'district' && levels.length > 1
          ? t('area.districtName', { name: getName(entity) })
          : getName(entity),
      subtitle: describeMatch(match),
      isSelected: isInsideArea(selectedArea, area),
      onSelect: () => onSelect(area),
    };
  }

  function orderMatches(unordered: AreaMatch[]): AreaMatch[] {
    if (isListing) {
      // Provinces keep their official order.
      return levels[0] === 'province' ? unordered : sortByName(unordered, ({ entity }) => entity);
    }
    return [
      ...unordered.filter(({ area }) => isInsideArea(area, within)),
      ...unordered.filter(({ area }) => !isInsideArea(area, within)),
    ];
  }

  const options = matches && orderMatches(matches).map(toOption);

  return <PickerSheet {...sheetProps} text={text} onChangeText={setText} options={options} />;
}
