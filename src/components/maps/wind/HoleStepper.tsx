import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoundButton } from '@/components/ui/RoundButton';
import type { CourseHole } from '@/domain/courseHoles';

interface HoleStepperProps {
  holes: CourseHole[];
  selectedHole: CourseHole;
  onSelect: (hole: CourseHole) => void;
}

/** Previous and next, wrapping around at both ends. */
export function HoleStepper({ holes, selectedHole, onSelect }: HoleStepperProps): ReactElement {
  const { t } = useTranslation();
  const selectNeighbour = (offset: number): void =>
    onSelect(holes.at((holes.indexOf(selectedHole) + offset) % holes.length) ?? selectedHole);
  return (
    <View className="flex-row gap-1.5">
      <RoundButton
        icon="chevron-left"
        label={t('windMap.previousHole')}
        onPress={() => selectNeighbour(-1)}
      />
      <RoundButton
        icon="chevron-right"
        label={t('windMap.nextHole')}
        onPress={() => selectNeighbour(1)}
      />
    </View>
  );
}
