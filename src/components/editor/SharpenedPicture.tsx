import React from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectFacesOf } from '../../store/selectors';
import LivePicture from './LivePicture';

type Props = Omit<React.ComponentProps<typeof LivePicture>, 'faces'> & { projectId: string };

const SharpenedPicture: React.FC<Props> = ({ projectId, ...picture }) => (
  <LivePicture {...picture} faces={useAppSelector(selectFacesOf(projectId))} />
);

export default SharpenedPicture;
