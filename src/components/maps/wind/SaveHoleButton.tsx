import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { type CourseHole, findFreeHoleNumber, MAX_HOLE_NUMBER } from '@/domain/courseHoles';
import { colors } from '@/theme';

interface SaveHoleButtonProps {
  /** The other holes of the section. */
  holes: CourseHole[];
  /** The number of the hole being edited. */
  initialNumber?: number;
  onSave: (number: number) => void;
}

const HOLE_NUMBERS = Array.from({ length: MAX_HOLE_NUMBER }, (_, index) => index + 1);

/** Opens a sheet that asks for the hole's number. */
export function SaveHoleButton({
  holes,
  initialNumber,
  onSave,
}: SaveHoleButtonProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'windMap' });
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [number, setNumber] = useState(initialNumber ?? findFreeHoleNumber(holes));
  const isInUse = (holeNumber: number): boolean => holes.some((hole) => hole.number === holeNumber);
  return (
    <>
      <Button size="small" label={t('savedHole.save')} onPress={() => setIsSheetVisible(true)} />
      <Sheet
        isVisible={isSheetVisible}
        title={t('savedHole.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <AppText variant="label" color={colors.muted}>
          {t('savedHole.description')}
        </AppText>
        <View role="radiogroup" className="-mx-1 flex-row flex-wrap">
          {HOLE_NUMBERS.map((holeNumber) => (
            <View key={holeNumber} className="min-w-[16.6%] p-[1.5px]">
              <Chip
                role="radio"
                aria-label={t('hole', { number: holeNumber })}
                aria-checked={holeNumber === number}
                label={String(holeNumber)}
                isSelected={holeNumber === number}
                onPress={() => setNumber(holeNumber)}
              />
              {isInUse(holeNumber) && (
                <View
                  pointerEvents="none"
                  className="absolute right-2.5 top-2.5 h-1.5 w-1.5 rounded-full bg-accent"
                />
              )}
            </View>
          ))}
        </View>
        {isInUse(number) && <Notice tone="warning" message={t('savedHole.replaces', { number })} />}
        <Button label={t('savedHole.confirm', { number })} onPress={() => onSave(number)} />
      </Sheet>
    </>
  );
}
