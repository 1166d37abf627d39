import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CourseHole } from '@/domain/courseHoles';

import { MapButton } from '../MapButton';
import type { ShotEditor } from './useShotEditor';

interface WindMapControlsProps {
  selectedHole: CourseHole | undefined;
  editor: ShotEditor;
  /** Shown under the first button, except while a line is being drawn. */
  children?: ReactNode;
}

export function WindMapControls({
  selectedHole,
  editor,
  children,
}: WindMapControlsProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'windMap' });

  if (editor.draft) {
    const { points, editedHole } = editor.draft;
    return (
      <>
        <MapButton isActive icon="close" label={t('shot.close')} onPress={editor.close} />
        {points.length > 0 && (
          <MapButton icon="restore" label={t('shot.restart')} onPress={editor.clearPoints} />
        )}
        {editedHole && (
          <MapButton
            icon="trash-can-outline"
            label={t('savedHole.remove', { number: editedHole.number })}
            onPress={() => editor.removeHole(editedHole)}
          />
        )}
      </>
    );
  }
  return (
    <>
      <MapButton icon="ruler" label={t('shot.start')} onPress={editor.clearPoints} />
      {children}
      {selectedHole?.isSaved && (
        <MapButton
          icon="pencil-outline"
          label={t('savedHole.edit', { number: selectedHole.number })}
          onPress={() => editor.editHole(selectedHole)}
        />
      )}
    </>
  );
}
