import React, { useState } from 'react';
import { Keyboard, StyleSheet, TextInput, View } from 'react-native';
import AppText, { useTypeStyle } from '../components/AppText';
import Chip from '../components/Chip';
import OutboxList from '../components/OutboxList';
import Page from '../components/Page';
import PillButton from '../components/PillButton';
import Row from '../components/Row';
import TopBar from '../components/TopBar';
import { text } from '../config/text';
import { palette, radius, space, typeScale } from '../config/theme';
import { useServices } from '../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { draftChanged } from '../store/slices/outboxSlice';
import { describeDevice, submitDraft } from '../store/thunks/outbox';
import { CATEGORIES, countCharacters, MESSAGE_LIMIT, messageBodySchema } from '../types/feedback';

const ContactScreen: React.FC = () => {
  const dispatch = useAppDispatch();
  const { feedback, deviceInfo } = useServices();
  const { category, body, withDeviceInfo } = useAppSelector(state => state.outbox.draft);
  const [wasRefused, setWasRefused] = useState(false);
  const isValid = messageBodySchema.safeParse(body).success;
  const length = countCharacters(body);
  const error =
    length > MESSAGE_LIMIT ? text.contact.tooLong : wasRefused && !isValid && text.contact.empty;

  const handleSend = () => {
    setWasRefused(!isValid);
    if (isValid) {
      Keyboard.dismiss();
      void dispatch(submitDraft());
    }
  };

  return (
    <Page header={<TopBar title={text.contact.title} />}>
      {!feedback && <AppText tone="caution">{text.contact.noAddress}</AppText>}
      <View role="radiogroup" aria-label={text.contact.category} style={styles.categories}>
        {CATEGORIES.map(choice => (
          <Chip
            key={choice}
            role="radio"
            aria-checked={choice === category}
            label={text.contact.categories[choice]}
            isOn={choice === category}
            style={styles.category}
            onPress={() => dispatch(draftChanged({ category: choice }))}
          />
        ))}
      </View>
      <View style={styles.field}>
        <AppText variant="strong">{text.contact.message}</AppText>
        <TextInput
          multiline
          aria-label={text.contact.message}
          value={body}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={typeScale.body.systemLimit}
          style={[styles.input, useTypeStyle('body')]}
          onChangeText={typed => dispatch(draftChanged({ body: typed }))}
        />
        {error && (
          <AppText role="alert" tone="caution">
            {error}
          </AppText>
        )}
        <AppText variant="small" tone="inkQuiet" style={styles.count}>
          {text.contact.count(length)}
        </AppText>
        <AppText variant="small" tone="inkSoft">
          {text.contact.replyHint}
        </AppText>
      </View>
      <Row
        label={text.contact.deviceInfo}
        isOn={withDeviceInfo}
        onPress={() => dispatch(draftChanged({ withDeviceInfo: !withDeviceInfo }))}
      />
      {withDeviceInfo && (
        <AppText variant="small" tone="inkQuiet">
          {describeDevice(deviceInfo)}
        </AppText>
      )}
      <PillButton label={text.contact.send} onPress={handleSend} />
      <OutboxList />
    </Page>
  );
};

const styles = StyleSheet.create({
  categories: { flexDirection: 'row', flexWrap: 'wrap', gap: space.small },
  category: { flexGrow: 1 },
  field: { gap: space.small },
  input: {
    minHeight: 140,
    maxHeight: 240,
    padding: space.medium,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.track,
    color: palette.ink,
    backgroundColor: palette.raised,
    textAlignVertical: 'top',
  },
  count: { textAlign: 'right' },
});

export default ContactScreen;
