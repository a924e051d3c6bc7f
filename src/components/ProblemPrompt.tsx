import React from 'react';
import { text } from '../config/text';
import { useServices } from '../hooks/useServices';
import type { Problem } from '../utils/describeProblem';
import Prompt from './Prompt';

interface Props {
  problem: Problem;
  onDismiss(): void;
}

const ProblemPrompt: React.FC<Props> = ({ problem: { title, body, needsSettings }, onDismiss }) => {
  const { library } = useServices();
  const settings = { label: text.openSettings, onPress: library.openSettings };
  return (
    <Prompt
      title={title}
      body={body}
      action={needsSettings ? settings : undefined}
      onDismiss={onDismiss}
    />
  );
};

export default ProblemPrompt;
