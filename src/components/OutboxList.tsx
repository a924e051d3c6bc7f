import React from 'react';
import { text } from '../config/text';
import { useAppSelector } from '../store/hooks';
import { selectMessages } from '../store/selectors';
import AppText from './AppText';
import Card from './Card';

const TONES = { queued: 'caution', sent: 'good', failed: 'accent' } as const;

const OutboxList: React.FC = () => {
  const messages = useAppSelector(selectMessages);
  return (
    <>
      {messages.length > 0 && (
        <AppText variant="title" role="heading">
          {text.contact.outbox}
        </AppText>
      )}
      {messages.map(({ id, status, body }) => (
        <Card key={id}>
          <AppText variant="strong" tone={TONES[status]} aria-live="polite">
            {text.contact.statuses[status]}
          </AppText>
          <AppText selectable>{body}</AppText>
          <AppText variant="small" tone="inkQuiet">
            {text.contact.statusHints[status]}
          </AppText>
        </Card>
      ))}
    </>
  );
};

export default OutboxList;
