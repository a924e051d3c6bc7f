import React, { useEffect, useState } from 'react';
import FaceEditor from '../components/editor/FaceEditor';
import Screen from '../components/Screen';
import { useOpenPhoto } from '../hooks/useOpenPhoto';
import { useAppSelector } from '../store/hooks';
import { selectCanSave } from '../store/selectors';
import type { ScreenProps } from '../types/navigation';

const EditorScreen: React.FC<ScreenProps<'Editor'>> = ({ navigation, route: { params } }) => {
  const [openPhoto] = useOpenPhoto();
  // The screen keeps its own photo while it slides away, even if the next has been opened.
  const [photo] = useState(openPhoto!);
  const project = useAppSelector(state => state.projects[params.projectId]);
  const canSave = useAppSelector(selectCanSave);

  useEffect(() => photo.release, [photo]);

  const handleSave = () =>
    canSave ? navigation.navigate('Save', params) : navigation.navigate('Pro');

  return (
    <Screen bleedsDown>
      {project && <FaceEditor photo={photo} project={project} onSave={handleSave} />}
    </Screen>
  );
};

export default EditorScreen;
