import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MapButton } from '../MapButton';
import { SectionButton } from './SectionButton';
import type { HoleSelection } from './useHoleSelection';
import type { ShotEditor } from './useShotEditor';

interface WindMapControlsProps {
  selection: HoleSelection;
  editor: ShotEditor;
  onSectionChange: (section: string | null) => void;
}

export function WindMapControls({
  selection,
  editor,
  onSectionChange,
}: WindMapControlsProps): ReactElement {
  const { t } = useTranslation('translation', { keyPrefix: 'windMap' });
  const { sections, section, selectedHole } = selection;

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
      {sections.length > 1 && (
        <SectionButton sections={sections} section={section} onChange={onSectionChange} />
      )}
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
