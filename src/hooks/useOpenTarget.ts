import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { TargetKey } from '@/domain/target';

/** Returns a function that opens Course Detail or Municipality Detail. */
export function useOpenTarget(): (target: TargetKey) => void {
  const navigation = useNavigation();
  return useCallback(
    ({ targetType, targetId }) => {
      if (targetType === 'course') navigation.navigate('CourseDetail', { courseId: targetId });
      else navigation.navigate('MunicipalityDetail', { code: targetId });
    },
    [navigation],
  );
}
