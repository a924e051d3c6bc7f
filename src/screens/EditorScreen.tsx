import React, { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import type { Editing } from '../components/editor/editing';
import FaceEditor from '../components/editor/FaceEditor';
import Screen from '../components/Screen';
import { useOpenPhoto } from '../hooks/useOpenPhoto';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/rootReducer';
import { selectCanSave, selectFacesOf } from '../store/selectors';
import type { ScreenProps } from '../types/navigation';

const EditorScreen: React.FC<ScreenProps<'Editor'>> = ({ navigation, route: { params } }) => {
  const [openPhoto] = useOpenPhoto();
  const store = useStore<RootState>();
  // The screen keeps its own photo while it slides away, even if the next has been opened.
  const [editing] = useState<Editing>(() => ({
    projectId: params.projectId,
    photo: openPhoto!,
    originalFaces: selectFacesOf(params.projectId)(store.getState()).map(({ box }) => ({
      box,
      strength: 0,
    })),
  }));
  const isRemoved = useAppSelector(state => !state.projects[params.projectId]);
  const canSave = useAppSelector(selectCanSave);

  useEffect(() => editing.photo.release, [editing]);

  const handleSave = () =>
    canSave ? navigation.navigate('Save', params) : navigation.navigate('Pro');

  return (
    <Screen bleedsDown>{!isRemoved && <FaceEditor editing={editing} onSave={handleSave} />}</Screen>
  );
};

export default EditorScreen;
